import { freeText, lineOfText } from '@huacal/contract';
import { expect, test } from 'vitest';

test.each(['\u200b\u200b\u200b', '\u200d \u2060', '\u3164\u3164', '\u2800\u2800', 'A\u200b'])(
  'invisible characters do not count towards a name: %j',
  name => {
    expect(lineOfText(40, 2).safeParse(name).success).toBe(false);
  },
);

test('invisible characters are removed from pasted text', () => {
  expect(lineOfText(40).parse('\u202aAna\u200b \u200b Lui\u00adsa\u202c')).toBe('Ana Luisa');
});

test('emoji keep their joiners and selectors', () => {
  const text = '👩🏽‍🍳 ❤️ 1️⃣ 🇲🇽';
  expect(freeText(40).parse(text)).toBe(text);
});
