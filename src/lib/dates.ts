import { t } from '@lingui/core/macro';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** A Date, an ISO timestamp, or a calendar date ("2027-06-30"), which never shifts by a day. */
type DateInput = Date | string;

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function resolveDate(input: DateInput, timeZone?: string): Date {
  const date = typeof input === 'string' ? parseISO(input) : input;
  const isCalendarDate = typeof input === 'string' && !input.includes('T');
  return timeZone && !isCalendarDate ? toZonedTime(date, timeZone) : date;
}

/** "2027-06-30" */
export function formatIsoDate(input: DateInput, timeZone?: string): string {
  return format(resolveDate(input, timeZone), 'yyyy-MM-dd');
}

/** "Jun 30, 2027" */
export function formatDate(input: DateInput, timeZone?: string): string {
  return format(resolveDate(input, timeZone), 'MMM d, yyyy');
}

/** "Wed, Jun 30" */
export function formatDay(input: DateInput, timeZone?: string): string {
  return format(resolveDate(input, timeZone), 'EEE, MMM d');
}

/** "10:00 AM" */
export function formatTime(input: DateInput, timeZone?: string): string {
  return format(resolveDate(input, timeZone), 'h:mm a');
}

/** "Wed, Jun 30 · 10:00 AM" */
export function formatDateTime(input: DateInput, timeZone?: string): string {
  return `${formatDay(input, timeZone)} · ${formatTime(input, timeZone)}`;
}

/** "Just now", "5m ago", "3h ago", "2d ago", then the date from one week on. */
export function formatRelativeTime(input: DateInput, now = new Date()): string {
  const date = resolveDate(input);
  const minutes = differenceInMinutes(now, date);
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  if (minutes < 1) return t`Just now`;
  if (hours < 1) return t`${minutes}m ago`;
  if (days < 1) return t`${hours}h ago`;
  if (days < 7) return t`${days}d ago`;
  return isSameYear(date, now) ? format(date, 'MMM d') : formatDate(date);
}
