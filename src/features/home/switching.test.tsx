import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api';
import MapCanvas from '@/features/map/canvas/MapCanvas';

import { holdAllRequests, renderRoute, stubApi } from '../../../test';
import { pressButton } from '../../../test/forms';
import {
  createCountedPage,
  createMatch,
  createPreferenceSet,
  stubHomeScreen,
} from '../../../test/matchFactories';

const mainSet = createPreferenceSet({ name: 'Main' });
const cabinSet = createPreferenceSet({ name: 'Cabin' });
const mainMatch = createMatch('1 Oak St');
const cabinMatch = createMatch('2 Lake Rd');

/** Renders Home on Main and lets it finish loading. Every later request stays pending. */
async function renderCachedHome() {
  stubHomeScreen([mainSet, cabinSet]);
  const getMatch = (setId?: string) => (setId === cabinSet.id ? cabinMatch : mainMatch);
  stubApi('get', '/preference-sets/{id}/matches', ({ params }) =>
    createCountedPage([getMatch(params.id)]),
  );
  stubApi('get', '/preference-sets/{id}/properties', ({ params }) =>
    createCountedPage([{ property: getMatch(params.id).property, triageState: null }]),
  );
  stubApi('get', '/preference-sets/{id}/discoveries', ({ params }) => ({
    worthALook: params.id === cabinSet.id ? [createMatch('7 Near St')] : [],
    suggestions: [],
  }));
  await renderRoute('/home');
  await screen.findByText(/1 Oak St/);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  holdAllRequests();
}

async function switchToCabin() {
  await pressButton(/Switch set/);
  await userEvent.press(screen.getByRole('radio', { name: /Cabin/ }));
}

async function switchToAll() {
  await userEvent.press(screen.getByRole('tab', { name: 'All' }));
}

test('another set shows its matches from the cache', async () => {
  await renderCachedHome();

  await switchToCabin();

  expect(screen.getByText(/2 Lake Rd/)).toBeOnTheScreen();
});

test('another set shows Worth a look from the cache', async () => {
  await renderCachedHome();

  await switchToCabin();

  expect(screen.getByText('7 Near St')).toBeOnTheScreen();
});

test('after All was narrowed, another set shows all its homes from the cache', async () => {
  await renderCachedHome();
  await switchToAll();
  await userEvent.press(screen.getByText('Fits this set'));

  await switchToCabin();

  expect(screen.getByText(/2 Lake Rd/)).toBeOnTheScreen();
});

test('All on the map shows the cached homes while its own pins load', async () => {
  await renderCachedHome();
  await pressButton('Show map');

  await switchToAll();

  expect(screen.UNSAFE_getByType(MapCanvas).props.pins).toMatchObject([
    { id: mainMatch.property.id },
  ]);
});

test('discoveries are requested for one set at a time', async () => {
  const thirdSet = createPreferenceSet();
  stubHomeScreen([mainSet, cabinSet, thirdSet], [mainMatch]);
  const requests = stubApi('get', '/preference-sets/{id}/discoveries', ({ params }) =>
    params.id === mainSet.id ? { worthALook: [], suggestions: [] } : new Promise(() => {}),
  );

  await renderRoute('/home');

  await waitFor(() =>
    expect(requests.map(({ params }) => params.id)).toEqual([mainSet.id, cabinSet.id]),
  );
});
