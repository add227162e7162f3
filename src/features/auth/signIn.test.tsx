import { fireEvent, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { useSession } from '@/session';

import { createProblem, createUser, renderRoute, stopApp, stubApi } from '../../../test';
import { createFieldProblem, fillFields, pressButton } from '../../../test/forms';
import { storedPendingCode } from './pendingCode';

const session = { token: 'token', user: createUser() };

function waitForSignIn() {
  return waitFor(() => expect(useSession.getState().token).toBe(session.token));
}

async function openEmailSignIn() {
  await renderRoute('/sign-in', null);
  fireEvent.press(await screen.findByRole('tab', { name: 'Use email' }));
}

async function requestCode() {
  stubApi('post', '/auth/verification-codes');
  await renderRoute('/sign-in', null);
  await fillFields({ 'Mobile number': '+1 312 555 0142' });
  await pressButton('Text me a code');
  await screen.findByText('Check your texts');
}

test('a password is sent exactly as typed', async () => {
  const requests = stubApi('post', '/auth/login', session);
  await openEmailSignIn();

  await fillFields({ Email: 'ana@example.com', Password: ' Two Words ' });
  await pressButton('Sign in');

  await waitForSignIn();
  expect(requests[0]?.body.password).toBe(' Two Words ');
});

test('a wrong password is explained and the email is kept', async () => {
  stubApi('post', '/auth/login', createProblem(422, 'invalid_credentials'));
  await openEmailSignIn();

  await fillFields({ Email: 'ana@example.com', Password: 'wrong' });
  await pressButton('Sign in');

  await screen.findByText(/That email and password don’t match/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});

test('a newcomer can switch to sign-up', async () => {
  await renderRoute('/sign-in', null);

  await pressButton('New to Dormer? Create an account');

  expect(screen).toHavePathname('/sign-up');
});

test('a restart while waiting for the code returns to the code', async () => {
  await requestCode();

  stopApp();
  await renderRoute('/', null);

  expect(await screen.findByText('We sent a code to (312) 555-0142.')).toBeOnTheScreen();
});

test('a restart after the code has expired opens Welcome', async () => {
  storedPendingCode.set({ purpose: 'signIn', phone: '+13125550142', sentAt: 0 });

  await renderRoute('/', null);

  expect(screen).toHavePathname('/welcome');
});

test('signing in by email forgets a code that was requested before', async () => {
  storedPendingCode.set({ purpose: 'signIn', phone: '+13125550142', sentAt: Date.now() });
  stubApi('post', '/auth/login', session);
  await openEmailSignIn();

  await fillFields({ Email: 'ana@example.com', Password: 'front-porch-swing' });
  await pressButton('Sign in');

  await waitFor(() => expect(storedPendingCode.get()).toBeUndefined());
});

test('a number without an account is carried over to sign-up', async () => {
  stubApi(
    'post',
    '/auth/verification-codes/verify',
    createFieldProblem('phone', 'account_not_found'),
  );
  await requestCode();

  await fillFields({ '6-digit code': '048213' });
  await pressButton('Create an account');

  await screen.findByText('Create your account');
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('(312) 555-0142');
});

test('a password reset sends both codes with the new password', async () => {
  stubApi('post', '/auth/password-resets');
  const requests = stubApi('post', '/auth/password-resets/confirm', session);
  await renderRoute('/reset-password?email=ana@example.com', null);

  await fillFields({ 'Mobile number': '3125550142' });
  await pressButton('Send codes');
  await fillFields({
    'Code from the text': '111111',
    'Code from the email': '222222',
    'New password': 'front-porch-swing',
  });
  await pressButton('Save and sign in');

  await waitForSignIn();
  expect(requests[0]?.body).toEqual({
    email: 'ana@example.com',
    phone: '+13125550142',
    phoneCode: '111111',
    emailCode: '222222',
    newPassword: 'front-porch-swing',
  });
});
