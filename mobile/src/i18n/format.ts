/** Times and numbers in the device's locale and time zone. */

import { getCalendars } from 'expo-localization';

type Moment = number | string;

// A phone's 24-hour switch overrides its locale.
const { uses24hourClock } = getCalendars()[0];
const CLOCK: Intl.DateTimeFormatOptions =
  uses24hourClock === null ? {} : { hourCycle: uses24hourClock ? 'h23' : 'h12' };

function format(moment: Moment, parts: Intl.DateTimeFormatOptions): string {
  return new Date(moment).toLocaleString(undefined, { ...CLOCK, ...parts });
}

export const TWELVE_HOURS = new Intl.DateTimeFormat(undefined, {
  ...CLOCK,
  hour: 'numeric',
}).resolvedOptions().hour12;
const TIME = { hour: TWELVE_HOURS ? 'numeric' : '2-digit', minute: '2-digit' } as const;

export function formatTime(moment: Moment): string {
  return format(moment, TIME);
}

/** A time picker's date, whose time of day is in UTC. */
export function formatTimeOfDay(date: Date): string {
  return format(date.getTime(), { ...TIME, timeZone: 'UTC' });
}

/** A full hour, as short as the locale allows: "18:00" or "6 PM". */
export function formatHour(moment: Moment): string {
  return format(moment, TWELVE_HOURS ? { hour: 'numeric' } : TIME);
}

/** The time, with the date if it is not today. */
export function formatMoment(moment: Moment): string {
  const today = new Date(moment).toDateString() === new Date().toDateString();
  return format(moment, today ? TIME : { day: 'numeric', month: 'short', ...TIME });
}

export function formatNumber(value: number): string {
  return value.toLocaleString();
}

export function formatCompact(value: number): string {
  return value.toLocaleString(undefined, { notation: 'compact' });
}

export function formatShare(share: number): string {
  return share.toLocaleString(undefined, { style: 'percent' });
}
