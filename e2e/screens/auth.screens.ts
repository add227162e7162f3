import { createPhoneNumber, declareScreen } from '../support';
import { pressButton } from '../support/locators';

const guestScreen = { account: null, states: ['loaded'] } as const;

declareScreen({ ...guestScreen, name: 'welcome', path: '/welcome' });
declareScreen({ ...guestScreen, name: 'welcome-with-link', path: '/agent-link?code=DANA2345' });
declareScreen({ ...guestScreen, name: 'sign-up', path: '/sign-up', states: ['loaded', 'offline'] });
declareScreen({
  ...guestScreen,
  name: 'sign-up-invalid',
  path: '/sign-up?role=agent',
  interact: (page) => pressButton(page, 'Create account'),
});
declareScreen({
  ...guestScreen,
  name: 'sign-up-with-email',
  path: '/sign-up',
  interact: (page) => page.getByRole('button', { name: 'Add email and password' }).click(),
});
declareScreen({
  ...guestScreen,
  name: 'sign-up-without-consent',
  path: '/sign-up?phone=3125550142',
  async interact(page) {
    await page.getByLabel('Full name').fill('Ana Rivera');
    await pressButton(page, 'Create account');
  },
});
declareScreen({ ...guestScreen, name: 'sign-in', path: '/sign-in' });
declareScreen({
  ...guestScreen,
  name: 'sign-in-wrong-password',
  path: '/sign-in?email=nobody@example.com',
  async interact(page) {
    await page.getByLabel('Password', { exact: true }).fill('front-porch-swing');
    await pressButton(page, 'Sign in');
  },
});
declareScreen({
  ...guestScreen,
  name: 'verify-wrong-code',
  path: '/sign-in',
  async interact(page) {
    await page.getByLabel('Mobile number').fill(createPhoneNumber());
    await pressButton(page, 'Text me a code');
    await page.getByLabel('6-digit code').fill('048 213');
  },
});
declareScreen({ ...guestScreen, name: 'reset-password', path: '/reset-password' });
declareScreen({
  ...guestScreen,
  name: 'reset-password-codes',
  path: '/reset-password?email=ana@example.com',
  async interact(page) {
    await page.getByLabel('Mobile number').fill(createPhoneNumber());
    await pressButton(page, 'Send codes');
  },
});
declareScreen({
  ...guestScreen,
  name: 'discard-dialog',
  path: '/welcome',
  async interact(page) {
    await pressButton(page, 'Find a home');
    await page.getByLabel('Full name').fill('Ana Rivera');
    await pressButton(page, 'Back');
  },
});
declareScreen({
  ...guestScreen,
  name: 'correct-number-sheet',
  path: '/sign-up',
  async interact(page) {
    await page.getByLabel('Full name').fill('Ana Rivera');
    await page.getByLabel('Mobile number').fill(createPhoneNumber());
    await page.getByRole('checkbox').click();
    await pressButton(page, 'Create account');
    await pressButton(page, 'Wrong number?');
  },
});
declareScreen({ ...guestScreen, name: 'terms', path: '/legal/terms' });
declareScreen({ ...guestScreen, name: 'privacy', path: '/legal/privacy' });
declareScreen({ ...guestScreen, name: 'not-found', path: '/no-such-page' });
