import { act, userEvent, waitFor } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';
import type { ComponentProps } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Schemas } from '@/api';
import { AppProviders } from '@/features/shell/AppProviders';

import { createProblem, createUser, device, QueryProvider, startApp, stubApi } from '../../../test';
import { createProperty } from '../../../test/propertyFactory';
import MapCanvas, { type MapCanvasProps } from './canvas/MapCanvas';
import { HomeMap } from './HomeMap';
import type { ListedHome } from './homePins';

const ZIP_SET = {
  alertsOn: true,
  id: 'set-1',
  zips: ['60614'],
  centerLat: null,
  centerLng: null,
  radiusMi: null,
};
const VIEWPORT = { south: 41.9, west: -87.7, north: 41.95, east: -87.6 };
const EMPTY_VIEW = { pins: [], clusters: [], totalCount: 0, bounds: null };
const CLUSTERED_VIEW = {
  ...EMPTY_VIEW,
  clusters: [{ ...VIEWPORT, lat: 41.92, lng: -87.65, count: 1200 }],
  totalCount: 1200,
};

function createListedHome(overrides: Partial<Schemas['PropertySummary']> = {}): ListedHome {
  return { property: createProperty(overrides), score: 88, triageState: null };
}

function createList(data: ListedHome[] | undefined, error: unknown = null) {
  return { data, error, refetch: jest.fn() };
}

async function renderMap(props: Partial<ComponentProps<typeof HomeMap>>) {
  renderRouter(
    {
      _layout: () => (
        <AppProviders>
          <Slot />
        </AppProviders>
      ),
      index: () => (
        <HomeMap
          preferenceSet={ZIP_SET}
          mode="matched"
          list={createList([])}
          emptyAction={{ label: 'Edit this set', onPress: jest.fn() }}
          {...props}
        />
      ),
      'properties/[propertyId]': () => null,
    },
    { wrapper: QueryProvider },
  );
  await act(async () => {});
}

function getCanvasProps() {
  return screen.UNSAFE_getByType(MapCanvas).props as Required<MapCanvasProps>;
}

function selectPin({ property }: ListedHome) {
  return act(() => getCanvasProps().onPinSelect(property.id));
}

beforeEach(() => startApp(createUser()));

