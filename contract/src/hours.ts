import { tzOffset } from '@date-fns/tz';
import { z } from 'zod';
import { explained, timestamp } from './fields';
import { limits } from './limits';

export const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof weekdays)[number];

/** The start is included and the end is not. One that ends before it starts runs past midnight. */
export const hourRange = z
  .object({
    open: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
    close: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/),
  })
  // Equal ends could mean all day or never.
  .refine(range => range.open !== range.close, {
    path: ['close'],
    ...explained({
      es: 'No puede abrir y cerrar a la misma hora',
      en: 'It cannot open and close at the same time',
    }),
  });
export type HourRange = z.infer<typeof hourRange>;

export const ALL_DAY: HourRange = { open: '00:00', close: '24:00' };

/** A day that is left out is a day off. */
export const weekHours = z.partialRecord(
  z.enum(weekdays),
  z.array(hourRange).max(limits.rangesPerDay),
);
export type WeekHours = z.infer<typeof weekHours>;

export const sameEveryDay = (ranges: HourRange[]): WeekHours =>
  Object.fromEntries(weekdays.map(day => [day, ranges]));

export interface Schedule {
  hours: WeekHours;
  /** The owner's switch. */
  isOpen: boolean;
  pausedUntil: Date | string | null;
}

export const opening = z.object({
  openNow: z.boolean(),
  /** Null when closed, or open all week. */
  closesAt: timestamp.nullable(),
  /** Null when open, switched off or without hours. */
  opensAt: timestamp.nullable(),
});
export type Opening = z.infer<typeof opening>;

const MINUTE_MS = 60_000;
const DAY = 24 * 60;
const WEEK = 7 * DAY;
const MONDAY_TO_EPOCH = 3 * DAY;

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Minutes since Monday 00:00. */
interface Span {
  start: number;
  end: number;
}

// A list of stores is asked about again and again, with the same hours.
const knownSpans = new WeakMap<WeekHours, Span[]>();

/** Open spans from last week to the next, in order, with those that touch joined into one. */
function spansAround(hours: WeekHours): Span[] {
  const known = knownSpans.get(hours);
  if (known) {
    return known;
  }
  const week: Span[] = [];
  weekdays.forEach((weekday, day) => {
    for (const { open, close } of hours[weekday] ?? []) {
      const lastDay = close < open ? day + 1 : day;
      week.push({ start: day * DAY + minutesOf(open), end: lastDay * DAY + minutesOf(close) });
    }
  });
  week.sort((one, other) => one.start - other.start);

  const joined: Span[] = [];
  for (const shift of [-WEEK, 0, WEEK]) {
    for (const { start, end } of week) {
      const last = joined[joined.length - 1];
      if (last && start + shift <= last.end) {
        last.end = Math.max(last.end, end + shift);
      } else {
        joined.push({ start: start + shift, end: end + shift });
      }
    }
  }
  knownSpans.set(hours, joined);
  return joined;
}

/** The town's wall clock at one moment, and the moments at which it will show later minutes. */
function wallClock(ms: number, timeZone: string) {
  const offsetAt = (minute: number) => tzOffset(timeZone, new Date(minute * MINUTE_MS));
  const epochMinute = Math.floor(ms / MINUTE_MS);
  const offset = offsetAt(epochMinute);
  const weekMinute = (epochMinute + offset + MONDAY_TO_EPOCH) % WEEK;
  const known = new Map<number, string>();

  function whenItShows(laterWeekMinute: number): string {
    let moment = known.get(laterWeekMinute);
    if (!moment) {
      const unshifted = epochMinute + laterWeekMinute - weekMinute;
      const laterOffset = offsetAt(unshifted);
      // Border towns change their clocks. A time that the change skips falls after it.
      const shifted = unshifted + offset - laterOffset;
      const exists = laterOffset === offset || offsetAt(shifted) === laterOffset;
      moment = new Date((exists ? shifted : unshifted) * MINUTE_MS).toISOString();
      known.set(laterWeekMinute, moment);
    }
    return moment;
  }
  return { weekMinute, whenItShows };
}

/** For many stores at one moment: the time zone is consulted once per distinct time. */
export function openingsAt(now: Date | number, timeZone: string): (store: Schedule) => Opening {
  const nowMs = new Date(now).getTime();
  const present = wallClock(nowMs, timeZone);

  return ({ hours, isOpen, pausedUntil }) => {
    const resumes = new Date(pausedUntil ?? 0);
    const isPaused = resumes.getTime() > nowMs;
    const { weekMinute, whenItShows } = isPaused ? wallClock(resumes.getTime(), timeZone) : present;
    const span = isOpen ? spansAround(hours).find(({ end }) => end > weekMinute) : undefined;

    if (!span || span.start > weekMinute) {
      return { openNow: false, closesAt: null, opensAt: span ? whenItShows(span.start) : null };
    }
    if (isPaused) {
      return { openNow: false, closesAt: null, opensAt: resumes.toISOString() };
    }
    const neverCloses = span.end - span.start >= WEEK;
    return { openNow: true, closesAt: neverCloses ? null : whenItShows(span.end), opensAt: null };
  };
}

export const openingOf = (store: Schedule, now: Date | number, timeZone: string): Opening =>
  openingsAt(now, timeZone)(store);

/** The town's day of the week. */
export function weekdayAt(moment: Date | string | number, timeZone: string): Weekday {
  const { weekMinute } = wallClock(new Date(moment).getTime(), timeZone);
  return weekdays[Math.floor(weekMinute / DAY)] ?? 'mon';
}
