import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openTown } from '@huacal/town';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { makeTown } from '../../town/src/making/makeTown';
import { parseBox } from '../../town/src/making/serviceArea';
import { pathOf, tilesCovering } from '../../town/src/tiles/grid';
import { extractBlocks } from '../support/osmExtract';
import { at, boxOf, sketchTown } from '../support/sketchedTown';

const sketch = sketchTown();
sketch.street('0,0 200,0 200,200', { name: 'Hidalgo' });
sketch.node('50,50', { place: 'town', name: 'San Mateo' });
const blocks = extractBlocks(sketch.entities, boxOf(300));
const extract = Buffer.concat(blocks);
const withBox = box => Buffer.concat(extractBlocks(sketch.entities, box));

let dir;
beforeEach(async () => {
  dir = await mkdtemp(join(tmpdir(), 'huacal-town-'));
  await writeFile(join(dir, 'in.osm.pbf'), extract);
});
afterEach(() => rm(dir, { recursive: true }));

const MAKE = [
  'in.osm.pbf',
  '--name',
  ' San Mateo ',
  '--time-zone',
  'america/mexico_city',
  '--out',
  'out',
];

function command(args, onStarted = () => {}) {
  return new Promise(resolve => {
    const options = { env: { ...process.env, INIT_CWD: dir } };
    const ended = (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr });
    onStarted(execFile('node', ['--import', 'tsx', 'town/src/cli.ts', ...args], options, ended));
  });
}

function make(changes) {
  const paths = { file: join(dir, 'in.osm.pbf'), out: join(dir, 'out') };
  return makeTown(
    { ...paths, name: 'San Mateo', timeZone: 'UTC', tiles: false, ...changes },
    () => () => {},
  );
}

test('makes a town that routes, and draws its tiles later', async () => {
  const made = await command([...MAKE, '--no-tiles']);
  expect(made).toMatchObject({ code: 0, stderr: expect.stringContaining('100% Reading') });
  const town = await openTown(join(dir, 'out'));
  expect(town).toMatchObject({
    name: 'San Mateo',
    timeZone: 'America/Mexico_City',
    box: boxOf(300),
    center: at(50, 50),
  });
  expect(town.roadMeters([at(0, 0)], at(200, 100), 8000)).toEqual([300]);
  expect(await readFile(join(dir, 'out/LICENSE.txt'), 'utf8')).toContain('OpenStreetMap');
  expect(await readdir(join(dir, 'out'))).not.toContain('tiles');

  expect(await command(['tiles', 'out'])).toMatchObject({ code: 0 });
  for (const tile of tilesCovering(town.box)) {
    const picture = await sharp(join(dir, 'out/tiles', pathOf(tile))).metadata();
    expect(picture).toMatchObject({ format: 'png', width: 512, height: 512 });
  }
});

test('an extract with no box of its own asks for --box, and takes it', async () => {
  await writeFile(join(dir, 'in.osm.pbf'), withBox(undefined));
  const refused = await command(MAKE);
  expect(refused).toMatchObject({ code: 1, stderr: expect.stringMatching(/Give --box.*\n$/) });
  expect(await command([...MAKE, '--box', '-99.002, 18.998, -98.997, 19.003'])).toMatchObject({
    code: 0,
  });
  expect((await openTown(join(dir, 'out'))).box.east).toBe(-98.997);
  expect(await readdir(join(dir, 'out'))).toContain('tiles');
});

test.each([
  ['an empty file', '', /not an OpenStreetMap extract/],
  ['XML', '<?xml version="1.0"?><osm></osm>', /\.osm\.pbf format/],
  ['a file cut inside a block', extract.subarray(0, -10), /cut off or damaged/],
  ['a file cut between blocks', Buffer.concat(blocks.slice(0, 2)), /no streets/],
  ['a damaged file', Buffer.from(extract).fill(7, extract.length - 30), /cut off or damaged/],
  ['a whole state', withBox(boxOf(200_000)), /km across.*--box/],
])('refuses %s, and writes nothing', async (_, content, message) => {
  await writeFile(join(dir, 'in.osm.pbf'), content);
  await expect(make()).rejects.toThrow(message);
  expect(await readdir(dir)).toEqual(['in.osm.pbf']);
});

test('names a missing file, a bad time zone, an empty name and a wrong box', async () => {
  await expect(make({ file: join(dir, 'other.pbf') })).rejects.toThrow(/Can't read .*other\.pbf/);
  await expect(make({ timeZone: 'Oaxaca' })).rejects.toThrow(/"Oaxaca" is not a time zone/);
  await expect(make({ name: ' ' })).rejects.toThrow(/--name/);
  await expect(make({ box: parseBox('10,10,10.1,10.1') })).rejects.toThrow(/another place/);
  for (const typed of ['1,2,3', 'a,b,c,d', '16.97,-96.81,17.17,-96.64', '2,1,1,2']) {
    expect(() => parseBox(typed)).toThrow(/WEST,SOUTH,EAST,NORTH/);
  }
});

test('replaces an earlier town, but never a folder that holds anything else', async () => {
  await make();
  await make({ name: 'Renamed' });
  await writeFile(join(dir, 'out/notes.txt'), 'mine');
  await expect(make()).rejects.toThrow(/notes\.txt/);
  expect((await openTown(join(dir, 'out'))).name).toBe('Renamed');

  await mkdir(join(dir, 'lookalike/tiles'), { recursive: true });
  await expect(make({ out: join(dir, 'lookalike') })).rejects.toThrow(/no part of a town/);
  await expect(make({ out: join(dir, 'in.osm.pbf') })).rejects.toThrow(/as a folder/);
});

test('Ctrl-C while drawing keeps the earlier town, and leaves no draft', async () => {
  await make({ name: 'Earlier' });
  await writeFile(join(dir, 'in.osm.pbf'), withBox(boxOf(20_000)));
  const { code } = await command(MAKE, child =>
    child.stderr.on(
      'data',
      text => !child.killed && text.includes('Drawing') && child.kill('SIGINT'),
    ),
  );
  expect(code).toBe(130);
  expect(await readdir(dir)).toEqual(['in.osm.pbf', 'out']);
  expect((await openTown(join(dir, 'out'))).name).toBe('Earlier');
});

test('a folder that is no town, or of another format, is refused with the remedy', async () => {
  await expect(openTown(dir)).rejects.toThrow(/not a town folder.*npm run town/);
  const facts = await make();
  await writeFile(join(dir, 'out/town.json'), JSON.stringify({ ...facts, huacalTownFormat: 0 }));
  await expect(openTown(join(dir, 'out'))).rejects.toThrow(/format.*Make it again/);
});
