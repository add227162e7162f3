import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** The screens below the top of the stack stay in the page, hidden. */
export function findText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function chooseDate(page: Page, label: string, date: string) {
  await pressButton(page, label);
  await page.locator('input[type=date]').fill(date);
}
