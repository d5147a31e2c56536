import type { z } from 'zod';
import type { Bilingual, Language } from './language';
import { formatPesosShort } from './money';

const REQUIRED = { es: 'Falta este dato', en: 'This is required' };
const INVALID = { es: 'Este dato no es válido', en: 'This is not valid' };

function bound(issue: z.core.$ZodRawIssue, lead: Bilingual, limit: number): Bilingual {
  if (issue.origin === 'string') {
    return { es: `${lead.es} ${limit} caracteres`, en: `${lead.en} ${limit} characters` };
  }
  const isMoney = String(issue.path?.at(-1)).endsWith('Cents');
  const shown = isMoney ? formatPesosShort(limit) : limit;
  return { es: `${lead.es} ${shown}`, en: `${lead.en} ${shown}` };
}

function explain(issue: z.core.$ZodRawIssue): Bilingual {
  switch (issue.code) {
    case 'custom':
      return issue.params?.text ?? INVALID;
    case 'too_big':
      return bound(issue, { es: 'Máximo', en: 'At most' }, Number(issue.maximum));
    case 'too_small':
      return issue.input === ''
        ? REQUIRED
        : bound(issue, { es: 'Mínimo', en: 'At least' }, Number(issue.minimum));
    default:
      return issue.input === undefined || issue.input === null ? REQUIRED : INVALID;
  }
}

/** Parse options that word each issue for a person: for `safeParse` and for `zodResolver`. */
export const issuesIn = (language: Language) => ({
  error: (issue: z.core.$ZodRawIssue) => explain(issue)[language],
});
