import type { Page, WebSocketRoute } from '@playwright/test';

import { createLinkedPair, expect, test, unwrapResponse, type Account } from './support';

async function createThread() {
  const { buyer, agent } = await createLinkedPair();
  const threadId = `${buyer.user.id}_${agent.user.id}`;
  return { buyer, agent, threadId, threadPath: `/threads/${threadId}` };
}

function postMessage(
  sender: Account,
  threadId: string,
  body: { text?: string; propertyId?: string },
) {
  return sender.api.POST('/threads/{threadId}/messages', { params: { path: { threadId } }, body });
}

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function listNotifications(account: Account, kind: string) {
  const { items } = await unwrapResponse(account.api.GET('/notifications'));
  return items.filter((notification) => notification.kind === kind);
}

test('a message arrives live, and opening it shows the sender a read receipt', async ({
  openApp,
}) => {
  const { buyer, agent, threadPath } = await createThread();
  const agentPage = await openApp(agent, '/messages');
  const buyerPage = await openApp(buyer, threadPath);

  await sendText(buyerPage, 'Is the porch original?');
  await expect(buyerPage.getByText(/· Sent/)).toBeVisible();
  await agentPage.getByRole('button', { name: /1 unread message, Is the porch original/ }).click();

  await expect(buyerPage.getByText(/· Read/)).toBeVisible();
});

test('a home shared from its page reaches the agent as a card', async ({ openApp }) => {
  const { buyer, agent, threadPath } = await createThread();
  const { items } = await unwrapResponse(
    buyer.api.GET('/preference-sets/{id}/matches', {
      params: { path: { id: buyer.preferenceSet.id } },
    }),
  );
  const { id, address } = items[0]!.property;
  const buyerPage = await openApp(buyer, `/properties/${id}`);

  await buyerPage
    .getByRole('button', { name: /^Share/ })
    .first()
    .click();
  await buyerPage.getByRole('button', { name: 'Send', exact: true }).click();

  const agentPage = await openApp(agent, threadPath);
  await expect(agentPage.getByRole('button', { name: address! })).toBeVisible();
});

test('a retry after a lost response is one message, and a deliberate repeat is a second', async ({
  openApp,
}) => {
  const { buyer, agent, threadPath } = await createThread();
  const page = await openApp(buyer, threadPath);
  let postCount = 0;
  await page.route('**/threads/*/messages', async (route) => {
    postCount += 1;
    const response = await route.fetch();
    await (postCount === 1 ? route.abort() : route.fulfill({ response }));
  });

  await sendText(page, 'Hello');
  await expect.poll(() => postCount).toBe(2);
  await expect(page.getByLabel('You: Hello')).toHaveCount(1);
  expect(await listNotifications(agent, 'message')).toHaveLength(1);

  await sendText(page, 'Hello');
  await expect.poll(() => listNotifications(agent, 'message')).toHaveLength(2);
  await expect(page.getByLabel('You: Hello')).toHaveCount(2);
});

test('after a dropped socket, missed messages appear once and later events arrive', async ({
  openApp,
}) => {
  const { buyer, agent, threadId, threadPath } = await createThread();
  await postMessage(buyer, threadId, { text: 'Note 1' });
  const page = await openApp(agent, '/legal/terms');
  let isSocketBlocked = false;
  let socket: WebSocketRoute | undefined;
  await page.routeWebSocket(/socket\.io/, (route) => {
    if (isSocketBlocked) return route.close();
    route.connectToServer().onMessage((frame) => {
      route.send(frame);
      // Socket.IO's CONNECT packet: the server has accepted the token.
      if (String(frame).startsWith('40')) socket = route;
    });
  });
  await page.goto(threadPath);
  await expect.poll(() => socket).toBeDefined();
  await expect(page.getByText('Note 1')).toBeVisible();

  isSocketBlocked = true;
  await socket?.close();
  await postMessage(buyer, threadId, { text: 'Note 2' });
  await postMessage(buyer, threadId, { text: 'Note 3' });
  isSocketBlocked = false;

  // The list is inverted, so the newest message comes first in the document.
  await expect(page.getByText(/^Note \d$/)).toHaveText(['Note 3', 'Note 2', 'Note 1']);

  await page.getByRole('button', { name: 'Conversation options' }).click();
  await page.getByRole('button', { name: /View client/ }).click();
  await page.getByRole('tab', { name: /Preferences/ }).click();
  await expect(page.getByText('Main').first()).toBeVisible();
  await buyer.api.PUT('/preference-sets/{id}', {
    params: { path: { id: buyer.preferenceSet.id } },
    body: { ...buyer.preferenceSet, priceMax: 615_000 },
  });
  await expect(page.getByText(/\$615/).first()).toBeVisible();
});
