import { straightMeters, type Point } from '@huacal/contract';
import { planeAround } from '@huacal/town';
import type { Context } from '../core/context';
import { getPointKey } from './planner/candidates';

const MAX_OFFSET_RATIO = 0.5;
const UINT16_RANGE = 2 ** 16;

/**
 * Whether `position` is in a circle that holds every point within `privacyMeters` of `address`.
 * Where a marker vanishes and reappears reveals the circle's center, so that center is offset from
 * `address`. The offset is secret, and constant so that it cannot be averaged out.
 */
export function isInPrivacyZone(
  { rules, keys }: Pick<Context, 'rules' | 'keys'>,
  address: Point,
  position: Point,
): boolean {
  const hash = Buffer.from(keys.hash('privacy-zone', getPointKey(address)), 'base64url');
  const maxOffsetMeters = rules.privacyMeters * MAX_OFFSET_RATIO;
  const angle = (2 * Math.PI * hash.readUInt16BE(0)) / UINT16_RANGE;
  // The square root makes the center uniform over the disc.
  const offsetMeters = maxOffsetMeters * Math.sqrt(hash.readUInt16BE(2) / UINT16_RANGE);
  const center = planeAround(address).pointAt(
    offsetMeters * Math.cos(angle),
    offsetMeters * Math.sin(angle),
  );
  return straightMeters(position, center) <= rules.privacyMeters + maxOffsetMeters;
}
