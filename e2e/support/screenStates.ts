import type { Page, Route } from '@playwright/test';

import { API_ROUTES } from './pages';

export const SCREEN_STATES = ['loaded', 'loading', 'empty', 'error', 'offline', 'longest'] as const;

export type ScreenState = (typeof SCREEN_STATES)[number];

/** Receives a parsed response and its path below `/api/v1`, and returns the body to send. */
export type ResponseRewriter = (body: any, path: string) => unknown;

const LONG_NAME = 'Maximiliana Featherstonehaugh-Wojciechowski';
const LONG_SENTENCE =
  'We would love a bright kitchen that opens onto a fenced garden, with room for two desks and a piano. ';

const LONG_TEXT_BY_KEY: Record<string, string> = {
  displayName: LONG_NAME,
  buyerName: LONG_NAME,
  agentName: LONG_NAME,
  name: 'Weekend place near the lake for everyone',
  address: '12345 North Doctor Martin Luther King Junior Boulevard, Penthouse 4501-B',
  city: 'Rancho Santa Margarita',
  brokerage: 'Featherstonehaugh, Wojciechowski & Daughters International Realty',
  lender: 'First Midwestern Farmers and Merchants Federal Credit Union',
  listOffice: 'Featherstonehaugh, Wojciechowski & Daughters International Realty',
  title: `${LONG_NAME} requested a showing of 12345 North Lakeshore Boulevard`,
  body: LONG_SENTENCE.repeat(2),
  text: LONG_SENTENCE.repeat(3),
  note: LONG_SENTENCE.repeat(5).slice(0, 500),
  lifestyle: LONG_SENTENCE.repeat(5).slice(0, 500),
  rejectReason: LONG_SENTENCE.repeat(2),
};

function lengthenText(body: unknown): unknown {
  return JSON.parse(JSON.stringify(body), (key, value) =>
    typeof value === 'string' && value ? (LONG_TEXT_BY_KEY[key] ?? value) : value,
  );
}

const emptyLists: ResponseRewriter = (body) =>
  body?.items ? { ...body, items: [], nextCursor: null, unreadCount: 0 } : body;

export interface StateOptions {
  /** The GET paths (below `/api/v1`) that hang, fail or are emptied. Default: all but `/me`. */
  dataRoutes?: RegExp;
  /** Replaces the default of the empty state, which clears `items`. */
  rewriteEmpty?: ResponseRewriter;
}

function getApiPath(route: Route): string {
  return new URL(route.request().url()).pathname.replace('/api/v1', '');
}

async function rewriteResponse(route: Route, rewrite: ResponseRewriter) {
  const response = await route.fetch();
  if (response.status() !== 200) return route.fulfill({ response });
  await route.fulfill({ response, json: rewrite(await response.json(), getApiPath(route)) });
}

/** Intercepts the page's reads so that the screen shows `state`. */
export async function simulateState(
  page: Page,
  state: ScreenState,
  { dataRoutes = /^(?!\/me(\/agent-profile)?$)/, rewriteEmpty = emptyLists }: StateOptions,
  onRequestHeld: (route: Route) => void,
) {
  await page.route(API_ROUTES, async (route) => {
    if (route.request().method() !== 'GET') return route.fallback();
    if (state === 'longest') return rewriteResponse(route, lengthenText);
    if (!dataRoutes.test(getApiPath(route))) return route.fallback();
    if (state === 'loading') return onRequestHeld(route);
    if (state === 'empty') return rewriteResponse(route, rewriteEmpty);
    if (state !== 'error') return route.fallback();
    // A status that the app does not retry shows the same error state as a 500, without the delay.
    return route.fulfill({
      status: 400,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'simulated', errors: [], requestId: '5f0c2a9e7b1d4c36' },
    });
  });
}
