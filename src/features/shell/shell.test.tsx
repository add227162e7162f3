import { act, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { createPage, createProblem, createUser, renderRoute, stubApi } from '../../../test';
import { createAgentProfile } from '../../../test/agentFactories';
import { pressButton } from '../../../test/forms';
import { createThreadPage } from '../../../test/messageFactories';

function waitForPathname(pathname: string) {
  return waitFor(() => expect(screen).toHavePathname(pathname));
}

describe('the first screen', () => {
  test('is Welcome for a guest, whatever the link', async () => {
    await renderRoute('/profile', null);

    await waitForPathname('/welcome');
  });

  test('is the phone code for an unverified account, whatever the link', async () => {
    await renderRoute('/profile', createUser({ phoneVerified: false }));

    await waitForPathname('/verify');
  });

  test('is onboarding for a buyer without a set', async () => {
    stubApi('get', '/preference-sets', createPage([]));
    await renderRoute('/', 'buyer');

    await waitForPathname('/onboarding');
  });

  test('is Home for a buyer whose sets fail to load', async () => {
    stubApi('get', '/preference-sets', createProblem(500, 'internal_server_error'));
    await renderRoute('/', 'buyer');

    await waitForPathname('/home');
  });

  test('is the license form for an agent without a profile', async () => {
    stubApi('get', '/me/agent-profile', createProblem(404, 'agent_profile_not_found'));
    await renderRoute('/', 'agent');

    await waitForPathname('/agent-onboarding');
  });

  test('is the license status for a pending agent who opens a tab', async () => {
    stubApi('get', '/me/agent-profile', createAgentProfile({ status: 'pending' }));
    await renderRoute('/messages', 'agent');

    await waitForPathname('/agent-status');
  });
});

test.each([
  ['/settings', 'buyer'],
  ['/agent-status', 'buyer'],
  ['/sets/new', 'agent'],
] as const)('%s explains itself to a %s', async (url, role) => {
  await renderRoute(url, role);

  expect(await screen.findByText('This page isn’t for your account')).toBeOnTheScreen();
});

test('an unknown link is explained', async () => {
  await renderRoute('/no-such-page');

  expect(await screen.findByText('We can’t find that page')).toBeOnTheScreen();
});

test.each(['/no-such-page', '/agent-status'])(
  'leaving %s returns to the open tabs',
  async (url) => {
    await renderRoute('/profile');
    await act(async () => router.push(url));

    await pressButton('Back to Dormer');

    await waitForPathname('/profile');
    expect(router.canDismiss()).toBe(false);
  },
);

test.each([
  ['buyer', '/profile', ['Home', 'Saved', 'Activity', 'Messages', 'Profile']],
  ['agent', '/inbox', ['Pipeline', 'Schedule', 'Messages', 'Inbox', 'Settings']],
  ['operator', '/inbox', ['Admin', 'Inbox', 'Settings']],
] as const)('the dock of a %s has that role’s tabs', async (role, url, expected) => {
  await renderRoute(url, role);

  const tabs = within(await screen.findByTestId('tab-dock')).getAllByRole('tab');

  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expected);
});

test('an unread message marks the Messages tab', async () => {
  stubApi('get', '/threads', { ...createThreadPage([]), unreadCount: 1 });
  await renderRoute('/profile');

  expect(await screen.findByRole('tab', { name: 'Messages, needs attention' })).toBeOnTheScreen();
});
