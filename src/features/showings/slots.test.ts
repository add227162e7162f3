import { getSystemTimeZone } from '@/lib';

import { formatSlot, listBookableDays, listSlots } from './slots';

test('days run from tomorrow in the home’s zone, also when UTC is a day ahead', () => {
  const days = listBookableDays('America/Los_Angeles', new Date('2027-03-11T03:30:00Z'));

  expect([days[0], days.at(-1)]).toEqual(['2027-03-11', '2027-04-09']);
});

test('10:00 in New York is another UTC time after the clocks change', () => {
  const slots = ['2027-03-13', '2027-03-15'].map(
    (day) => listSlots(day, 'morning', 'America/New_York')[5],
  );

  expect(slots).toEqual(['2027-03-13T15:00:00.000Z', '2027-03-15T14:00:00.000Z']);
});

test('a slot is shown as the time at the home', () => {
  expect(formatSlot('2027-03-15T14:00:00Z', 'America/New_York')).toMatch(
    /^Mon, Mar 15 · 10:00\sAM/,
  );
});

test('a phone in another zone sees the zone after the time', () => {
  expect(formatSlot('2027-03-15T14:00:00Z', 'America/Adak')).toMatch(/5:00\sAM\sHA?DT$/);
});

test('a phone in the home’s zone sees no zone', () => {
  expect(formatSlot('2027-03-15T14:00:00Z', getSystemTimeZone())).toMatch(/[AP]M$/);
});
