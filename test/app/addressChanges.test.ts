import { expect, test } from 'vitest';
import { diffAddress, isCorrectionApplied } from '../../src/services/orders/addressChanges';

const address = { text: 'Hidalgo 12', reference: 'Portón azul', lat: 17.06, lng: -96.72 };
const pin = { lat: 17.061, lng: -96.72 };

test.each([{}, { text: 'Hidalgo 21' }, { reference: null }])(
  'the edit %j is sent without the other fields',
  edit => {
    expect(diffAddress(address, { ...address, ...edit })).toStrictEqual(edit);
  },
);

test('a moved pin is sent without the text fields', () => {
  expect(diffAddress(address, address, pin)).toStrictEqual(pin);
});

test.each([
  [{ reference: 'Portón azul' }, true],
  [{ reference: null }, false],
  [{ reference: 'Portón azul', ...pin }, false],
])('the order has the correction %j: %s', (correction, expected) => {
  expect(isCorrectionApplied({ addressSnapshot: address }, correction)).toBe(expected);
});
