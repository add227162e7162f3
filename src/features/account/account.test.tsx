import { waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { useSession } from '@/session';

import { createUser, device, renderRoute, stubApi } from '../../../test';
import { createFieldProblem, fillFields, pressButton } from '../../../test/forms';

const user = createUser({ email: 'ana@example.com', emailConfirmed: true, hasPassword: true });
const currentPassword = { 'Current password': 'open-sesame' };

test('a saved name shows on Account without a discard question', async () => {
  stubApi('patch', '/me', ({ body }) => ({ ...user, ...body }));
  await renderRoute('/account', user);

  await pressButton(/^Name/);
  await fillFields({ 'Full name': ' Ana Okafor ' });
  await pressButton('Save');

  await screen.findByText('Ana Okafor');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('a wrong current password is shown at its field and keeps the session', async () => {
  stubApi('put', '/me/password', createFieldProblem('password', 'password_incorrect'));
  await renderRoute('/account/password', user);

  await fillFields({ ...currentPassword, 'New password': 'front-porch-swing' });
  await pressButton('Save password');

  await screen.findByText('That isn’t your current password.');
  expect(useSession.getState().status).toBe('signedIn');
});

test('an account without a password proves itself with a texted code', async () => {
  stubApi('post', '/me/reauthentication-codes');
  const requests = stubApi('put', '/me/password');
  await renderRoute('/account/password', { ...user, hasPassword: false });

  await pressButton('Text me a code');
  await fillFields({ '6-digit code': '048213', 'New password': 'front-porch-swing' });
  await pressButton('Save password');

  await screen.findByText('Password saved');
  expect(requests[0]?.body).toEqual({ code: '048213', newPassword: 'front-porch-swing' });
});

test('a new number shows on Account once its code is entered', async () => {
  stubApi('post', '/me/phone-changes');
  stubApi('post', '/me/phone-changes/verify', ({ body }) => ({ ...user, phone: body.phone }));
  await renderRoute('/account/phone', user);

  await fillFields({ 'New mobile number': '773-555-0199', ...currentPassword });
  await pressButton('Continue');
  await fillFields({ '6-digit code': '048213' });

  expect(await screen.findByText('(773) 555-0199')).toBeOnTheScreen();
});

test('a changed email asks for the code that was mailed to it', async () => {
  stubApi('put', '/me/email', ({ body }) => ({
    ...user,
    email: body.email,
    emailConfirmed: false,
  }));
  await renderRoute('/account/email', user);

  await fillFields({ 'New email': 'new@example.com', ...currentPassword });
  await pressButton('Continue');

  expect(await screen.findByText(/We sent a code to new\u200B?@example.com/)).toBeOnTheScreen();
});

test('an unconfirmed email is confirmed by its code', async () => {
  stubApi('post', '/me/email-codes/verify', user);
  await renderRoute('/account/email', { ...user, emailConfirmed: false });

  await fillFields({ '6-digit code': '048213' });

  expect(await screen.findByText('Email confirmed')).toBeOnTheScreen();
});

test('the export is handed to the share sheet as a JSON file', async () => {
  const dataExport = { exportedAt: '2027-03-10T12:00:00Z', data: { user } };
  stubApi('post', '/me/export', dataExport);
  await renderRoute('/account/export', user);

  await fillFields(currentPassword);
  await pressButton('Export my data');

  await waitFor(() => expect(device.shareFile).toHaveBeenCalled());
  expect(JSON.parse(device.shareFile.mock.calls[0]![0].content)).toEqual(dataExport);
});

test('a deleted account is signed out', async () => {
  stubApi('delete', '/me');
  await renderRoute('/account/delete', user);

  await fillFields(currentPassword);
  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByRole('button', { name: 'Find a home' })).toBeOnTheScreen();
});

test('declining the last question deletes nothing', async () => {
  const requests = stubApi('delete', '/me');
  await renderRoute('/account/delete', user);

  await fillFields(currentPassword);
  await pressButton('Delete my account');
  await pressButton('Keep my account');

  expect(requests).toEqual([]);
});

test('forgetting the location clears both coordinates', async () => {
  const requests = stubApi('patch', '/me', user);
  await renderRoute('/account', { ...user, homeLat: 41.92, homeLng: -87.65 });

  await pressButton(/^Forget my location/);

  await screen.findByText('Location removed from your account');
  expect(requests.at(-1)?.body).toEqual({ homeLat: null, homeLng: null });
});
