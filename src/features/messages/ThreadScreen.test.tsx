import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createProblem,
  createProperty,
  device,
  emitSocketEvent,
  renderRoute,
  stopApp,
  stubApi,
  type StubRequest,
} from '../../../test';
import { buyer, createMessage, createMessagePage, THREAD_ID } from '../../../test/messageFactories';

const MESSAGES = '/threads/{threadId}/messages';

async function renderThread(page = createMessagePage([createMessage(1)])) {
  stubApi('get', MESSAGES, page);
  await renderRoute(`/threads/${THREAD_ID}`, buyer);
  await screen.findByLabelText('Message');
}

function storeMessage({ body }: StubRequest) {
  return createMessage(2, { ...body, senderId: buyer.id });
}

async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('an empty thread invites the first message', async () => {
  await renderThread(createMessagePage([]));

  expect(screen.getByText('Say hello to Morgan Lee')).toBeOnTheScreen();
});

test('a shared home is shown as a card', async () => {
  await renderThread(createMessagePage([createMessage(1, { property: createProperty() })]));

  expect(screen.getByRole('button', { name: /12 Elm St/ })).toBeOnTheScreen();
});

test('a sent message is shown as sent, then as read', async () => {
  await renderThread();
  stubApi('post', MESSAGES, storeMessage);
  await sendText('Hello');
  await screen.findByText(/· Sent/);

  stubApi('get', MESSAGES, createMessagePage([], { receiptSequence: 2 }));
  await emitSocketEvent('message.read', { threadId: THREAD_ID });

  expect(await screen.findByText(/· Read/)).toBeOnTheScreen();
});

test('a message written offline waits, and is sent on reconnecting', async () => {
  await renderThread();
  stubApi('post', MESSAGES, storeMessage);
  await device.setNetwork('offline');
  await sendText('Hello');
  expect(screen.getByText('Sends when you’re back online')).toBeOnTheScreen();

  await device.setNetwork('online');

  expect(await screen.findByText(/· Sent/)).toBeOnTheScreen();
});

test('a stored message whose response is still missing has one bubble', async () => {
  await renderThread();
  const requests = stubApi('post', MESSAGES, () => new Promise<never>(() => {}));
  await sendText('Hello');

  stubApi('get', MESSAGES, createMessagePage([storeMessage(requests[0]!)]));
  await emitSocketEvent('message.new', {});

  await screen.findByText(/· Sent/);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('a refused message shows its reason and can be sent again', async () => {
  await renderThread();
  stubApi(
    'post',
    MESSAGES,
    createProblem(429, 'rate_limited', { parameters: { retryAfterSeconds: 900 } }),
  );
  await sendText('Hello');
  await screen.findByText(/Not sent\. Too many tries/);
  stubApi('post', MESSAGES, storeMessage);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  await screen.findByText(/· Sent/);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('a message refused because the link ended is shown in a notice', async () => {
  await renderThread();
  stubApi('post', MESSAGES, createProblem(404, 'thread_not_found'));
  stubApi('get', MESSAGES, createProblem(404, 'thread_not_found'));

  await sendText('Hello');

  await screen.findByText('This conversation is closed');
  expect(await screen.findByText('Your message “Hello”')).toBeOnTheScreen();
  expect(screen.getByText(/no longer linked/)).toBeOnTheScreen();
});

test('text over the limit is kept and cannot be sent', async () => {
  await renderThread();

  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(2003));

  expect(screen.getByText('Too long to send. Shorten it by 3.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('unsent text survives a restart', async () => {
  await renderThread();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');

  stopApp();
  await renderRoute(`/threads/${THREAD_ID}`, null);

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('reconnecting fetches only what follows the last seen id', async () => {
  await renderThread();
  const requests = stubApi(
    'get',
    MESSAGES,
    createMessagePage([createMessage(3), createMessage(2)]),
  );

  await emitSocketEvent('connect');

  await screen.findByText('Message 3');
  expect(requests[0]?.query.after).toBe('message-1');
  expect(screen.getAllByText(/^Message \d/)).toHaveLength(3);
});

test('opening the thread reports its messages as read', async () => {
  const requests = stubApi('post', '/threads/{threadId}/read');

  await renderThread(createMessagePage([createMessage(7)], { unreadCount: 1 }));

  await waitFor(() => expect(requests.map(({ query }) => query.through)).toEqual(['7']));
});

test('reaching the top loads earlier messages', async () => {
  await renderThread(createMessagePage([createMessage(2)], {}, 'before-2'));
  stubApi('get', MESSAGES, ({ query }) =>
    createMessagePage(query.cursor ? [createMessage(1)] : []),
  );

  fireEvent(screen.getByTestId('message-list'), 'endReached');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('a thread whose link ended shows none of its cached messages', async () => {
  await renderThread();
  stubApi('get', MESSAGES, createProblem(404, 'thread_not_found'));

  await emitSocketEvent('connect');

  await screen.findByText('This conversation is closed');
  expect(screen.queryByText('Message 1')).not.toBeOnTheScreen();
});

test('a long press reports a received message', async () => {
  const requests = stubApi('post', '/threads/{threadId}/reports');
  await renderThread();

  fireEvent(screen.getByText('Message 1'), 'longPress');
  await userEvent.press(await screen.findByRole('button', { name: /Report this message/ }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Spam' }));
  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));

  await screen.findByText('Report sent. Thank you.');
  expect(requests.map(({ body }) => body)).toEqual([
    { messageId: 'message-1', reason: 'spam', note: '' },
  ]);
});
