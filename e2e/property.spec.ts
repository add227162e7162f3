import type { Page } from '@playwright/test';

import { createBuyer, expect, test } from './support';
import { createBuyerWithListings, findMatchPath } from './support/listings';

async function reportListing(page: Page) {
  await page.getByRole('button', { name: /Report inaccuracy/ }).click();
  await page.getByRole('radio', { name: 'Wrong price' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Thanks. We’ll look into this listing.')).toBeVisible();
}

test('check 9: three reports put the "Inaccurate?" badge on a listing for everyone', async ({
  openApp,
}) => {
  // No other test uses this ZIP, so its only badge is the one that these reports cause.
  const bystander = await createBuyerWithListings('98199');
  const listing = bystander.listings.find((property) => !property.flaggedInaccurate)!;

  for (const name of ['First Reporter', 'Second Reporter', 'Third Reporter']) {
    const reporter = await createBuyerWithListings('98199', name);
    const page = await openApp(reporter, `/properties/${listing.id}`);
    await expect(page.getByRole('heading', { name: listing.address! })).toBeVisible();
    await expect(page.getByText('Inaccurate?')).toBeHidden();
    await reportListing(page);
    await page.close();
  }

  const page = await openApp(bystander, '/home');
  const card = page.getByRole('button', { name: listing.address! });
  await expect(card.getByText('Inaccurate?')).toBeVisible();
  await card.click();
  await expect(page.getByText('3 buyers reported this listing')).toBeVisible();
});

test('going back from a home keeps the list’s scroll position', async ({ openApp }) => {
  const buyer = await createBuyerWithListings('98117');
  const page = await openApp(buyer, '/home');
  const card = page.getByRole('button', { name: buyer.listings[1]!.address! });
  await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const position = await card.boundingBox();

  await card.click();
  await expect(page.getByRole('heading', { name: 'About this home' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => card.boundingBox()).toEqual(position);
});

test('the toast after saving leaves the triage buttons uncovered', async ({ openApp }) => {
  const buyer = await createBuyer();
  const page = await openApp(buyer, await findMatchPath(buyer));

  await page.getByRole('button', { name: 'Save for later' }).click();

  const toast = page.getByRole('status');
  const { y: buttonTop } = (await page.getByRole('button', { name: 'Dismiss' }).boundingBox())!;
  await expect
    .poll(() => toast.evaluate((element) => element.getBoundingClientRect().bottom))
    .toBeLessThan(buttonTop);
});
