import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

// Mexico dropped these prefixes in 2019, but they live on in people's contacts and habits.
const RETIRED_PREFIX = /^(?:(?:\+|00)?52(?:1|044|045|01)|044|045|01)(\d{10})$/;

/** One E.164 number from any way of typing it, with +52 as the default. Null if it is no number. */
export function readPhone(typed: string): { e164: string; country: string } | null {
  const dialled = typed.replace(/[\s().\-\u2010-\u2015\u200e\u202a-\u202e]/g, '');
  if (!/^\+?\d+$/.test(dialled)) {
    return null;
  }
  const parsed = parsePhoneNumberFromString(dialled.replace(RETIRED_PREFIX, '+52$1'), 'MX');
  return parsed?.isValid() && parsed.country
    ? { e164: parsed.number, country: parsed.country }
    : null;
}

export const formatPhone = (e164: string): string =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
