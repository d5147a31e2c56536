import {
  countDeliveries,
  daysIn,
  formatBusinessDay,
  formatPesos,
  formatTownTime,
  sumEarnings,
  type DaySpan,
  type Earning,
  type Earnings,
  type Language,
  type Movement,
} from '@huacal/contract';
import { translator } from '../../copy';

/** `1 h 5 min`, the same in both languages. */
export function formatWorked(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export const formatSpan = ({ from, to }: DaySpan, language: Language): string =>
  [...new Set([from, to])].map(day => formatBusinessDay(day, language)).join(' – ');

export function balanceWord(cents: number) {
  if (cents === 0) {
    return 'balance.even';
  }
  return cents > 0 ? 'balance.owed' : 'balance.owing';
}

interface Reader {
  name: string;
  language: Language;
  timeZone: string;
  now: number;
}

/** A driver's week as plain text, which reads well in a chat or an e-mail. */
export function statementOf(week: Earnings, { name, language, timeZone, now }: Reader): string {
  const t = translator.getFixedT(language, 'money');
  const total = sumEarnings(week.items);
  const amountLine = (label: string, cents: number) => `${label}: ${formatPesos(cents)}`;

  const formatPay = ({ isReturn, deliveryFeeCents, tipCents }: Earning) =>
    isReturn
      ? amountLine(t('balance.kind.return_fee'), deliveryFeeCents)
      : t('earnings.feeAndTip', { fee: formatPesos(deliveryFeeCents), tip: formatPesos(tipCents) });
  const formatShortfall = ({ shortfallCents }: Pick<Earning, 'shortfallCents'>) =>
    shortfallCents > 0 ? [amountLine(t('statement.shortfall'), shortfallCents)] : [];
  const deliveryLine = (item: Earning) =>
    [
      `${formatTownTime(item.deliveredAt, timeZone, language)} #${item.code} ${item.storeName}`,
      formatWorked(item.workedSeconds),
      formatPay(item),
      ...formatShortfall(item),
    ].join(' · ');
  const movementLine = ({ kind, orderCode, amountCents }: Movement) =>
    amountLine(t(`balance.kind.${kind}`) + (orderCode ? ` #${orderCode}` : ''), amountCents);

  const days = daysIn(week).map(day => {
    const lines = week.items.filter(item => item.day === day).map(deliveryLine);
    return lines.length > 0 ? [formatBusinessDay(day, language), ...lines.reverse()] : [];
  });
  return [
    [t('statement.title'), name, `${formatSpan(week, language)}, ${week.to.slice(0, 4)}`],
    ...days,
    [
      t('earnings.count', { count: countDeliveries(week.items) }),
      `${t('statement.worked')}: ${formatWorked(total.workedSeconds)}`,
      amountLine(t('earnings.fees'), total.deliveryFeeCents),
      amountLine(t('earnings.tips'), total.tipCents),
      amountLine(t('earnings.earned'), total.driverPayoutCents),
      ...formatShortfall(total),
    ],
    // A return's fee is already among the days.
    week.movements
      .filter(({ kind }) => kind !== 'return_fee')
      .map(movementLine)
      .reverse(),
    [
      t('statement.asOf', { moment: formatTownTime(now, timeZone, language, 'full') }),
      amountLine(t(balanceWord(week.balanceCents)), Math.abs(week.balanceCents)),
      amountLine(t('cash.title'), week.cashHeldCents),
    ],
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
