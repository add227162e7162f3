import type { Page } from '@playwright/test';

import {
  createBuyer,
  createLinkedPair,
  expect,
  listOutbox,
  PASSWORD,
  setNetwork,
  test,
  unwrapResponse,
  waitForStoredCache,
  type Account,
} from './support';

async function findTopMatch(buyer: Awaited<ReturnType<typeof createBuyer>>) {
  const params = { path: { id: buyer.preferenceSet.id } };
  const { items } = await unwrapResponse(
    buyer.api.GET('/preference-sets/{id}/matches', { params }),
  );
  return { id: items[0]!.property.id, address: items[0]!.property.address! };
}

function readStorage(page: Page, keyPart: string) {
  return page.evaluate(
    (part) =>
      Object.entries(localStorage)
        .flatMap(([key, value]) => (key.includes(part) ? [value] : []))
        .join(),
    keyPart,
  );
}

async function listInteractionKinds(buyer: Account) {
  const { data } = await unwrapResponse(
    buyer.api.POST('/me/export', { body: { password: PASSWORD } }),
  );
  return (data.interactions as { kind: string }[]).map(({ kind }) => kind);
}

test('check 12: offline, Home shows the cached list and a showing needs a connection', async ({
  openApp,
}) => {
  const buyer = await createBuyer();
  const home = await findTopMatch(buyer);
  const page = await openApp(buyer, '/home');
  await waitForStoredCache(page, 'totalCount');
  await waitForStoredCache(page, home.address);

  await setNetwork(page, 'offline');
  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: home.address }).first().click();
  await page.getByRole('button', { name: 'Request showing' }).click();
  await expect(page.getByText(/Needs a connection/).last()).toBeVisible();
});

test('offline triage survives restarts, one of them mid-request, and applies once', async ({
  openApp,
}) => {
  const buyer = await createBuyer();
  const home = await findTopMatch(buyer);
  const page = await openApp(buyer, '/home');
  const homeCard = page.getByRole('button', { name: home.address });
  async function restartAndExpectDismissed() {
    await page.goto('/saved');
    await page.getByRole('tab', { name: /Dismissed/ }).click();
    await expect(homeCard.first()).toBeVisible();
  }
  await expect(homeCard.first()).toBeVisible();
  await waitForStoredCache(page, home.address);
  await waitForStoredCache(page, '"state":"dismissed"');

  await setNetwork(page, 'offline');
  await page.getByRole('button', { name: 'Save for later' }).first().click();
  await page.getByRole('button', { name: 'Dismiss', exact: true }).first().click();
  await restartAndExpectDismissed();

  // The server applies the first write, but the app ends before the response arrives.
  let isFirstWriteApplied = false;
  await page.route(
    `**/triage/${home.id}`,
    async (route) => {
      isFirstWriteApplied = (await route.fetch()).ok();
    },
    { times: 1 },
  );
  await setNetwork(page, 'online');
  await expect.poll(() => isFirstWriteApplied).toBe(true);
  await expect(homeCard.first()).toBeVisible();
  await restartAndExpectDismissed();

  await expect.poll(() => readStorage(page, 'writeQueue')).toBe('[]');
  const dismissed = await unwrapResponse(
    buyer.api.GET('/triage', { params: { query: { state: 'dismissed' } } }),
  );
  expect(dismissed.items.map(({ property }) => property.id)).toEqual([home.id]);
  // A dismissal replaces the interaction of the save before it.
  expect(await listInteractionKinds(buyer)).toEqual(['dismiss']);
});

test('after an offline sign-out, the next buyer gets none of the first one’s data or pushes', async ({
  openApp,
}) => {
  const [{ buyer, agent }, nextBuyer] = await Promise.all([
    createLinkedPair(),
    createBuyer('Ben Ortiz'),
  ]);
  const threadId = `${buyer.user.id}_${agent.user.id}`;
  const messageParams = { path: { threadId } };
  const page = await openApp(buyer, '/messages');
  const isRegistration = (request: { postData(): string | null }) =>
    !!request.postData()?.includes('pushToken');
  const firstRegistration = page.waitForResponse((response) => isRegistration(response.request()));
  await page.getByRole('button', { name: 'Turn on alerts' }).click();
  const { pushToken } = (await firstRegistration).request().postDataJSON();

  await setNetwork(page, 'offline');
  await page.getByRole('button', { name: agent.user.displayName }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Queued by the first buyer');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: /Profile/ }).click();
  await page.getByRole('button', { name: /Sign out/ }).click();
  await page.getByRole('button', { name: 'Discard and sign out' }).click();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await setNetwork(page, 'online');
  await page.getByRole('tab', { name: 'Use email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(nextBuyer.user.email!);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  const nextRegistration = page.waitForResponse((response) => isRegistration(response.request()));
  await page.getByRole('button', { name: 'Sign in' }).last().click();
  expect((await nextRegistration).request().postDataJSON()).toEqual({ pushToken });

  // Pushes go out in order, so once the next buyer's has arrived, the first buyer's would have too.
  await agent.api.POST('/threads/{threadId}/messages', {
    params: messageParams,
    body: { text: 'For the first buyer' },
  });
  const { items } = await unwrapResponse(
    agent.api.GET('/threads/{threadId}/messages', { params: messageParams }),
  );
  await nextBuyer.api.PUT('/agent-link', { body: { agentCode: agent.agentCode } });
  await agent.api.POST('/threads/{threadId}/messages', {
    params: { path: { threadId: `${nextBuyer.user.id}_${agent.user.id}` } },
    body: { text: 'For the next buyer' },
  });
  await expect
    .poll(() => listOutbox(pushToken))
    .toMatchObject([{ body: expect.stringContaining('For the next buyer') }]);
  expect(items.map(({ text }) => text)).toEqual(['For the first buyer']);
  expect(await readStorage(page, '')).not.toContain(buyer.user.id);
});

test('a token that outlived the app’s storage opens Welcome', async ({ openApp }) => {
  const page = await openApp(await createBuyer(), '/home');
  await expect(page.getByRole('tab', { name: /Home/ })).toBeVisible();

  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('dormer')) localStorage.removeItem(key);
  });
  await page.goto('/');

  await expect(page).toHaveURL(/\/welcome$/);
  expect(await readStorage(page, 'sessionToken')).toBe('');
});
