import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createProblem, createProperty, device, renderRoute, stubApi } from '../../../test';
import {
  agent,
  buyer,
  createMessage,
  createMessagePage,
  createThread,
  createThreadPage,
} from '../../../test/messageFactories';

const unreadThread = createThread({ lastMessage: createMessage(2), unreadCount: 2 });

test('a buyer without an agent is led to link one', async () => {
  stubApi('get', '/threads', createThreadPage([]));

  await renderRoute('/messages', buyer);

  expect(await screen.findByRole('button', { name: 'Link an agent' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  stubApi('get', '/threads', createProblem(500, 'internal_server_error'));
  await renderRoute('/messages', buyer);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  stubApi('get', '/threads', createThreadPage([unreadThread]));

  await userEvent.press(retryButton);

  expect(await screen.findByText('Morgan Lee')).toBeOnTheScreen();
});

test('a thread read offline is no longer unread in the list', async () => {
  const page = createMessagePage([createMessage(2, { property: createProperty() })], unreadThread);
  stubApi('get', '/threads', createThreadPage([unreadThread]));
  stubApi('get', '/threads/{threadId}/messages', page);
  await renderRoute('/messages', buyer);
  await screen.findByText('Recently shared');
  await device.setNetwork('offline');

  await userEvent.press(screen.getByRole('button', { name: /Morgan Lee, 2 unread messages/ }));
  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: /^Morgan Lee, Message 2/ })).toBeOnTheScreen();
});

test('an agent’s search without a result says so', async () => {
  const threads = ['a', 'b'].map((id) => createThread({ id, counterpart: buyer }));
  stubApi('get', '/threads', ({ query }) => createThreadPage(query.search ? [] : threads));
  await renderRoute('/messages', agent);

  fireEvent.changeText(await screen.findByLabelText('Search clients'), 'Zed');

  expect(await screen.findByText('No client by that name')).toBeOnTheScreen();
});
