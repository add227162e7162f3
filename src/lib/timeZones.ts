/**
 * Hermes converts between zones with the system's data, which is all that date-fns-tz needs.
 * (@date-fns/tz would need a polyfill that brings its own.)
 */
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

const MINUTES_PER_HOUR = 60;

const nameFormats = new Map<string, Intl.DateTimeFormat>();

/** The IANA name of the phone's time zone. */
export function getSystemTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The UTC timestamp at which the clocks of `timeZone` show `minuteOfDay` on the date `day`. */
export function createZonedTimestamp(day: string, minuteOfDay: number, timeZone: string): string {
  const time = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return fromZonedTime(`${day}T${time}`, timeZone).toISOString();
}

/** Whether the phone's clock shows the same time as the clocks of `timeZone` at `timestamp`. */
export function hasSystemOffset(timestamp: string, timeZone: string): boolean {
  return toZonedTime(timestamp, timeZone).getTime() === Date.parse(timestamp);
}

/** "EDT" or "Eastern Daylight Time" */
export function formatZoneName(
  timestamp: string,
  timeZone: string,
  style: 'short' | 'long',
): string {
  const key = `${timeZone} ${style}`;
  // Creating a format searches every zone on Android.
  const nameFormat =
    nameFormats.get(key) ?? new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: style });
  nameFormats.set(key, nameFormat);
  // The text is "3/15/2027, EDT". On iOS, `formatToParts` splits a long name into its words.
  return nameFormat.format(new Date(timestamp)).replace(/^[\d/]+,?\s*/, '');
}
