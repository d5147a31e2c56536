import { foldText } from '@huacal/contract';

interface Identity {
  name: string | null;
  phone: string;
  email?: string | null;
}

export interface MentionPattern {
  /** A PostgreSQL regular expression. */
  regex: string;
  /** LIKE patterns for `compact_text`. A text that matches `regex` matches one of them. */
  filters: string[];
}

const NATIONAL_NUMBER_LENGTH = 10;
const ACCENTED_FORMS: Record<string, string> = { a: 'á', e: 'é', i: 'í', n: 'ñ', o: 'ó', u: 'úü' };
// Spelled out, because PostgreSQL's own classes and case folding are ASCII-only in the C locale.
const WORD_CHARACTER = '[0-9A-Za-zÀ-ÿ]';
// No comma: "rosa, limón" is a list of flavours.
const WORD_SEPARATOR = "(?:[\\s'’-]+|\\.\\s*)";

function buildLetterPattern(letter: string): string {
  const baseLetter = foldText(letter);
  const forms = letter + baseLetter + (ACCENTED_FORMS[baseLetter] ?? '');
  return `[${forms.toLowerCase()}${forms.toUpperCase()}]`;
}

function buildPhrasePattern(words: string[]): string {
  const phrase = words.map(word => [...word].map(buildLetterPattern).join('')).join(WORD_SEPARATOR);
  return `(?<!${WORD_CHARACTER})${phrase}(?!${WORD_CHARACTER})`;
}

/**
 * Matches the phone number, the e-mail and the whole name, ignoring case and accents. A name of one
 * word is not matched, since words such as Rosa and Limón are also food and colours.
 */
export function buildMentionPattern({ name, phone, email }: Identity): MentionPattern {
  const nationalNumber = phone.slice(1).slice(-NATIONAL_NUMBER_LENGTH);
  const words = name?.normalize().match(/[\p{L}\p{N}]+/gu) ?? [];
  const mentions = [
    { text: nationalNumber, regex: [...nationalNumber].join('[ ().-]*') },
    ...(email ? [{ text: email, regex: `(?<![\\w.+-])${email.replace(/\W/g, '\\$&')}` }] : []),
    ...(words.length > 1 ? [{ text: words.join(''), regex: buildPhrasePattern(words) }] : []),
  ];
  return {
    regex: mentions.map(({ regex }) => regex).join('|'),
    filters: mentions.map(({ text }) => `%${foldText(text).replace(/[^a-z0-9]/g, '')}%`),
  };
}
