import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type * as Linking from 'expo-linking';

import {
  createPage,
  createProblem,
  device,
  emitSocketEvent,
  renderRoute,
  stubApi,
} from '../../../test';
import { createAgentProfile, createClient, createClientPage } from '../../../test/agentFactories';
import { createOffer, createShowing } from '../../../test/dealFactories';
import { pressButton } from '../../../test/forms';
import { createThread, createThreadPage } from '../../../test/messageFactories';

const ana = createClient({ badges: ['preferences'], lastActivityKind: 'preferencesChanged' });
const ben = createClient({ buyerId: 'buyer-2', displayName: 'Ben Okafor' });

beforeEach(() => {
  stubApi('get', '/me/agent-profile', createAgentProfile());
});

test('a client’s card names their badges and latest action', async () => {
  stubApi('get', '/clients', createClientPage([ana, ben]));
  await renderRoute('/pipeline', 'agent');

  const name = /^Ana Rivera, New: Preferences, Changed preferences/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  expect(screen.getByText('2 clients · 1 needs you')).toBeOnTheScreen();
});

test('an empty pipeline offers the agent code', async () => {
  stubApi('get', '/clients', createClientPage([]));
  await renderRoute('/pipeline', 'agent');

  expect(await screen.findByText('No clients yet — share your agent code.')).toBeOnTheScreen();
  expect(screen.getByText(/DANA.?2345/)).toBeOnTheScreen();
});

test('a search lists only the server’s results', async () => {
  stubApi('get', '/clients', ({ query }) => createClientPage(query.search ? [ben] : [ana, ben]));
  await renderRoute('/pipeline', 'agent');

  await userEvent.paste(await screen.findByLabelText('Search clients'), 'ben');

  await waitFor(() => expect(screen.queryByText('Ana Rivera')).not.toBeOnTheScreen());
  expect(screen.getByText('Ben Okafor')).toBeOnTheScreen();
});

test('a badge filter is sent to the server', async () => {
  const requests = stubApi('get', '/clients', createClientPage([ana, ben]));
  await renderRoute('/pipeline', 'agent');

  await userEvent.press(await screen.findByRole('tab', { name: 'Preferences · 1' }));

  await waitFor(() => expect(requests.at(-1)?.query.badge).toBe('preferences'));
});

test('a client’s action updates the open pipeline', async () => {
  stubApi('get', '/clients', createClientPage([ben]));
  await renderRoute('/pipeline', 'agent');
  await screen.findByText('Ben Okafor');
  stubApi('get', '/clients', createClientPage([{ ...ben, lastActivityKind: 'saved' }]));

  await emitSocketEvent('client.updated', { buyerId: ben.buyerId });

  expect(await screen.findByText('Saved a home')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  stubApi('get', '/clients', createProblem(500, 'internal_server_error'));
  await renderRoute('/pipeline', 'agent');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  stubApi('get', '/clients', createClientPage([ben]));

  await userEvent.press(retryButton);

  expect(await screen.findByText('Ben Okafor')).toBeOnTheScreen();
});

test('an agent with an unanswered request is not told that they are caught up', async () => {
  stubApi('get', '/clients', createClientPage([ben]));
  stubApi('get', '/showings', createPage([createShowing()]));
  await renderRoute('/pipeline', 'agent');

  expect(await screen.findByRole('button', { name: 'Your turn: 1 showing' })).toBeOnTheScreen();
  expect(screen.queryByText(/All caught up/)).not.toBeOnTheScreen();
});

test('the count of waiting offers opens their list', async () => {
  stubApi('get', '/clients', createClientPage([ben]));
  stubApi('get', '/offers', createPage([createOffer({ state: 'submitted' })]));
  await renderRoute('/pipeline', 'agent');

  await pressButton('Your turn: 1 offer');

  expect(await screen.findByText('Your turn: review it')).toBeOnTheScreen();
});

test('an invitation has a link with the agent code', async () => {
  // The router's own mock of `createURL` drops the query.
  jest
    .spyOn(jest.requireMock<typeof Linking>('expo-linking'), 'createURL')
    .mockImplementation((path, options) => `dormer://${path}?code=${options?.queryParams?.code}`);
  stubApi('get', '/clients', createClientPage([]));
  await renderRoute('/pipeline', 'agent');

  await pressButton('Share');

  expect(device.shareText).toHaveBeenCalledWith(
    expect.stringContaining('agent-link?code=DANA2345'),
  );
});

test('a client whose only news is a message opens on the thread', async () => {
  const thread = createThread({ buyerId: ben.buyerId, unreadCount: 1 });
  stubApi('get', '/clients', createClientPage([ben]));
  stubApi('get', '/threads', createThreadPage([thread]));
  await renderRoute('/pipeline', 'agent');

  await pressButton(/^Ben Okafor, New: Message/);

  expect(await screen.findByRole('button', { name: 'Conversation options' })).toBeOnTheScreen();
});
