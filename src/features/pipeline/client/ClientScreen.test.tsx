import { act, userEvent, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { queryClient } from '@/api';
import { dispatchRealtimeEvent } from '@/realtime/events';

import {
  createPage,
  createProblem,
  createUser,
  emitSocketEvent,
  renderRoute,
  stubApi,
} from '../../../../test';
import {
  createAgentProfile,
  createClient,
  createClientPage,
  createPreferenceValues,
} from '../../../../test/agentFactories';
import { createProperty } from '../../../../test/propertyFactory';

const agent = createUser({ role: 'agent' });
const client = createClient();
const at = client.since;
const home = createProperty({ address: '12 Elm St' });
const values = createPreferenceValues({ lifestyle: 'A porch' });

function renderTab(tab: string) {
  return renderRoute(`/clients/buyer-1?tab=${tab}`, agent);
}

function getCachedText() {
  return JSON.stringify(queryClient.getQueriesData({}));
}

beforeEach(() => {
  stubApi('get', '/me/agent-profile', createAgentProfile());
  stubApi('get', '/clients/{buyerId}', client);
  stubApi('get', '/clients', createClientPage([client]));
  stubApi('get', '/client-ids', { buyerIds: [client.buyerId] });
  stubApi('get', '/clients/{buyerId}/preference-changes', createPage([]));
  stubApi(
    'get',
    '/clients/{buyerId}/preference-sets',
    createPage([
      { ...values, id: 'set-1', buyerId: 'buyer-1', version: 1, updatedAt: at, matchCount: 4 },
    ]),
  );
});

test('the change log shows the old and the new value', async () => {
  const change = {
    id: 'change-1',
    setId: 'set-1',
    buyerId: 'buyer-1',
    setName: 'Main',
    kind: 'updated' as const,
    changedFields: ['priceMax'],
    oldValues: values,
    newValues: { ...values, priceMax: 500_000 },
    at,
  };
  stubApi('get', '/clients/{buyerId}/preference-changes', createPage([change]));
  await renderTab('preferences');

  expect(await screen.findByText('Max price $450K → $500K')).toBeOnTheScreen();
});

test('only the badge of the open tab is cleared', async () => {
  stubApi('get', '/clients/{buyerId}', { ...client, badges: ['offers', 'preferences'] });
  const requests = stubApi('delete', '/clients/{buyerId}/badges/{badge}');
  await renderTab('preferences');

  await waitFor(() => expect(requests.map(({ params }) => params.badge)).toEqual(['preferences']));
});

test('Matched says so when the client has no matches', async () => {
  stubApi('get', '/clients/{buyerId}/matches', { ...createPage([]), totalCount: 0 });
  await renderTab('matched');

  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
});

test('Saved opens the first list that has homes', async () => {
  stubApi('get', '/clients/{buyerId}/triage', ({ query }) => ({
    ...createPage(query.state === 'saved' ? [{ property: home, state: 'saved', rank: 0, at }] : []),
    counts: { viewFirst: 0, saved: 1, dismissed: 0 },
  }));
  await renderTab('saved');

  expect(await screen.findByText('12 Elm St')).toBeOnTheScreen();
});

test('the feed gains an entry when the client acts', async () => {
  stubApi('get', '/clients/{buyerId}/activity', createPage([]));
  await renderTab('activity');
  await screen.findByText('No activity yet');
  const entry = { id: 'entry-1', kind: 'dismissed' as const, at, property: home };
  stubApi('get', '/clients/{buyerId}/activity', createPage([entry]));

  await emitSocketEvent('client.updated', { buyerId: 'buyer-1' });

  expect(await screen.findByText('Dismissed a home')).toBeOnTheScreen();
});

test('the message button opens the client’s thread', async () => {
  await renderTab('saved');

  await userEvent.press(await screen.findByRole('button', { name: 'Message Ana Rivera' }));

  expect(screen).toHavePathname(`/threads/buyer-1_${agent.id}`);
});

test('a 404 about a set keeps the client', async () => {
  stubApi('get', '/clients/{buyerId}/matches', createProblem(404, 'preference_set_not_found'));
  await renderTab('matched');

  await screen.findByRole('button', { name: 'Try again' });

  expect(screen.getByRole('header', { name: 'Ana Rivera' })).toBeOnTheScreen();
});

describe('when access ends', () => {
  beforeEach(async () => {
    await renderTab('preferences');
    await screen.findByText('“A porch”');
    queryClient.setQueryData(['clients', 'list', {}], { pages: [createClientPage([client])] });
    queryClient.setQueryData(['threads', `buyer-1_${agent.id}`], { text: 'From Ana Rivera' });
    queryClient.setQueryData(['showings', 'showing-1'], { buyerName: 'Ana Rivera' });
    stubApi('get', '/clients', createClientPage([]));
  });

  async function expectClientErased() {
    expect(await screen.findByText('No longer your client')).toBeOnTheScreen();
    expect(getCachedText()).not.toMatch(/Ana Rivera|A porch/);
  }

  test.each([
    [404, 'client_not_found'],
    [403, 'agent_not_approved'],
  ])('a %i on the client erases them', async (status, code) => {
    stubApi('get', '/clients/{buyerId}', createProblem(status, code));

    await act(() => queryClient.refetchQueries({ queryKey: ['clients', 'buyer-1'], exact: true }));

    await expectClientErased();
  });

  test('a refusal in a tab erases the client', async () => {
    stubApi('get', '/clients/{buyerId}/activity', createProblem(404, 'client_not_found'));

    await userEvent.press(screen.getByRole('tab', { name: 'Activity' }));

    await expectClientErased();
  });

  test('the unlink event erases the client without a request', async () => {
    act(() => dispatchRealtimeEvent('link.updated', { buyerId: 'buyer-1', hasAccess: false }));

    await expectClientErased();
  });

  test('a client who left while the socket was down is erased on reconnecting', async () => {
    await act(async () => dispatchRealtimeEvent('connected'));
    stubApi('get', '/client-ids', { buyerIds: [] });

    act(() => dispatchRealtimeEvent('connected'));

    await expectClientErased();
  });
});
