import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { refreshCurrentUser, signIn } from '@/session';

import {
  createPage,
  createProblem,
  createUser,
  device,
  renderRoute,
  signInAs,
  stopApp,
  stubApi,
} from '../../../test';

const INVITATION_PATH = '/agent-link?code=DANA2345';

function waitForPathname(pathname: string) {
  return waitFor(() => expect(screen).toHavePathname(pathname));
}

async function openLinkAsGuest(path: string) {
  await renderRoute('/welcome', null);
  await device.receiveLink(path);
}

async function expireSession() {
  stubApi('get', '/me', createProblem(401, 'unauthorized'));
  await act(refreshCurrentUser);
  await waitForPathname('/welcome');
}

describe('a link that arrives while signed out', () => {
  test('is announced on Welcome', async () => {
    await openLinkAsGuest(INVITATION_PATH);

    expect(screen.getByText(/we’ll open your link/)).toBeOnTheScreen();
  });

  test('opens with its query after sign-in', async () => {
    await openLinkAsGuest(INVITATION_PATH);

    await signInAs(createUser());

    await waitFor(() => expect(screen).toHavePathnameWithParams(INVITATION_PATH));
  });

  test('leaves the first tab to go back to', async () => {
    await openLinkAsGuest(INVITATION_PATH);
    await signInAs(createUser());
    await waitForPathname('/agent-link');

    act(() => router.back());

    expect(screen).toHavePathname('/home');
  });

  test('survives a restart', async () => {
    await openLinkAsGuest(INVITATION_PATH);

    stopApp();
    await renderRoute('/', 'buyer');

    await waitForPathname('/agent-link');
  });

  test('waits until a new buyer has left onboarding', async () => {
    stubApi('get', '/preference-sets', createPage([]));
    await openLinkAsGuest(INVITATION_PATH);
    await signInAs(createUser());
    await waitForPathname('/onboarding');

    act(() => router.dismissTo('/home'));

    await waitForPathname('/agent-link');
  });

  test('is dropped after an hour', async () => {
    await renderRoute('/welcome', null);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 60 * 60_000);
    await device.receiveLink(INVITATION_PATH);
    clock.mockRestore();

    await signInAs(createUser());

    await waitForPathname('/home');
  });

  test('is ignored if it needs no account', async () => {
    await openLinkAsGuest('/legal/terms');

    await signInAs(createUser());

    await waitForPathname('/home');
  });
});

describe('the screen on which a session expired', () => {
  test('opens again for the same account', async () => {
    const user = createUser();
    await renderRoute('/offers/new?propertyId=property-1', user);
    await expireSession();
    stubApi('get', '/me', user);

    await act(() => signIn({ token: 'new-token', user }));

    await waitFor(() =>
      expect(screen).toHavePathnameWithParams('/offers/new?propertyId=property-1'),
    );
  });

  test('stays closed for another account', async () => {
    await renderRoute('/offers/offer-1', 'buyer');
    await expireSession();

    await signInAs(createUser());

    await waitForPathname('/home');
  });
});
