interface CashReport {
  cashCollectedCents?: number;
  shortfallReason?: string | null;
}

interface CashFault {
  code: 'confirm_cash' | 'cash_over_total' | 'shortfall_needs_reason';
  details?: Record<string, number>;
}

/** The refusal that a driver's account of the cash earns, if any. The phone checks it with no signal. */
export function cashFaultOf(totalCents: number, report: CashReport): CashFault | undefined {
  if (report.cashCollectedCents === undefined) {
    return { code: 'confirm_cash' };
  }
  const shortCents = totalCents - report.cashCollectedCents;
  if (shortCents < 0) {
    return { code: 'cash_over_total', details: { totalCents } };
  }
  if (shortCents > 0 && !report.shortfallReason) {
    return { code: 'shortfall_needs_reason', details: { shortCents } };
  }
  return undefined;
}
