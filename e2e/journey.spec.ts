import type { Page } from '@playwright/test';

import { createAgent, expect, test } from './support';
import { fillLetter } from './support/letterPhoto';
import { findText, pressButton } from './support/locators';
import { signUpBuyer } from './support/signUp';

async function signUpAndSaveSet(page: Page) {
  await signUpBuyer(page);
  await page.getByLabel('City or ZIP code').fill('60647');
  await pressButton(page, /^60647/);
  await page.getByLabel('Max price').fill('$500k');
  await pressButton(page, 'Save and see matches');
}

test('a first-time buyer goes from Welcome to an accepted offer', async ({ openApp }) => {
  test.slow();
  const agent = await createAgent();
  const [buyerPage, agentPage] = await Promise.all([openApp(null), openApp(agent, '/pipeline')]);

  await test.step('the buyer signs up and opens a match', async () => {
    await signUpAndSaveSet(buyerPage);
    await buyerPage
      .getByText(/^\d+% match$/)
      .first()
      .waitFor();
    await buyerPage
      .getByRole('button', { name: /\d+% match/ })
      .first()
      .click();
  });

  await test.step('the buyer requests a showing, and links the agent on the way', async () => {
    await pressButton(buyerPage, 'Request showing');
    await buyerPage.getByRole('checkbox', { name: '10:00 AM' }).click();
    await pressButton(buyerPage, 'Send request');
    await pressButton(buyerPage, 'Find an agent');
    await buyerPage.getByLabel('Agent code').fill(agent.agentCode);
    await pressButton(buyerPage, 'Find my agent');
    await pressButton(buyerPage, 'Link and share');
    await pressButton(buyerPage, 'Send request');
  });

  await test.step('the agent confirms the showing and marks it done', async () => {
    await pressButton(agentPage, /^Ana Rivera, New: Showing/);
    await findText(agentPage, 'Your turn: confirm a time').click();
    await pressButton(agentPage, 'Confirm time');
    await findText(buyerPage, 'Confirmed').click();
    await pressButton(agentPage, 'Mark as done');
    await pressButton(agentPage, 'Yes, it’s done');
  });

  await test.step('the buyer submits an offer, and adds a letter on the way', async () => {
    await pressButton(buyerPage, 'Start an offer');
    await pressButton(buyerPage, 'Submit to agent');
    await pressButton(buyerPage, 'Add letter');
    await fillLetter(buyerPage, await buyerPage.screenshot({ type: 'jpeg' }));
    await expect(findText(buyerPage, 'Covers this offer')).toBeVisible();
    await pressButton(buyerPage, 'Submit to agent');
  });

  await test.step('the agent verifies the letter and records the seller’s answer', async () => {
    await pressButton(agentPage, 'Back');
    await agentPage.getByRole('tab', { name: 'Approval letter' }).click();
    await pressButton(agentPage, 'Review letter');
    await pressButton(agentPage, 'Verify');
    await agentPage.getByRole('tab', { name: 'Offers' }).click();
    await findText(agentPage, 'Your turn: review it').click();
    await pressButton(agentPage, 'Start review');
    await pressButton(agentPage, 'Mark sent to seller');
    await pressButton(agentPage, 'Mark accepted');
    await agentPage.getByRole('alertdialog').getByRole('button', { name: 'Mark accepted' }).click();
  });

  await findText(buyerPage, 'Accepted').click();
  await expect(findText(buyerPage, 'The seller said yes!')).toBeVisible();
  await pressButton(agentPage, 'Back');
  await pressButton(agentPage, 'Back');
  await expect(findText(agentPage, '1 client · All caught up')).toBeVisible();
});
