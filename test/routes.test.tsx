import { readdirSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { tabs } from '@/features/shell/tabs';
import type { User } from '@/session';

import { renderRoute } from './app';
import { createUser } from './factories';

/** `index` only redirects, and `+not-found` has no path. The shell's tests cover both. */
const SCREEN_ROUTES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => file.replace('.tsx', ''))
  .filter((route) => !route.endsWith('_layout') && route !== 'index' && route !== '+not-found');

/** "(member)/offers/[offerId]" becomes "/offers/offerId". */
function getPathname(route: string): string {
  return `/${route}`.replace(/\/\(\w+\)|\/index$|[[\]]/g, '');
}

function getAccount(route: string): User['role'] | User | null {
  const [group, name] = route.split('/');
  if (name === 'verify') return createUser({ phoneVerified: false });
  if (group === '(tabs)') return tabs.find((tab) => tab.name === name)!.roles[0]!;
  if (group === '(agent)') return 'agent';
  return group === '(buyer)' || group === '(member)' ? 'buyer' : null;
}

test.each(SCREEN_ROUTES)('%s renders a heading while the server fails', async (route) => {
  await renderRoute(getPathname(route), getAccount(route));

  expect(await screen.findAllByRole('header')).not.toHaveLength(0);
  expect(screen).toHavePathname(getPathname(route));
  expect(screen.queryByText(/^Something went wrong$|isn’t for your account/)).toBeNull();
});
