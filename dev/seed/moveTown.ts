import type { Point } from '@huacal/contract';
import { planeAround } from '@huacal/town';
import type pg from 'pg';
import type { DoorFinder } from './doorways';

const MOVES = [
  {
    read: 'select id, lat, lng from stores',
    write: 'update stores set lat = $2, lng = $3, address_text = $4 where id = $1',
  },
  {
    read: 'select id, lat, lng from addresses',
    write: 'update addresses set lat = $2, lng = $3, text = $4 where id = $1',
  },
];

/** Carries stores and addresses to another town, each as far from the centre as it was. */
export async function moveTown(client: pg.Client, oldCenter: Point, doorNear: DoorFinder) {
  const oldPlane = planeAround(oldCenter);
  for (const { read, write } of MOVES) {
    for (const row of (await client.query<Point & { id: string }>(read)).rows) {
      const { lat, lng, text } = doorNear(oldPlane.xOf(row), oldPlane.yOf(row));
      await client.query(write, [row.id, lat, lng, text]);
    }
  }
}
