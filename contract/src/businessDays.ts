import { tzOffset } from '@date-fns/tz';
import type { Language } from './language';
import { formatTownTime } from './townTime';

/** `2027-01-08`. It runs from 04:00 to 04:00, town time, so that one night's work stays together. */
export type BusinessDay = string;

/** Both ends are included. */
export interface DaySpan {
  from: BusinessDay;
  to: BusinessDay;
}

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
export const BUSINESS_DAY_STARTS_AT_HOUR = 4;
const STARTS_AT_MINUTE = BUSINESS_DAY_STARTS_AT_HOUR * 60;

const dateOf = (utcMs: number): BusinessDay => new Date(utcMs).toISOString().slice(0, 10);

export const businessDayOf = (moment: Date, timeZone: string): BusinessDay =>
  dateOf(moment.getTime() + (tzOffset(timeZone, moment) - STARTS_AT_MINUTE) * MINUTE_MS);

const daysAfter = (day: BusinessDay, count: number) => dateOf(Date.parse(day) + count * DAY_MS);

export const daysIn = ({ from, to }: DaySpan): BusinessDay[] =>
  Array.from({ length: (Date.parse(to) - Date.parse(from)) / DAY_MS + 1 }, (_, index) =>
    daysAfter(from, index),
  );

/** Monday to Sunday. */
export function weekOf(day: BusinessDay, weeksAgo = 0): DaySpan {
  const from = daysAfter(day, -((new Date(day).getUTCDay() + 6) % 7) - 7 * weeksAgo);
  return { from, to: daysAfter(from, 6) };
}

function monthOf(day: BusinessDay, monthsAgo: number): DaySpan {
  const year = new Date(day).getUTCFullYear();
  const month = new Date(day).getUTCMonth() - monthsAgo;
  return { from: dateOf(Date.UTC(year, month, 1)), to: dateOf(Date.UTC(year, month + 1, 0)) };
}

export const periods = ['day', 'week', 'month'] as const;
export type Period = (typeof periods)[number];

/** The day, week or month that lies `ago` of them before the one that holds `today`. */
export function spanOf(period: Period, ago: number, today: BusinessDay): DaySpan {
  if (period === 'day') {
    const day = daysAfter(today, -ago);
    return { from: day, to: day };
  }
  return period === 'week' ? weekOf(today, ago) : monthOf(today, ago);
}

/** `vie 8 ene`. */
export const formatBusinessDay = (day: BusinessDay, language: Language): string =>
  formatTownTime(day, 'UTC', language, 'day');
