import '@/i18n';

import { formatDate, formatDateTime, formatRelativeTime } from './dates';

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'a calendar date keeps its day in %s',
  (timeZone) => {
    expect(formatDate('2027-06-30', timeZone)).toBe('Jun 30, 2027');
  },
);

test('a timestamp is shown in the given time zone', () => {
  expect(formatDateTime('2027-03-15T14:00:00Z', 'America/New_York')).toBe('Mon, Mar 15 · 10:00 AM');
});

test.each([
  ['2027-03-10T12:00:30', 'Just now'],
  ['2027-03-10T11:55:00', '5m ago'],
  ['2027-03-10T08:30:00', '3h ago'],
  ['2027-03-08T11:00:00', '2d ago'],
  ['2027-02-20T12:00:00', 'Feb 20'],
  ['2026-12-20T12:00:00', 'Dec 20, 2026'],
])('at noon on 2027-03-10, %s reads as %j', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, new Date('2027-03-10T12:00:00'))).toBe(expected);
});
