import type { Page } from '@playwright/test';

import { createBuyer, expect, test, unwrapResponse } from './support';
import { signUpBuyer } from './support/signUp';

const SCORE_TEXT = /^\d+% match$/;

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

function findCard(page: Page, address: string | null | undefined) {
  const body = page.getByRole('button', { name: new RegExp(`^${address},`) });
  return body.filter({ visible: true }).locator('..');
}

async function listMatches(buyer: Awaited<ReturnType<typeof createBuyer>>) {
  const params = { path: { id: buyer.preferenceSet.id } };
  return (await unwrapResponse(buyer.api.GET('/preference-sets/{id}/matches', { params }))).items;
}

test('check 1: a new buyer verifies, creates a set and sees scored matches', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await signUpBuyer(page);

  await page.getByLabel('City or ZIP code').fill('60614');
  await pressButton(page, /^60614/);
  await page.getByLabel('Min price').fill('$300k');
  await page.getByLabel('Max price').fill('450,000');
  await page.getByRole('radio', { name: '3+' }).first().click();
  await page.getByLabel('Name', { exact: true }).fill('Main');
  await pressButton(page, 'Save and see matches');

  await expect(page.getByText('60614 · $300K–$450K · 3+ beds')).toBeVisible();
  await expect(page.getByText(SCORE_TEXT).first()).toBeVisible();
  const scores = (await page.getByText(SCORE_TEXT).allTextContents()).map(Number.parseFloat);
  expect(Math.min(...scores)).toBeGreaterThanOrEqual(60);
});

test('check 2: All lists the area without scores, and Matched brings them back', async ({
  openApp,
}) => {
  const buyer = await createBuyer();
  const params = { path: { id: buyer.preferenceSet.id } };
  const area = await unwrapResponse(buyer.api.GET('/preference-sets/{id}/properties', { params }));
  const page = await openApp(buyer, '/home');
  await expect(page.getByText(SCORE_TEXT).first()).toBeVisible();

  await page.getByRole('tab', { name: 'All', exact: true }).click();
  await expect(page.getByText(`${area.totalCount} homes`)).toBeVisible();
  await expect(findCard(page, area.items[0]?.property.address)).toBeVisible();
  await expect(page.getByText(SCORE_TEXT)).toHaveCount(0);

  await page.getByRole('tab', { name: 'Matched' }).click();
  await expect(page.getByText(SCORE_TEXT).first()).toBeVisible();
});

test('check 3: an eleventh set is blocked with a message', async ({ openApp }) => {
  const buyer = await createBuyer();
  for (let number = 2; number <= 10; number += 1) {
    await buyer.api.POST('/preference-sets', {
      body: { name: `Set ${number}`, purpose: 'other', zips: ['60614'] },
    });
  }
  const page = await openApp(buyer, '/home');

  await pressButton(page, /Switch set/);
  await pressButton(page, 'New set');

  await expect(page.getByText('You can keep up to 10 sets')).toBeVisible();
  await expect(page).toHaveURL('/home');
});

test('check 4: a saved home is under Saved, and a dismissed one leaves Matched', async ({
  openApp,
}) => {
  const buyer = await createBuyer();
  const [saved, dismissed] = (await listMatches(buyer)).map(({ property }) => property);
  const page = await openApp(buyer, '/home');

  await findCard(page, saved?.address).getByRole('button', { name: 'Save for later' }).click();
  await findCard(page, dismissed?.address).getByRole('button', { name: 'Dismiss' }).click();

  await expect(findCard(page, dismissed?.address)).toBeHidden();
  await expect
    .poll(async () => (await listMatches(buyer)).map(({ property }) => property.id))
    .not.toContain(dismissed?.id);
  await page.goto('/saved');
  await page.getByRole('tab', { name: 'Saved · 1' }).click();
  await expect(findCard(page, saved?.address)).toBeVisible();
});

async function createBuyerWithShortlist() {
  const buyer = await createBuyer();
  const ids = (await listMatches(buyer)).slice(0, 3).map(({ property }) => property.id);
  for (const propertyId of ids) {
    const params = { path: { propertyId } };
    await buyer.api.PUT('/triage/{propertyId}', { params, body: { state: 'viewFirst' } });
  }
  return { buyer, ids };
}

test('a tap on a drag handle leaves its row in place', async ({ openApp }) => {
  const { buyer } = await createBuyerWithShortlist();
  const page = await openApp(buyer, '/saved');
  const handle = page.getByTestId('drag-handle').first();
  await handle.waitFor();
  const restingBox = await handle.boundingBox();

  await handle.tap();
  await page
    .getByRole('button', { name: /^Move / })
    .last()
    .tap();
  await page.getByRole('button', { name: 'Move to top' }).waitFor();

  expect(await handle.boundingBox()).toEqual(restingBox);
});

test('an order dragged in View first is stored', async ({ openApp }) => {
  const { buyer, ids } = await createBuyerWithShortlist();
  const page = await openApp(buyer, '/saved');
  const handles = page.getByTestId('drag-handle');
  await handles.first().hover();
  const target = (await handles.last().boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 40 });
  await page.mouse.up();

  await expect
    .poll(async () =>
      (await unwrapResponse(buyer.api.GET('/triage'))).items.map((item) => item.property.id),
    )
    .toEqual([ids[1], ids[2], ids[0]]);
});
