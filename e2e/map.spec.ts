import type { Page } from '@playwright/test';

import { createBuyer, expect, setNetwork, test, unwrapResponse } from './support';

const LABELED_PIN = '.map-pin:not(.is-dot)';

async function showMap(page: Page) {
  await page.getByRole('button', { name: 'Show map' }).click();
  await page.locator('.leaflet-tile-loaded').first().waitFor();
}

test('a price pin shows a card that opens the home', async ({ openApp }) => {
  const page = await openApp(await createBuyer(), '/home');
  await showMap(page);
  const pin = page.locator(LABELED_PIN).first();
  const [price = ''] = /\$[\d,]*\d/.exec((await pin.getAttribute('aria-label')) ?? '') ?? [];

  await pin.locator('span').tap();
  await page.getByText(price, { exact: true }).tap();

  await expect(page).toHaveURL(/\/properties\//);
});

test('tapping clusters in All zooms in until homes have their own pins', async ({ openApp }) => {
  const page = await openApp(await createBuyer(), '/home');
  await showMap(page);
  await page.getByRole('tab', { name: 'All' }).click();

  await page.locator('.map-cluster').last().tap();

  await expect(page.locator('.map-cluster')).toHaveCount(0);
  await expect(page.locator(LABELED_PIN).first()).toBeAttached();
});

test('no tile loads until the map is opened', async ({ openApp }) => {
  const page = await openApp(await createBuyer(), '/home');

  await page.getByRole('button', { name: 'Show map' }).waitFor();

  const resourceUrls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  expect(resourceUrls.filter((url) => url.includes('/map/tiles/'))).toEqual([]);
});

test('offline, the map shows the cached matches', async ({ openApp }) => {
  const page = await openApp(await createBuyer(), '/home');
  await page.getByText(/\d+ matches$/).waitFor();
  await setNetwork(page, 'offline');

  await showMap(page);

  await expect(page.locator(LABELED_PIN).first()).toBeAttached();
});

test('a circle moved by a tap and resized by a button is saved', async ({ openApp }) => {
  const buyer = await createBuyer();
  const page = await openApp(buyer, `/sets/${buyer.preferenceSet.id}`);
  await page.getByRole('button', { name: 'Draw a circle on the map' }).click();
  await page.getByRole('button', { name: 'Adjust on map' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.locator('.leaflet-tile-loaded').first().waitFor();

  await dialog.locator('.map-container').tap({ position: { x: 40, y: 300 } });
  await dialog.getByRole('button', { name: 'Increase Radius' }).click();
  await dialog.getByRole('button', { name: 'Use this area' }).click();
  await page.getByRole('button', { name: /^Save/ }).click();

  await expect
    .poll(async () => (await unwrapResponse(buyer.api.GET('/preference-sets'))).items[0])
    .toMatchObject({ radiusMi: 4, centerLng: expect.closeTo(-87.7, 1) });
});
