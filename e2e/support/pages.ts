import { test as base, expect, type Browser, type Page } from '@playwright/test';

import type { Account } from './accounts';
import { getApiUrl, getPreviewUrl } from './environment';

export const API_ROUTES = '**/api/v1/**';

function listStorageItems(account: Account | null) {
  const items = [{ name: 'preview.apiUrl', value: getApiUrl() }];
  if (!account) return items;
  return [
    ...items,
    { name: 'preview.secure.sessionToken', value: account.token },
    { name: 'dormer\\device.currentUser.v1', value: JSON.stringify(account.user) },
  ];
}

/** Opens a blank page in a browser context of its own, which stands for one phone. */
export async function createPhonePage(browser: Browser, account: Account | null): Promise<Page> {
  const origin = getPreviewUrl();
  const context = await browser.newContext({
    baseURL: origin,
    storageState: { cookies: [], origins: [{ origin, localStorage: listStorageItems(account) }] },
  });
  await context.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { get: () => !localStorage.getItem('e2e.offline') }),
  );
  return context.newPage();
}

/**
 * Cuts or restores the phone's network. Unlike `context.setOffline`, it lets `page.reload()` load
 * the app, which stands for a cold start.
 */
export async function setNetwork(page: Page, state: 'online' | 'offline') {
  if (state === 'offline') await page.context().route(API_ROUTES, (route) => route.abort());
  else await page.context().unroute(API_ROUTES);
  await page.evaluate((eventName) => {
    localStorage.setItem('e2e.offline', eventName === 'offline' ? 'true' : '');
    window.dispatchEvent(new Event(eventName));
  }, state);
}

/** Waits until the persisted query cache holds `text`, so that a reload restores it. */
export async function waitForStoredCache(page: Page, text: string) {
  await page.waitForFunction(
    (expected) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.includes('queryCache') && value.includes(expected),
      ),
    text,
  );
}

interface Fixtures {
  /** Opens `path` on a new phone, signed in as `account`, or as a guest for null. */
  openApp(account: Account | null, path?: string): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  openApp: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await provideFixture(async (account, path = '/') => {
      const page = await createPhonePage(browser, account);
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