describe('Matched', () => {
  test('each match is a pin with its price and a spoken description', async () => {
    await renderMap({ list: createList([createListedHome()]) });

    expect(getCanvasProps().pins).toMatchObject([
      { label: '$425K', accessibilityLabel: 'Home at $425,000, match score 88' },
    ]);
  });

  test('a home without coordinates has no pin', async () => {
    await renderMap({ list: createList([createListedHome({ lat: null, lng: null })]) });

    expect(getCanvasProps().pins).toEqual([]);
  });

  test('a saved home has priority for its price label', async () => {
    const savedHome = { ...createListedHome(), triageState: 'saved' as const };

    await renderMap({ list: createList([createListedHome(), savedHome]) });

    expect(getCanvasProps().pins[0]).toMatchObject({ id: savedHome.property.id, isSaved: true });
  });

  test('the card of the selected pin opens the home', async () => {
    const home = createListedHome();
    await renderMap({ list: createList([home]) });
    await selectPin(home);

    await userEvent.press(screen.getByText('12 Elm St'));

    expect(screen).toHavePathname(`/properties/${home.property.id}`);
  });

  test('Android back closes the card of the selected pin', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const home = createListedHome();
    await renderMap({ list: createList([home]) });
    await selectPin(home);
    platform.restore();

    await act(async () => addEventListener.mock.lastCall![1]({} as never));

    expect(screen.queryByText('12 Elm St')).toBeNull();
  });

  test('homes at one position can be stepped through', async () => {
    const firstUnit = createListedHome();
    await renderMap({
      list: createList([firstUnit, createListedHome({ address: '12 Elm St #2' })]),
    });
    await selectPin(firstUnit);

    await userEvent.press(screen.getByText('1 of 2 in this building'));

    expect(screen.getByText('12 Elm St #2')).toBeOnTheScreen();
  });

  test('an unverified home does not widen the initial view', async () => {
    const misplacedHome = createListedHome({ lat: 0, lng: 0, geoVerified: false });

    await renderMap({ list: createList([createListedHome(), misplacedHome]) });

    expect(getCanvasProps().focus).toMatchObject({ south: 41.92, east: -87.65 });
  });

  test('a circle set draws its circle', async () => {
    const circle = { centerLat: 41.9, centerLng: -87.6, radiusMi: 5 };

    await renderMap({ preferenceSet: { ...ZIP_SET, zips: [], ...circle } });

    expect(getCanvasProps().circle).toEqual(circle);
  });

  test('a circle set opens on its homes', async () => {
    const preferenceSet = { ...ZIP_SET, zips: [], centerLat: 41.9, centerLng: -87.6, radiusMi: 20 };

    await renderMap({ preferenceSet, list: createList([createListedHome()]) });

    expect(getCanvasProps().focus).toMatchObject({ south: 41.92, north: 41.92 });
  });

  test.each([
    ['a loading', createList(undefined), 'Finding homes…'],
    ['an empty', createList([]), 'No matches yet — we’ll notify you'],
  ])('%s list has its message', async (_, list, expectedMessage) => {
    await renderMap({ list });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('an empty map offers its next step', async () => {
    const emptyAction = { label: 'Edit this set', onPress: jest.fn() };
    await renderMap({ emptyAction });

    await userEvent.press(screen.getByRole('button', { name: 'Edit this set' }));

    expect(emptyAction.onPress).toHaveBeenCalled();
  });

  test('a failed list can be retried', async () => {
    const list = createList(undefined, new Error('Request failed.'));
    await renderMap({ list });

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(list.refetch).toHaveBeenCalled();
  });
});

describe('All', () => {
  test('a clustered area is loaded again for the viewport', async () => {
    const requests = stubApi('get', '/preference-sets/{id}/map', CLUSTERED_VIEW);
    await renderMap({ mode: 'all' });

    await act(() => getCanvasProps().onViewportChange(VIEWPORT));

    expect(await screen.findByText('1,200 homes')).toBeOnTheScreen();
    await waitFor(() => expect(requests.at(-1)?.query).toMatchObject({ south: '41.9' }));
  });

  test('moving over an area without clusters sends no request', async () => {
    const requests = stubApi('get', '/preference-sets/{id}/map', { ...EMPTY_VIEW, totalCount: 3 });
    await renderMap({ mode: 'all' });
    await screen.findByText('3 homes');

    await act(() => getCanvasProps().onViewportChange(VIEWPORT));

    expect(requests).toHaveLength(1);
  });

  test('saving the selected home marks its pin, also offline', async () => {
    const home = createListedHome();
    const pin = {
      propertyId: home.property.id,
      lat: 41.92,
      lng: -87.65,
      price: 425_000,
      triageState: null,
    };
    stubApi('get', '/preference-sets/{id}/map', { ...EMPTY_VIEW, pins: [pin], totalCount: 1 });
    await renderMap({ mode: 'all', list: createList([home]) });
    await screen.findByText('1 home');
    await device.setNetwork('offline');
    await selectPin(home);

    await userEvent.press(screen.getByRole('button', { name: 'Save for later' }));

    await waitFor(() => expect(getCanvasProps().pins).toMatchObject([{ isSaved: true }]));
  });

  test('an area without homes says so', async () => {
    stubApi('get', '/preference-sets/{id}/map', EMPTY_VIEW);

    await renderMap({ mode: 'all' });

    expect(await screen.findByText('No listings in this area')).toBeOnTheScreen();
  });

  test('a narrowed area without homes blames the filters', async () => {
    stubApi('get', '/preference-sets/{id}/map', EMPTY_VIEW);

    await renderMap({ mode: 'all', narrowed: true });

    expect(await screen.findByText('No homes fit this set’s price and size')).toBeOnTheScreen();
  });

  test('a server error offers a retry', async () => {
    stubApi('get', '/preference-sets/{id}/map', createProblem(500, 'internal_server_error'));

    await renderMap({ mode: 'all' });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('offline, the cached list supplies the pins', async () => {
    await device.setNetwork('offline');

    await renderMap({ mode: 'all', list: createList([createListedHome()]) });

    expect(await screen.findByText('1 home on this phone')).toBeOnTheScreen();
    expect(getCanvasProps().pins).toHaveLength(1);
  });
});
