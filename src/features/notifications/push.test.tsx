import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { signOut } from '@/session';
import { defineAccountValue } from '@/storage';

import { createPage, createUser, device, renderRoute, signInAs, stubApi } from '../../../test';
import { createPreferenceSet, stubHomeScreen } from '../../../test/matchFactories';

const operator = createUser({ role: 'operator' });

describe('registration', () => {
  test('permission is asked only on a tap, and then the token is registered', async () => {
    stubApi('get', '/notifications', { ...createPage([]), unreadCount: 0 });
    const requests = stubApi('patch', '/me', operator);
    await renderRoute('/inbox', operator);
    const button = await screen.findByRole('button', { name: 'Turn on alerts' });
    expect(device.push.requestPermission).not.toHaveBeenCalled();

    await userEvent.press(button);

    await waitFor(() => expect(requests[0]?.body).toEqual({ pushToken: 'push-token' }));
  });

  test('the next user of the phone registers the same token', async () => {
    device.push.getPermission.mockResolvedValue('granted');
    const requests = stubApi('patch', '/me', operator);
    await renderRoute('/inbox', operator);
    await waitFor(() => expect(requests).toHaveLength(1));
    const nextUser = createUser({ role: 'operator' });

    await act(signOut);
    await signInAs(nextUser);

    await waitFor(() =>
      expect(requests.at(-1)?.headers.get('Authorization')).toContain(nextUser.id),
    );
  });
});

describe('a push that launches the app', () => {
  test.each([
    ['buyer', 'listingUpdate', '/properties/ref'],
    ['buyer', 'showing', '/showings/ref'],
    ['buyer', 'offer', '/offers/ref'],
    ['buyer', 'letter', '/approval-letter'],
    ['buyer', 'message', '/threads/ref'],
    ['buyer', 'agentStatus', '/agent-link'],
    ['agent', 'prefChange', '/clients/ref?tab=preferences'],
    ['agent', 'newClient', '/clients/ref'],
    ['agent', 'showing', '/showings/ref'],
    ['agent', 'offer', '/offers/ref'],
    ['agent', 'letter', '/clients/ref?tab=letter'],
    ['agent', 'agentStatus', '/agent-status'],
    ['operator', 'adminReview', '/admin?tab=ref'],
  ] as const)('takes the %s from %s to %s', async (role, kind, expectedPath) => {
    const user = createUser({ role });
    await device.tapPush({ id: 'notification-1', userId: user.id, kind, refId: 'ref' });

    const app = await renderRoute('/', user);

    await waitFor(() => expect(app.getPathnameWithParams()).toBe(expectedPath));
    expect(app.getSegments()).not.toContain('+not-found');
  });

  test('selects the set of a new match on Home', async () => {
    stubHomeScreen([createPreferenceSet(), createPreferenceSet({ id: 'ref' })]);
    const user = createUser();
    await device.tapPush({ id: 'notification-1', userId: user.id, kind: 'newMatch', refId: 'ref' });

    const app = await renderRoute('/', user);

    await waitFor(() => expect(defineAccountValue('activeSetId').get()).toBe('ref'));
    expect(app.getPathname()).toBe('/home');
  });

  test('leaves the first tab to go back to', async () => {
    const user = createUser();
    await device.tapPush({ id: 'notification-1', userId: user.id, kind: 'message', refId: 'ref' });
    const app = await renderRoute('/', user);
    await waitFor(() => expect(app.getPathname()).toBe('/threads/ref'));

    act(() => router.back());

    expect(app.getPathname()).toBe('/home');
  });
});

test('a push that was tapped while signed out opens after sign-in', async () => {
  const user = createUser();
  const app = await renderRoute('/sign-in', null);
  await device.tapPush({ id: 'notification-1', userId: user.id, kind: 'message', refId: 'ref' });

  await signInAs(user);

  await waitFor(() => expect(app.getPathname()).toBe('/threads/ref'));
});

test.each([
  ['another account’s push', { userId: 'someone-else' }],
  ['an unknown kind', { kind: 'constructor' }],
  ['malformed data', { refId: undefined }],
])('%s opens nothing', async (_name, overrides) => {
  const app = await renderRoute('/inbox', operator);

  await device.tapPush({
    id: 'notification-1',
    userId: operator.id,
    kind: 'message',
    refId: 'ref',
    ...overrides,
  });

  expect(app.getPathname()).toBe('/inbox');
});
