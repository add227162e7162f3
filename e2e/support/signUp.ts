import type { Page } from '@playwright/test';

import { createPhoneNumber, readCode } from './index';
import { pressButton } from './locators';

/** Goes from Welcome to the first set's editor, through the screens. */
export async function signUpBuyer(page: Page): Promise<void> {
  const phone = createPhoneNumber();
  await pressButton(page, 'Find a home');
  await page.getByLabel('Full name').fill('Ana Rivera');
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Create account');
  await page.getByLabel('6-digit code').fill(await readCode(phone));
}
