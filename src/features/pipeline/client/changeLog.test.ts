import '@/i18n';

import { createPreferenceValues } from '../../../../test/agentFactories';
import { listChangeLines } from './changeLog';

type Overrides = Parameters<typeof createPreferenceValues>[0];

function compareSets(oldOverrides: Overrides, newOverrides: Overrides) {
  return listChangeLines(
    createPreferenceValues(oldOverrides),
    createPreferenceValues(newOverrides),
  );
}

test.each<[Overrides, string, string, string]>([
  [{ priceMax: 500_000 }, 'Max price', '$450K', '$500K'],
  [{ priceMax: 450_400 }, 'Max price', '$450K', '$450,400'],
  [{ priceMax: null }, 'Max price', '$450K', 'Any'],
  [{ bathsMin: 2.5 }, 'Baths', 'Any', '2.5+'],
  [{ lifestyle: 'A porch' }, 'Lifestyle', 'None', '“A porch”'],
  [{ alertsOn: false }, 'Alerts', 'On', 'Off'],
])('the change %j gives one line with the old and new value', (change, label, oldText, newText) => {
  expect(compareSets({}, change)).toEqual([{ label, oldText, newText }]);
});

test('a changed list names what was added and what was removed', () => {
  expect(compareSets({ mustHaves: ['garage'] }, { mustHaves: ['pool'] })).toEqual([
    { label: 'Must-haves', note: 'Added Private pool' },
    { label: 'Must-haves', note: 'Removed Garage' },
  ]);
});

test('a circle that only moved is reported', () => {
  const circle = { centerLat: 41.9, centerLng: -87.6, radiusMi: 3 };

  expect(compareSets(circle, { ...circle, centerLat: 42 })).toEqual([
    { label: 'Area', note: 'Moved the circle' },
  ]);
});
