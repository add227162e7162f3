import { createBuyer, declareScreen } from '../support';

const tabStates = ['loaded', 'loading', 'error', 'offline', 'longest'] as const;

declareScreen({ name: 'profile', account: 'buyer', path: '/profile', states: tabStates });
declareScreen({ name: 'profile-new', account: createBuyer, path: '/profile', states: ['loaded'] });
declareScreen({ name: 'settings-agent', account: 'agent', path: '/settings', states: tabStates });
declareScreen({
  name: 'settings-operator',
  account: 'operator',
  path: '/settings',
  states: ['loaded'],
});
declareScreen({
  name: 'account',
  account: 'buyer',
  path: '/account',
  states: ['loaded', 'offline', 'longest'],
});
declareScreen({
  name: 'account-email-code',
  account: createBuyer,
  path: '/account/email',
  states: ['loaded'],
});
declareScreen({ name: 'credits', account: null, path: '/legal/credits', states: ['loaded'] });
declareScreen({
  name: 'credits-software',
  account: null,
  path: '/legal/credits',
  states: ['loaded'],
  interact: (page) => page.getByText('Protomaps, PMTiles').scrollIntoViewIfNeeded(),
});
declareScreen({ name: 'wrong-role', account: 'buyer', path: '/agent-status', states: ['loaded'] });

for (const form of ['name', 'phone', 'email', 'password', 'export', 'delete']) {
  declareScreen({
    name: `account-${form}`,
    account: 'buyer',
    path: `/account/${form}`,
    states: ['loaded'],
  });
}
