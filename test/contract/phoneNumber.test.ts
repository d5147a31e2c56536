import { readPhone } from '@huacal/contract';
import { expect, test } from 'vitest';

test.each([
  '9511234567',
  ' (951) 123-45-67 ',
  '951.123.4567',
  '+52 951 123 4567',
  '+521 951 123 4567',
  '5219511234567',
  '529511234567',
  '044 951 123 4567',
  '045 951 123 4567',
  '01 951 123 4567',
  '0052 951 123 4567',
  '\u202a+52 951 123 4567\u202c',
])('%j is one Mexican number', typed => {
  expect(readPhone(typed)).toEqual({ e164: '+529511234567', country: 'MX' });
});

test('a number with another country code keeps it', () => {
  expect(readPhone('+1 (213) 373-4253')).toEqual({ e164: '+12133734253', country: 'US' });
});

test.each(['', '12345', '95112345678', 'call 9511234567', '9511234567 9511234568', '9511234567x2'])(
  '%j is no number',
  typed => {
    expect(readPhone(typed)).toBeNull();
  },
);
