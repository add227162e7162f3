import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import {
  createZonedTimestamp,
  formatDay,
  formatIsoDate,
  formatTime,
  formatZoneName,
  hasSystemOffset,
} from '@/lib';

export const MAX_SLOT_COUNT = 3;
const NO_BREAK_SPACE = '\u00a0';
const MAX_DAYS_AHEAD = 30;
const SLOTS_PER_PERIOD = 9;
const SLOT_STEP_MINUTES = 30;
const PERIOD_START_HOURS = { morning: 7.5, afternoon: 12, evening: 16.5 };

export type DayPeriod = keyof typeof PERIOD_START_HOURS;

/** The calendar dates from tomorrow to 30 days ahead, as seen in `timeZone`. */
export function listBookableDays(timeZone: string, now = new Date()): string[] {
  const today = parseISO(formatIsoDate(now, timeZone));
  return Array.from({ length: MAX_DAYS_AHEAD }, (_, index) =>
    formatIsoDate(addDays(today, index + 1)),
  );
}

/** The half-hour slots of a period of the calendar date `day` in `timeZone`, as UTC timestamps. */
export function listSlots(day: string, period: DayPeriod, timeZone: string): string[] {
  return Array.from({ length: SLOTS_PER_PERIOD }, (_, index) => {
    const minutes = PERIOD_START_HOURS[period] * 60 + index * SLOT_STEP_MINUTES;
    return createZonedTimestamp(day, minutes, timeZone);
  });
}

/** The zone's abbreviation, such as "EDT", or '' if the phone's clock agrees with it at `slot`. */
export function getZoneLabel(slot: string, timeZone: string): string {
  return hasSystemOffset(slot, timeZone) ? '' : formatZoneName(slot, timeZone, 'short');
}

/** "10:00 AM", or "10:00 AM EDT" on a phone in another zone. It never wraps. */
export function formatSlotTime(slot: string, timeZone: string): string {
  const text = `${formatTime(slot, timeZone)} ${getZoneLabel(slot, timeZone)}`;
  return text.trim().replaceAll(' ', NO_BREAK_SPACE);
}

/** "Mon, Mar 15 · 10:00 AM", followed by the zone on a phone in another one. */
export function formatSlot(slot: string, timeZone: string): string {
  return `${formatDay(slot, timeZone)} · ${formatSlotTime(slot, timeZone)}`;
}

export function hasSlotPassed(slot: string): boolean {
  return Date.parse(slot) < Date.now();
}
