export interface Bill {
  subtotalCents: number;
  deliveryFeeCents: number;
  tipCents: number;
  totalCents: number;
  driverPayoutCents: number;
}

export function billOf(
  lines: readonly { unitPriceCents: number; qty: number }[],
  deliveryFeeCents: number,
  tipCents: number,
): Bill {
  const subtotalCents = lines.reduce((sum, line) => sum + line.unitPriceCents * line.qty, 0);
  const driverPayoutCents = deliveryFeeCents + tipCents;
  const totalCents = subtotalCents + driverPayoutCents;
  return { subtotalCents, deliveryFeeCents, tipCents, totalCents, driverPayoutCents };
}

/** Rounded half up. The rate is in basis points: 1,000 is 10%. */
export const commissionOf = (subtotalCents: number, basisPoints: number): number =>
  Math.floor((subtotalCents * basisPoints + 5_000) / 10_000);

/** `$1,236.00`, for bills and amounts to collect. */
export function formatPesos(cents: number): string {
  const size = Math.abs(cents);
  const pesos = String(Math.floor(size / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${cents < 0 ? '-' : ''}$${pesos}.${String(size % 100).padStart(2, '0')}`;
}

/** `$68` for whole pesos, for lists. */
export const formatPesosShort = (cents: number): string => formatPesos(cents).replace(/\.00$/, '');

export type PesoReading = { cents: number } | { fault: 'empty' | 'ambiguous' | 'not_an_amount' };

const PESO_FORMS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1250  1250.5  1250,50
  /^([1-9]\d{0,2}(?:[,'’]\d{3})+)(?:\.(\d{0,2}))?$/, // 1,250  1,250.50  1'250,000
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 250,50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.250,50
];

/** Reads an amount as people in Mexico type it. `1.250` could be one peso or a thousand. */
export function parsePesos(typed: string): PesoReading {
  const bare = typed
    .trim()
    .replace(/^(mxn?)?\s*\$?/i, '')
    .replace(/(\$|mxn|m\.?n\.?|pesos?)$/i, '')
    .trim();
  if (!/\d/.test(bare)) {
    return { fault: bare === '' ? 'empty' : 'not_an_amount' };
  }
  for (const form of PESO_FORMS) {
    const [whole, pesos = '', centavos = ''] = form.exec(bare) ?? [];
    const cents = Number(pesos.replace(/\D/g, '') + centavos.padEnd(2, '0'));
    if (whole && Number.isSafeInteger(cents)) {
      return { cents };
    }
  }
  return { fault: /^\d[\d.,]*[.,]\d{3,}$/.test(bare) ? 'ambiguous' : 'not_an_amount' };
}
