import {
  createBuyer,
  createPhoneNumber,
  expect,
  listOutbox,
  PASSWORD,
  readCode,
  test,
} from './support';
import { pressButton } from './support/locators';

/** Runs `sendCode`, and returns the new code rather than one from the account's registration. */
async function readNextCode(destination: string, sendCode: () => Promise<void>) {
  const earlierCount = (await listOutbox(destination)).length;
  await sendCode();
  await expect.poll(() => listOutbox(destination)).toHaveLength(earlierCount + 1);
  return readCode(destination);
}

test('a new agent signs up, verifies the phone and reaches the license form', async ({
  openApp,
}) => {
  const phone = createPhoneNumber();
  const page = await openApp(null);

  await pressButton(page, 'I’m a real estate agent');
  await page.getByLabel('Full name').fill('Morgan Lee');
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Create account');
  await page.getByLabel('6-digit code').fill(await readCode(phone));

  await expect(page).toHaveURL('/agent-onboarding');
});

test('a buyer signs in by email, and is still signed in after a restart', async ({ openApp }) => {
  const { user } = await createBuyer();
  const page = await openApp(null, '/sign-in');

  await page.getByRole('tab', { name: 'Use email' }).click();
  await page.getByLabel('Email', { exact: true }).fill(` ${user.email?.toUpperCase()} `);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(page).toHaveURL('/home');
  await page.goto('/');

  await expect(page).toHaveURL('/home');
});

test('a buyer signs in by a texted code', async ({ openApp }) => {
  const { user } = await createBuyer();
  const page = await openApp(null, '/sign-in');

  await page.getByLabel('Mobile number').fill(user.phone);
  const code = await readNextCode(user.phone, () => pressButton(page, 'Text me a code'));
  await page.getByLabel('6-digit code').fill(code);

  await expect(page).toHaveURL('/home');
});

test('a link opened while signed out opens after sign-in', async ({ openApp }) => {
  const { user } = await createBuyer();
  const page = await openApp(null, '/approval-letter');

  await pressButton(page, 'Sign in');
  await page.getByLabel('Mobile number').fill(user.phone);
  const code = await readNextCode(user.phone, () => pressButton(page, 'Text me a code'));
  await page.getByLabel('6-digit code').fill(code);

  await expect(page).toHaveURL('/approval-letter');
});

test('a deleted account cannot sign in again', async ({ openApp }) => {
  const buyer = await createBuyer();
  const page = await openApp(buyer, '/account/delete');

  await page.getByLabel('Current password').fill(PASSWORD);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await pressButton(page, 'Sign in');
  await page.getByRole('tab', { name: 'Use email' }).click();
  await page.getByLabel('Email', { exact: true }).fill(buyer.user.email ?? '');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(page.getByText('That email and password don’t match')).toBeVisible();
});
