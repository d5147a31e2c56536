import { keysFrom } from '@huacal/server/core/keys';
import { defaultRules } from '@huacal/server/core/rules';
import { isInPrivacyZone } from '@huacal/server/dispatch/privacyZone';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { beside } from '../../support/orders';

const ctx = { rules: defaultRules, keys: keysFrom('secret') };
const createAddress = index => beside({ lat: 17, lng: -96.7 }, index);

function isHiddenAt(address, meters, degrees) {
  const angle = (degrees * Math.PI) / 180;
  const position = beside(address, meters * Math.cos(angle), meters * Math.sin(angle));
  return isInPrivacyZone(ctx, address, position);
}

test.each([
  [300, true],
  [601, false],
])('a position %i m from an address is hidden: %s', (meters, expected) => {
  const property = fc.property(fc.nat(5_000), fc.nat(359), (index, degrees) => {
    expect(isHiddenAt(createAddress(index), meters, degrees)).toBe(expected);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('the distance at which a position vanishes differs between addresses', () => {
  const vanishingMeters = Array.from({ length: 30 }, (_, index) => {
    let meters = 600;
    while (!isHiddenAt(createAddress(index), meters, 0)) {
      meters -= 10;
    }
    return meters;
  });

  expect(Math.max(...vanishingMeters) - Math.min(...vanishingMeters)).toBeGreaterThan(150);
});
