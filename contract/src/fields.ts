import { z } from 'zod';
import type { Bilingual } from './language';
import { limits } from './limits';
import { openEnum } from './unknownValues';

/** The options of a `refine` whose message people read. */
export const explained = (text: Bilingual) => ({ params: { text } });

export const id = z.guid().toLowerCase();

export const timestamp = z.iso.datetime();

export const cents = z.int().min(0).max(limits.amountCents);

// PostgreSQL stores neither NUL nor half of a surrogate pair, and the other control
// characters would let a person's text steer the operator's terminal.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f-\u009f\ud800-\udfff]/;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

// The first group matches an emoji with the invisible characters that are part of it.
const INVISIBLE =
  /(\p{Emoji}[\u{e0020}-\u{e007f}\p{Variation_Selector}\p{Join_Control}]*)|[\p{Default_Ignorable_Code_Point}\u2800]/gu;

const typedText = (tidy: (text: string) => string, max: number, min: number) =>
  z
    .string()
    .overwrite(text => tidy(text.replace(INVISIBLE, '$1').normalize('NFC')).trim())
    .min(min)
    .max(max)
    .refine(
      text => !UNSTORABLE.test(text.replace(SURROGATE_PAIRS, '')),
      explained({
        es: 'Tiene caracteres que no se pueden guardar',
        en: 'Contains characters that cannot be saved',
      }),
    );

/** A name or label: trimmed, with runs of white space reduced to one space. */
export const lineOfText = (max: number, min = 1) =>
  typedText(text => text.replace(/\s+/g, ' '), max, min);

/** A note or message: trimmed, with its line breaks kept. */
export const freeText = (max: number, min = 1) => typedText(text => text, max, min);

/** Blank becomes null. An absent field stays absent, so that a PATCH leaves it alone. */
export const optionalText = (max: number) =>
  freeText(max, 0)
    .nullable()
    .overwrite(text => text || null)
    .optional();

export const roles = ['customer', 'store', 'driver'] as const;
export const role = z.enum(roles);
export type Role = z.infer<typeof role>;

export const approval = openEnum(['pending', 'approved', 'refused', 'suspended']);
export type Approval = z.infer<typeof approval>;

/** The values that an edit replaces, by field. It is refused if one has since been changed to a third. */
export const expectedValues = z.record(z.string(), z.unknown());
export type ExpectedValues = z.infer<typeof expectedValues>;
