import { userEvent, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { createPage, createProblem, device, renderRoute, stubApi } from '../../../test';
import { createHome, createShowing, stubHome } from '../../../test/dealFactories';

async function openForm() {
  const home = stubHome(createHome());
  await renderRoute(`/showings/new?propertyId=${home.id}`);
  await screen.findByText('When works for you?');
}

async function chooseTimes(...times: string[]) {
  for (const name of times) await userEvent.press(screen.getByRole('checkbox', { name }));
}

function sendRequest() {
  return userEvent.press(screen.getByRole('button', { name: 'Send request' }));
}

test('the chosen times are sent in order, and Activity opens', async () => {
  const requests = stubApi('post', '/showings', createShowing());
  stubApi('get', '/showings', createPage([createShowing()]));
  await openForm();

  await chooseTimes('11:00 AM', '9:00 AM');
  await sendRequest();

  await waitFor(() => expect(screen).toHavePathname('/activity'));
  expect(requests[0]?.body.slots.map((slot: string) => new Date(slot).getHours())).toEqual([9, 11]);
});

test('a fourth time is not added', async () => {
  await openForm();

  await chooseTimes('8:00 AM', '9:00 AM', '10:00 AM', '11:00 AM');

  expect(screen.getByRole('checkbox', { name: '11:00 AM' })).not.toBeChecked();
});

test('sending without a time asks for one', async () => {
  await openForm();

  await sendRequest();

  expect(screen.getByText('Choose at least one time.')).toBeOnTheScreen();
});

test('a buyer without an agent is led to Agent link', async () => {
  stubApi('post', '/showings', createProblem(409, 'agent_required'));
  await openForm();

  await chooseTimes('9:00 AM');
  await sendRequest();
  await userEvent.press(await screen.findByRole('button', { name: 'Find an agent' }));

  await waitFor(() => expect(screen).toHavePathnameWithParams('/agent-link?returnTo=back'));
});

test('offline, the request needs a connection and the form keeps its time', async () => {
  await openForm();
  await chooseTimes('9:00 AM');
  await device.setNetwork('offline');

  await sendRequest();

  expect(await screen.findByText(/^Needs a connection\. Try again/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: '9:00 AM' })).toBeChecked();
});
