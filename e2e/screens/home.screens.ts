import { createAccount, declareScreen, unwrapResponse, type Account } from '../support';

const LIST_ROUTES = /\/(matches|properties|discoveries)$/;

async function getSetPath(account: Account): Promise<string> {
  const { items } = await unwrapResponse(account.api.GET('/preference-sets'));
  return `/sets/${items[0]?.id}`;
}

async function getComparePath(account: Account): Promise<string> {
  const { items } = await unwrapResponse(account.api.GET('/triage'));
  return `/compare?ids=${items.slice(0, 3).map((item) => item.property.id)}`;
}

function clearList(body: any) {
  return body.items ? { items: [], nextCursor: null, totalCount: 0 } : body;
}

const homeScreen = {
  account: 'buyer',
  path: '/home',
  dataRoutes: LIST_ROUTES,
  rewriteEmpty: clearList,
} as const;

declareScreen({ ...homeScreen, name: 'home' });
declareScreen({
  ...homeScreen,
  name: 'home-all',
  interact: (page) => page.getByRole('tab', { name: 'All', exact: true }).click(),
});
declareScreen({
  ...homeScreen,
  name: 'home-sets',
  states: ['loaded', 'longest'],
  interact: (page) => page.getByRole('button', { name: /Switch set/ }).click(),
});
declareScreen({
  ...homeScreen,
  name: 'home-discoveries',
  states: ['empty'],
  dataRoutes: /\/matches$/,
});
declareScreen({
  name: 'onboarding',
  account: () => createAccount('buyer', 'Ana Rivera'),
  path: '/onboarding',
  states: ['loaded', 'offline'],
});
declareScreen({ name: 'set-editor', account: 'buyer', path: getSetPath });
declareScreen({
  name: 'set-editor-attributes',
  account: 'buyer',
  path: getSetPath,
  states: ['loaded'],
  interact: (page) => page.getByText('Great kitchen').scrollIntoViewIfNeeded(),
});
declareScreen({
  name: 'set-editor-learning',
  account: 'buyer',
  path: getSetPath,
  states: ['loaded', 'loading', 'error'],
  dataRoutes: /\/learning$/,
  interact: (page) => page.getByText('Delete this set').scrollIntoViewIfNeeded(),
});
declareScreen({
  name: 'set-editor-preview-failed',
  account: 'buyer',
  path: getSetPath,
  states: ['loaded'],
  async interact(page) {
    await page.route('**/preference-previews', (route) => route.abort());
    await page.getByLabel('Lifestyle notes').fill('A porch, and a quiet room to work in');
    await page.getByText(/^We can’t show/).scrollIntoViewIfNeeded();
  },
});
declareScreen({
  name: 'set-editor-invalid',
  account: 'buyer',
  path: '/sets/new',
  states: ['loaded'],
  interact: (page) => page.getByRole('button', { name: 'Save and see matches' }).click(),
});
declareScreen({ name: 'triage-board', account: 'buyer', path: '/saved' });
declareScreen({
  name: 'triage-selection',
  account: 'buyer',
  path: '/saved',
  states: ['loaded'],
  async interact(page) {
    await page.getByRole('button', { name: 'Choose homes to compare' }).click();
    await page.getByRole('checkbox').first().click();
  },
});
declareScreen({
  name: 'triage-menu',
  account: 'buyer',
  path: '/saved',
  states: ['loaded', 'longest'],
  interact: (page) =>
    page
      .getByRole('button', { name: /^Move / })
      .nth(1)
      .click(),
});
declareScreen({ name: 'not-found', account: 'buyer', path: '/no-such-page', states: ['loaded'] });
declareScreen({ name: 'wrong-role', account: 'buyer', path: '/crm', states: ['loaded'] });
declareScreen({ name: 'compare', account: 'buyer', path: getComparePath });
