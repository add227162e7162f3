import type { Page } from '@playwright/test';

import { declareScreen, setNetwork, signInSample, unwrapResponse, type Account } from '../support';

async function findThreadPath(account: Account) {
  const { items } = await unwrapResponse(account.api.GET('/threads'));
  return `/threads/${items[0]?.id}`;
}

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

declareScreen({
  name: 'messages-buyer',
  account: 'buyer',
  path: '/messages',
  dataRoutes: /^\/threads/,
});
declareScreen({
  name: 'messages-agent',
  account: 'agent',
  path: '/messages',
  dataRoutes: /^\/threads/,
});
declareScreen({
  name: 'thread',
  account: 'buyer',
  path: findThreadPath,
  dataRoutes: /\/messages$/,
});

declareScreen({
  name: 'thread-unsent',
  account: 'agent',
  path: findThreadPath,
  states: ['loaded'],
  async interact(page) {
    await page.route('**/threads/*/messages', (route) =>
      route.fulfill({
        status: 429,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code: 'rate_limited', parameters: { retryAfterSeconds: 3600 } },
      }),
    );
    await sendText(page, 'I can meet you there at ten.');
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await setNetwork(page, 'offline');
    await sendText(page, 'Parking is behind the building.');
  },
});

declareScreen({
  name: 'thread-report',
  account: 'buyer',
  path: findThreadPath,
  states: ['loaded', 'longest'],
  async interact(page) {
    await page.getByRole('button', { name: 'Conversation options' }).click();
    await page.getByRole('button', { name: /Report/ }).click();
    await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  },
});

declareScreen({
  name: 'thread-closed',
  account: 'buyer',
  path: async ({ user }) => `/threads/${user.id}_${user.id}`,
  states: ['loaded'],
});

declareScreen({
  name: 'refused-write',
  account: 'buyer',
  path: findThreadPath,
  states: ['loaded'],
  async interact(page) {
    await page.route('**/threads/*/messages', (route) =>
      route.fulfill({
        status: 404,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code: 'thread_not_found' },
      }),
    );
    await sendText(page, 'Could we see it on Saturday?');
    await page.getByRole('button', { name: 'Got it' }).waitFor();
  },
});

async function findHomePath() {
  const { items } = await unwrapResponse(
    (await signInSample('buyer')).api.GET('/triage', { params: { query: { state: 'saved' } } }),
  );
  return `/properties/${items[0]?.property.id}`;
}

for (const account of ['buyer', 'agent'] as const) {
  declareScreen({
    name: `share-home-${account}`,
    account,
    path: findHomePath,
    states: ['loaded', 'longest'],
    interact: (page) =>
      page
        .getByRole('button', { name: /^Share/ })
        .first()
        .click(),
  });
}
