/**
 * Captures screens into screenshots/NAME/, and one contact sheet per display into screenshots/.
 * STATE, SCHEME, SIZE and FONT_SCALE take comma-separated values, such as `STATE=loaded
 * SIZE=390x2000 FONT_SCALE=1,2`. `MOTION=reduced` turns reduced motion on.
 */
import { expect, test, type Browser, type Page, type Request } from '@playwright/test';

import { signInSample, type Account, type SampleAccountName } from './accounts';
import { emulateDisplay, listDisplays, type Display } from './displays';
import { findLayoutProblems } from './layoutProblems';
import { createPhonePage, setNetwork } from './pages';
import { SCREEN_STATES, simulateState, type ScreenState, type StateOptions } from './screenStates';

export interface ScreenDeclaration extends StateOptions {
  name: string;
  /** A sample account, a function that arranges one, or null for a guest. */
  account: SampleAccountName | (() => Promise<Account>) | null;
  path: string | ((account: Account) => Promise<string>);
  /** Default: all six. */
  states?: readonly ScreenState[];
  /** Runs before the capture, for example to open a sheet or fill in a form. */
  interact?(page: Page, state: ScreenState): Promise<unknown>;
}

interface Capture {
  scheme: string;
  state: ScreenState;
  image: Buffer;
}

const OUTPUT_DIRECTORY = 'screenshots';
const QUIET_PERIOD_MS = 600;
const STATES = process.env.STATE?.split(',') ?? SCREEN_STATES;
const SCHEMES = (process.env.SCHEME ?? 'light,dark').split(',') as ('light' | 'dark')[];

function trackRequests(page: Page) {
  const openRequests = new Set<Request>();
  let lastActivityAt = Date.now();
  function endRequest(request: Request) {
    openRequests.delete(request);
    lastActivityAt = Date.now();
  }
  page.on('request', (request) => openRequests.add(request));
  page.on('requestfinished', endRequest).on('requestfailed', endRequest);

  /** Resolves once no request has run for long enough that animations have ended too. */
  async function waitUntilQuiet() {
    lastActivityAt = Date.now();
    async function isQuiet() {
      const quietSince = lastActivityAt;
      if (openRequests.size > 0 || Date.now() - quietSince < QUIET_PERIOD_MS) return false;
      // A busy page may be about to start a request.
      await page.evaluate(
        () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })),
      );
      return openRequests.size === 0 && lastActivityAt === quietSince;
    }
    await expect.poll(isQuiet, { intervals: [100], timeout: 30_000 }).toBe(true);
  }
  return { endRequest, waitUntilQuiet };
}

async function captureState(
  page: Page,
  screen: ScreenDeclaration,
  path: string,
  state: ScreenState,
  display: Display,
) {
  const { endRequest, waitUntilQuiet } = trackRequests(page);
  page.on('pageerror', (error) => expect.soft(error, `${state}: uncaught error`).toBeUndefined());
  await simulateState(page, state, screen, (route) => endRequest(route.request()));
  await emulateDisplay(page, display);
  await page.goto(path);
  // The app renders nothing until its fonts have loaded.
  await page.waitForFunction(() => document.querySelectorAll('#root div').length > 10);
  await waitUntilQuiet();
  await screen.interact?.(page, state);
  if (state === 'offline') await setNetwork(page, 'offline');

  const captures: Capture[] = [];
  for (const scheme of SCHEMES) {
    await page.emulateMedia({ colorScheme: scheme });
    await waitUntilQuiet();
    const file = `${OUTPUT_DIRECTORY}/${screen.name}/${state}-${scheme}-${display.name}.png`;
    captures.push({ scheme, state, image: await page.screenshot({ path: file }) });
  }
  const problems = await findLayoutProblems(page);
  if (problems.length > 0) {
    console.warn(`${screen.name}, ${state}, ${display.name}: ${problems.join('; ')}`);
  }
  return captures;
}

async function saveContactSheet(browser: Browser, file: string, captures: Capture[]) {
  const columnCount = Math.max(captures.length / SCHEMES.length, Math.min(captures.length, 2));
  const figures = SCHEMES.flatMap((scheme) =>
    captures.filter((item) => item.scheme === scheme),
  ).map(
    ({ state, image }) =>
      `<div>${state}<br><img src="data:image/png;base64,${image.toString('base64')}"></div>`,
  );
  const page = await browser.newPage();
  await page.setContent(
    `<main style="display: inline-grid; grid-template-columns: repeat(${columnCount}, auto);
      gap: 8px; padding: 8px; background: #888; font: 16px sans-serif">${figures.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: file });
  await page.context().close();
}

function resolveAccount(account: ScreenDeclaration['account']) {
  return typeof account === 'string' ? signInSample(account) : (account?.() ?? null);
}

export function declareScreen(screen: ScreenDeclaration) {
  const states = (screen.states ?? SCREEN_STATES).filter((state) => STATES.includes(state));
  if (states.length === 0) return;

  for (const display of listDisplays()) {
    test(`${screen.name} ${display.name}`, async ({ browser }) => {
      const account = await resolveAccount(screen.account);
      const path = typeof screen.path === 'string' ? screen.path : await screen.path(account!);
      const captures: Capture[] = [];
      for (const state of states) {
        const page = await createPhonePage(browser, account);
        captures.push(...(await captureState(page, screen, path, state, display)));
        await page.unrouteAll({ behavior: 'ignoreErrors' });
        await page.context().close();
      }
      const file = `${OUTPUT_DIRECTORY}/${screen.name}-${display.name}.png`;
      await saveContactSheet(browser, file, captures);
    });
  }
}
