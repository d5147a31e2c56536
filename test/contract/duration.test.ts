import { refusalMessage } from '@huacal/contract';
import { expect, test } from 'vitest';

test.each([
  [59, '59 min'],
  [65, '1 h 5 min'],
  [1260, '21 h'],
])('a wait of %i minutes reads %s', (minutes, expected) => {
  expect(refusalMessage('too_many_codes', 'en', { minutes })).toContain(`in ${expected}.`);
});
