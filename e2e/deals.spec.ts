import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import {
  createAgent,
  createBuyer,
  createLinkedPair,
  expect,
  test,
  unwrapResponse,
} from './support';
import {
  findHome,
  getDateAhead,
  startOffer,
  startUnreachableCrm,
  uploadLetter,
} from './support/deals';
import { createPortraitPhoto, fillLetter, measureImage } from './support/letterPhoto';
import { chooseDate, findText, pressButton } from './support/locators';

test('check 6: the buyer sees the second slot once the agent confirms it', async ({ openApp }) => {
  const { buyer, agent } = await createLinkedPair();
  const day = format(parseISO(getDateAhead(3)), 'EEE, MMM d');
  const agentPage = await openApp(agent, '/schedule');
  const buyerPage = await openApp(buyer, `/properties/${(await findHome(buyer)).id}`);

  await pressButton(buyerPage, 'Request showing');
  await buyerPage.getByRole('tab', { name: day }).click();
  await buyerPage.getByRole('checkbox', { name: '9:00 AM' }).click();
  await buyerPage.getByRole('checkbox', { name: '11:30 AM' }).click();
  await pressButton(buyerPage, 'Send request');
  await expect(findText(buyerPage, 'Requested')).toBeVisible();

  await findText(agentPage, 'Requested').click();
  await agentPage.getByRole('radio').nth(1).click();
  await pressButton(agentPage, 'Confirm time');

  await expect(findText(buyerPage, 'Confirmed')).toBeVisible();
  await expect(findText(buyerPage, `${day} · 11:30 AM`)).toBeVisible();
});

test('a showing request leads through Agent link and returns filled', async ({ openApp }) => {
  const [buyer, agent] = await Promise.all([createBuyer(), createAgent()]);
  const page = await openApp(buyer, `/showings/new?propertyId=${(await findHome(buyer)).id}`);
  await page.getByRole('checkbox', { name: '9:00 AM' }).click();

  await pressButton(page, 'Send request');
  await pressButton(page, 'Find an agent');
  await page.getByLabel('Agent code').fill(agent.agentCode);
  await pressButton(page, 'Find my agent');
  await pressButton(page, 'Link and share');
  await pressButton(page, 'Send request');

  await expect(findText(page, 'Waiting for Morgan Lee to confirm')).toBeVisible();
});

test('check 7: a financed offer is blocked until a letter covers it', async ({ openApp }) => {
  const { buyer } = await createLinkedPair();
  const page = await openApp(buyer, `/offers/new?propertyId=${(await findHome(buyer)).id}`);
  await page.getByLabel('Offer price').fill('480k');
  await page.getByRole('radio', { name: 'Conventional' }).click();

  await pressButton(page, 'Submit to agent');
  await expect(findText(page, 'Add an approval letter')).toBeVisible();
  await pressButton(page, 'Add letter');
  await fillLetter(page, await createPortraitPhoto(page));
  await expect(findText(page, 'Covers this offer')).toBeVisible();
  await pressButton(page, 'Submit to agent');

  await expect(findText(page, '$480,000 offer')).toBeVisible();
  await expect(findText(page, 'Submitted')).toBeVisible();
});

test('a large portrait photo reaches the agent upright and within the limit', async ({
  openApp,
}) => {
  const { buyer, agent } = await createLinkedPair();
  const page = await openApp(buyer, '/approval-letter');

  await fillLetter(page, await createPortraitPhoto(page));
  await expect(findText(page, 'Uploaded')).toBeVisible();

  const params = { path: { buyerId: buyer.user.id } };
  const { imageData } = await unwrapResponse(
    agent.api.GET('/clients/{buyerId}/approval-letter', { params }),
  );
  const image = await measureImage(page, imageData);
  expect(imageData.length).toBeLessThanOrEqual(700 * 1024);
  expect(image).toMatchObject({ aspectRatio: 0.75, hasDarkTop: true });
  expect(image.height).toBeGreaterThanOrEqual(1600);
});

test('check 8: a letter shows as verified, and then as expired', async ({ openApp }) => {
  const { buyer, agent } = await createLinkedPair();
  await uploadLetter(buyer);
  const buyerPage = await openApp(buyer, '/approval-letter');
  const agentPage = await openApp(agent, `/clients/${buyer.user.id}?tab=letter`);
  await expect(findText(buyerPage, 'Uploaded')).toBeVisible();

  await pressButton(agentPage, 'Review letter');
  await pressButton(agentPage, 'Verify');
  await expect(findText(buyerPage, 'Verified')).toBeVisible();

  await pressButton(buyerPage, 'Update letter');
  await chooseDate(buyerPage, 'Valid through', getDateAhead(-1));
  await pressButton(buyerPage, 'Save letter');
  await expect(findText(buyerPage, 'Expired')).toBeVisible();
  await expect(findText(agentPage, 'Expired')).toBeVisible();
});

test('check 11: a delivery to an unreachable CRM fails after 5 attempts', async ({ openApp }) => {
  const { buyer, agent } = await createLinkedPair();
  const crm = await startUnreachableCrm();
  let requestCount = 0;
  crm.server.on('request', () => (requestCount += 1));
  const page = await openApp(agent, '/crm');
  await page.getByLabel('Webhook address').fill(crm.url);
  await page.getByLabel('Signing secret').fill('a-shared-secret');
  await pressButton(page, 'Connect');
  await expect(findText(page, 'Nothing sent yet')).toBeVisible();

  await startOffer(buyer);

  await expect(findText(page, 'Failed')).toBeVisible({ timeout: 30_000 });
  await expect(findText(page, 'Stopped after 5 attempts')).toBeVisible();
  expect(requestCount).toBe(5);
});
