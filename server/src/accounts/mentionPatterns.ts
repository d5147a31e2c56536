import { foldText } from '@huacal/contract';

export interface Identity {
  name: string | null;
  phone: string;
  email?: string | null;
}

const NATIONAL_NUMBER_LENGTH = 10;
const NAME_PARTICLE = /^(.{1,2}|del|las|los)$/i;
const ACCENTED_FORMS: Record<string, string> = { a: 'á', e: 'é', i: 'í', n: 'ñ', o: 'ó', u: 'úü' };
// Spelled out, because PostgreSQL's own classes and case folding are ASCII-only in the C locale.
const WORD_CHARACTER = '[0-9A-Za-zÀ-ÿ]';

function buildLetterPattern(letter: string): string {
  const baseLetter = foldText(letter);
  const forms = letter + baseLetter + (ACCENTED_FORMS[baseLetter] ?? '');
  return `[${forms.toLowerCase()}${forms.toUpperCase()}]`;
}

function buildPhrasePattern(words: string[]): string {
  const phrase = words.map(word => [...word].map(buildLetterPattern).join('')).join('\\W+');
  return `(?<!${WORD_CHARACTER})${phrase}(?!${WORD_CHARACTER})`;
}

/**
 * Builds PostgreSQL regular expressions that match the phone number, e-mail or name of `identity`,
 * ignoring accents and separators. `broad` matches any word of the name, for text known to concern
 * the person. `narrow` matches only a full name of several words, for any other text.
 */
export function buildMentionPatterns({ name, phone, email }: Identity) {
  const contacts = [
    [...phone.slice(1).slice(-NATIONAL_NUMBER_LENGTH)].join('[ ().-]*'),
    ...(email ? [email.replace(/\W/g, '\\$&')] : []),
  ];
  const words = name?.normalize().match(/[\p{L}\p{N}]+/gu) ?? [];
  const fullName = words.length > 0 ? [buildPhrasePattern(words)] : [];
  const singleWords = words
    .filter(word => !NAME_PARTICLE.test(word))
    .map(word => buildPhrasePattern([word]));
  return {
    broad: [...contacts, ...fullName, ...singleWords].join('|'),
    narrow: [...contacts, ...(words.length > 1 ? fullName : [])].join('|'),
  };
}
