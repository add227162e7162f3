import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { useSession } from '@/session';

import { createProblem, createUser, device, renderRoute, stopApp, stubApi } from '../../../test';
import { createAgentLink, createAgentProfile } from '../../../test/agentFactories';
import { pressButton } from '../../../test/forms';

async function turnOff(name: string) {
  const toggle = await screen.findByRole('switch', { name });
  await act(async () => fireEvent(toggle, 'valueChange', false));
}

test('Profile names the linked agent', async () => {
  const link = createAgentLink();
  stubApi('get', '/agent-link', link);
  await renderRoute('/profile');

  expect(await screen.findByText(link.agent.displayName)).toBeOnTheScreen();
});

test('Settings marks the CRM when deliveries have failed', async () => {
  stubApi('get', '/me/agent-profile', createAgentProfile());
  stubApi('get', '/me/crm', {
    crmUrl: 'https://crm.example.com',
    failedDeliveryCount: 2,
    maxAttempts: 5,
  });
  await renderRoute('/settings', 'agent');

  expect(await screen.findByText('Some updates didn’t arrive')).toBeOnTheScreen();
});

test('two notifications turned off offline are both muted after reconnecting', async () => {
  const agent = createUser({ role: 'agent' });
  stubApi('patch', '/me', ({ body }) => ({ ...agent, ...body }));
  await renderRoute('/settings', agent);
  await device.setNetwork('offline');

  await turnOff('Showings');
  await turnOff('Offers');
  await device.setNetwork('online');

  await waitFor(() =>
    expect(useSession.getState().user?.mutedNotificationKinds).toEqual(['showing', 'offer']),
  );
});

test('a refused notification change turns the switch back on', async () => {
  stubApi('patch', '/me', createProblem(422, 'validation_failed'));
  await renderRoute('/settings', 'operator');

  await turnOff('Items to review');

  await screen.findByText(/Changing your notifications/);
  // Testing Library reads the state of the iOS switch only; Android's is in `on`.
  const { props } = screen.getByLabelText('Items to review', { includeHiddenElements: true });
  expect(props.value ?? props.on).toBe(true);
});

test('the chosen appearance survives a restart', async () => {
  await renderRoute('/profile');
  fireEvent.press(await screen.findByRole('tab', { name: 'Dark' }));

  stopApp();
  await renderRoute('/profile', null);

  expect(await screen.findByRole('tab', { name: 'Dark' })).toBeSelected();
});

test('signing out with nothing queued asks no question', async () => {
  await renderRoute('/profile');

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Find a home' })).toBeOnTheScreen();
});

test('signing out with a queued change asks first', async () => {
  await renderRoute('/profile');
  await device.setNetwork('offline');
  await turnOff('Offers');

  await pressButton('Sign out');

  await screen.findByText('1 change hasn’t been sent');
  expect(useSession.getState().status).toBe('signedIn');
});
