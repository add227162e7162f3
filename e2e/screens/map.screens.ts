import type { Page } from '@playwright/test';

import { createAccount, declareScreen, unwrapResponse } from '../support';

async function createCircleBuyer() {
  const account = await createAccount('buyer', 'Ana Rivera');
  const circle = { centerLat: 41.915, centerLng: -87.67, radiusMi: 3, areaLabel: 'Chicago, IL' };
  await account.api.POST('/preference-sets', {
    body: { name: 'Main', purpose: 'home', ...circle },
  });
  return account;
}

async function showMap(page: Page) {
  await page.getByRole('button', { name: 'Show map' }).click();
  await page.locator('.leaflet-tile-loaded').first().waitFor();
}

declareScreen({
  name: 'map-matched',
  account: 'buyer',
  path: '/home',
  dataRoutes: /\/matches$/,
  async interact(page, state) {
    await showMap(page);
    if (state === 'loaded' || state === 'longest') {
      await page.locator('.map-pin:not(.is-dot) span').first().click();
    }
  },
});

declareScreen({
  name: 'map-all',
  account: createCircleBuyer,
  path: '/home',
  states: ['loaded', 'loading', 'empty', 'error', 'offline'],
  dataRoutes: /\/map$/,
  rewriteEmpty: () => ({ pins: [], clusters: [], totalCount: 0, bounds: null }),
  async interact(page) {
    await showMap(page);
    await page.getByRole('tab', { name: 'All' }).click();
  },
});

declareScreen({
  name: 'map-credits',
  account: 'buyer',
  path: '/home',
  states: ['loaded'],
  async interact(page) {
    await showMap(page);
    await page.getByRole('button', { name: 'Map data and licenses' }).click();
  },
});

declareScreen({
  name: 'map-circle',
  account: createCircleBuyer,
  async path(account) {
    const { items } = await unwrapResponse(account.api.GET('/preference-sets'));
    return `/sets/${items[0]?.id}`;
  },
  states: ['loaded'],
  interact: (page) => page.getByRole('button', { name: 'Adjust on map' }).click(),
});

declareScreen({
  name: 'place-search',
  account: 'buyer',
  path: '/sets/new',
  states: ['loaded', 'empty', 'error'],
  dataRoutes: /^$/,
  interact: (page, state) =>
    state === 'error'
      ? page.getByRole('button', { name: 'Use my location' }).click()
      : page.getByLabel('City or ZIP code').fill(state === 'empty' ? 'Chicgao' : 'Port'),
});
