import {
  createZonedTimestamp,
  formatZoneName,
  getSystemTimeZone,
  hasSystemOffset,
} from './timeZones';

const SUMMER_TIMESTAMP = '2027-07-01T16:00:00Z';

test.each([
  ['2027-03-13', 'America/New_York', '2027-03-13T12:30:00.000Z'],
  ['2027-03-14', 'America/New_York', '2027-03-14T11:30:00.000Z'],
  ['2027-03-14', 'America/Los_Angeles', '2027-03-14T14:30:00.000Z'],
  ['2027-11-07', 'America/Los_Angeles', '2027-11-07T15:30:00.000Z'],
  ['2027-07-01', 'America/Phoenix', '2027-07-01T14:30:00.000Z'],
  ['2027-07-01', 'Pacific/Guam', '2027-06-30T21:30:00.000Z'],
])('7:30 on %s in %s is %s', (day, timeZone, expected) => {
  expect(createZonedTimestamp(day, 7 * 60 + 30, timeZone)).toBe(expected);
});

test('the phone’s own zone has the system’s offset', () => {
  expect(hasSystemOffset(SUMMER_TIMESTAMP, getSystemTimeZone())).toBe(true);
});

test('a distant zone has another offset', () => {
  expect(hasSystemOffset(SUMMER_TIMESTAMP, 'Pacific/Marquesas')).toBe(false);
});

test.each([
  ['America/New_York', 'short', 'EDT'],
  ['America/Phoenix', 'short', 'MST'],
  ['America/Indiana/Indianapolis', 'long', 'Eastern Daylight Time'],
] as const)('in summer, the name of %s in the %s style is %s', (timeZone, style, expected) => {
  expect(formatZoneName(SUMMER_TIMESTAMP, timeZone, style)).toBe(expected);
});
