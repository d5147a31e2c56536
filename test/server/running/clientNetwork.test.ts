import { getClientNetwork } from '@huacal/server/core/clientNetwork';
import { expect, test } from 'vitest';

test.each([
  { ip: '203.0.113.7', expected: '203.0.113.7' },
  { ip: '::ffff:203.0.113.7', expected: '203.0.113.7' },
  { ip: '2001:db8:1:2::1', expected: '2001:db8:1:2::' },
  { ip: '2001:DB8:1:2:aaaa:bbbb:cccc:dddd', expected: '2001:db8:1:2::' },
  { ip: 'fe80::1%eth0', expected: 'fe80::' },
  { ip: 'not an address', expected: 'unknown' },
  { ip: undefined, expected: 'unknown' },
])('the rate-limit key of $ip is $expected', ({ ip, expected }) => {
  expect(getClientNetwork({ ip })).toBe(expected);
});
