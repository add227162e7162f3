// Captured before index.ts installs the polyfill, whose default zone is always UTC.
const NativeDateTimeFormat = Intl.DateTimeFormat;

/** The IANA name of the phone's time zone. */
export function getSystemTimeZone(): string {
  return new NativeDateTimeFormat().resolvedOptions().timeZone;
}
