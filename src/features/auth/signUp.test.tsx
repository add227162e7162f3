import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { createProblem, createUser, device, renderRoute, stubApi } from '../../../test';
import { createFieldProblem, fillFields, pressButton } from '../../../test/forms';

const unverifiedUser = createUser({ phone: '+13125550142', phoneVerified: false });

function stubRegistration() {
  stubApi('get', '/me', unverifiedUser);
  return stubApi('post', '/auth/register', { token: 'token', user: unverifiedUser });
}

async function submitSignUp(values: Record<string, string> = {}) {
  await fillFields({ 'Full name': 'Ana Rivera', 'Mobile number': '(312) 555-0142', ...values });
  fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Create account');
}

describe('sign-up', () => {
  test('the agent button on Welcome registers an agent', async () => {
    const requests = stubRegistration();
    await renderRoute('/', null);

    await pressButton('I’m a real estate agent');
    await submitSignUp();

    await screen.findByText('Verify your number');
    expect(requests[0]?.body).toEqual({
      role: 'agent',
      displayName: 'Ana Rivera',
      phone: '+13125550142',
    });
  });

  test('an email typed with spaces and capitals is sent in its clean form', async () => {
    const requests = stubRegistration();
    await renderRoute('/sign-up', null);

    await pressButton(/Add email and password/);
    await submitSignUp({ 'Email (optional)': ' Ana@Example.com ' });

    await screen.findByText('Verify your number');
    expect(requests[0]?.body.email).toBe('ana@example.com');
  });

  test('no account is created until the terms are accepted', async () => {
    const requests = stubRegistration();
    await renderRoute('/sign-up', null);

    await fillFields({ 'Full name': 'Ana Rivera', 'Mobile number': '3125550142' });
    await pressButton('Create account');

    await screen.findByText('Agree to the terms to create your account.');
    expect(requests).toEqual([]);
  });

  test('a password without an email asks for the email', async () => {
    await renderRoute('/sign-up', null);

    await pressButton(/Add email and password/);
    await submitSignUp({ 'Password (optional)': 'front-porch-swing' });

    expect(await screen.findByText(/Add the email that you’ll use/)).toBeOnTheScreen();
  });

  test('a number that has an account is carried over to sign-in', async () => {
    stubApi('post', '/auth/register', createFieldProblem('phone', 'phone_taken'));
    await renderRoute('/sign-up', null);

    await submitSignUp();
    await pressButton('Sign in instead');

    await screen.findByText('Welcome back');
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(/555.?0142/);
  });

  test('offline, the form asks for a connection and keeps its values', async () => {
    await renderRoute('/sign-up', null);
    await device.setNetwork('offline');

    await submitSignUp();

    await screen.findByText(/Needs a connection/);
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Rivera');
  });

  test('going back from a filled form asks first', async () => {
    await renderRoute('/welcome', null);
    await pressButton('Find a home');
    await fillFields({ 'Full name': 'Ana' });

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana');
  });
});

describe('phone verification', () => {
  test.each(['048213', '048 213', '048213 is your Dormer code. It expires in 10 minutes.'])(
    'pasting %j sends all six digits once',
    async (text) => {
      const requests = stubApi(
        'post',
        '/auth/verification-codes/verify',
        createFieldProblem('code', 'code_incorrect', { attemptsLeft: 4 }),
      );
      await renderRoute('/', unverifiedUser);

      await fillFields({ '6-digit code': text });

      await screen.findByText('That code isn’t right. 4 tries left.');
      expect(requests.map(({ body }) => body)).toEqual([{ phone: '+13125550142', code: '048213' }]);
    },
  );

  test('a corrected number receives the next code', async () => {
    const requests = stubApi('post', '/auth/verification-codes');
    await renderRoute('/verify', unverifiedUser);

    await pressButton('Wrong number?');
    await fillFields({ 'Mobile number': '773 555 0199' });
    await pressButton('Text me a code');

    await screen.findByText('We sent a code to (773) 555-0199.');
    expect(requests[0]?.body).toEqual({ phone: '+17735550199' });
  });

  test('a resend that fails says why', async () => {
    stubApi('post', '/auth/verification-codes', createProblem(503, 'sms_unavailable'));
    await renderRoute('/verify', { ...unverifiedUser, createdAt: '2020-01-01T00:00:00Z' });

    await pressButton('Send a new code');

    expect(await screen.findByText(/We couldn’t text you/)).toBeOnTheScreen();
  });

  test('starting over returns to Welcome', async () => {
    await renderRoute('/verify', unverifiedUser);

    await pressButton('Back');
    await pressButton('Start over');

    expect(await screen.findByRole('button', { name: 'Find a home' })).toBeOnTheScreen();
  });
});
