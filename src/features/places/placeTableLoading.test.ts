// Apart from the other tests of places, because a table that has loaded stays loaded.
import { renderRoute } from '../../../test';
import { createPreferenceSet, stubHomeScreen } from '../../../test/matchFactories';
import { getPlaceTable } from './placeTable';

let mockLoadCount = 0;
jest.mock('@assets/places/place-table.json', () => {
  mockLoadCount += 1;
  return jest.requireActual('@assets/places/place-table.json');
});

test('the place table loads on its first use, not with Home', async () => {
  stubHomeScreen([createPreferenceSet()]);
  await renderRoute('/home');
  const loadCountAtHome = mockLoadCount;

  getPlaceTable();

  expect([loadCountAtHome, mockLoadCount]).toEqual([0, 1]);
});
