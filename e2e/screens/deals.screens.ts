import type { Page } from '@playwright/test';

import {
  createAgent,
  createLinkedPair,
  declareScreen,
  expect,
  unwrapResponse,
  type Account,
} from '../support';
import { findHome, startOffer, startUnreachableCrm } from '../support/deals';

const DETAIL_STATES = ['loaded', 'loading', 'error', 'offline', 'longest'] as const;

function pressButton(name: string) {
  return (page: Page) => page.getByRole('button', { name }).click();
}

function findDealPath(collection: '/showings' | '/offers', state: string) {
  return async (account: Account) => {
    const { data } = await account.api.GET(collection);
    const deals: { id: string; state: string }[] = data!.items;
    return `${collection}/${deals.findLast((deal) => deal.state === state)!.id}`;
  };
}

function findFormPath(path: string) {
  return async (buyer: Account) => `${path}?propertyId=${(await findHome(buyer, 6)).id}`;
}

function findClientPath(tab: string) {
  return async (agent: Account) => {
    const showings = (await unwrapResponse(agent.api.GET('/showings'))).items;
    const offers = (await unwrapResponse(agent.api.GET('/offers'))).items;
    // The sample client who tours without an offer is the one whose letter awaits review.
    const deal =
      tab === 'letter'
        ? showings.find(
            ({ state, buyerId }) =>
              state === 'confirmed' && !offers.some((offer) => offer.buyerId === buyerId),
          )
        : (tab === 'showings' ? showings : offers).at(-1);
    return `/clients/${deal!.buyerId}?tab=${tab}`;
  };
}

async function createAgentWithFailedDelivery() {
  const { buyer, agent } = await createLinkedPair();
  const { url, server } = await startUnreachableCrm();
  await agent.api.PUT('/me/crm', { body: { crmUrl: url, crmSecret: 'a-shared-secret' } });
  await startOffer(buyer);
  const countFailures = async () => (await agent.api.GET('/me/crm')).data?.failedDeliveryCount;
  await expect.poll(countFailures, { timeout: 30_000 }).toBe(1);
  server.removeAllListeners('request').on('request', (_request, response) => response.end());
  await startOffer(buyer, 470_000);
  return agent;
}

async function createBuyerWithAcceptedOffer() {
  const { buyer, agent } = await createLinkedPair();
  const params = { path: { offerId: (await startOffer(buyer)).id } };
  await buyer.api.POST('/offers/{offerId}/transitions', { params, body: { state: 'submitted' } });
  await agent.api.POST('/offers/{offerId}/transitions', { params, body: { state: 'accepted' } });
  return buyer;
}

declareScreen({ name: 'activity-showings', account: 'buyer', path: '/activity?tab=showings' });
declareScreen({ name: 'activity-offers', account: 'buyer', path: '/activity?tab=offers' });
declareScreen({ name: 'schedule', account: 'agent', path: '/schedule' });
declareScreen({ name: 'schedule-offers', account: 'agent', path: '/schedule?tab=offers' });

declareScreen({
  name: 'showing-request',
  account: 'buyer',
  path: findFormPath('/showings/new'),
  states: DETAIL_STATES,
  async interact(page, state) {
    if (state !== 'loaded') return;
    await page.getByRole('checkbox', { name: '10:00 AM' }).click();
  },
});
declareScreen({
  name: 'showing-confirmed',
  account: 'buyer',
  path: findDealPath('/showings', 'confirmed'),
  states: DETAIL_STATES,
});
declareScreen({
  name: 'showing-to-confirm',
  account: 'agent',
  path: findDealPath('/showings', 'requested'),
  states: ['loaded', 'longest'],
});

declareScreen({
  name: 'offer-starter',
  account: 'buyer',
  path: findFormPath('/offers/new'),
  states: DETAIL_STATES,
});
declareScreen({
  name: 'offer-buyer',
  account: 'buyer',
  path: findDealPath('/offers', 'reviewing'),
  states: DETAIL_STATES,
});
declareScreen({
  name: 'offer-agent',
  account: 'agent',
  path: findDealPath('/offers', 'submitted'),
  states: ['loaded', 'longest'],
});

declareScreen({
  name: 'offer-accepted',
  account: createBuyerWithAcceptedOffer,
  path: findDealPath('/offers', 'accepted'),
  states: ['loaded'],
});

const letterStates = { dataRoutes: /approval-letter/, rewriteEmpty: () => ({ letter: null }) };
declareScreen({ name: 'letter', account: 'buyer', path: '/approval-letter', ...letterStates });
declareScreen({
  name: 'letter-update',
  account: 'buyer',
  path: '/approval-letter?returnTo=back',
  states: ['loaded'],
});
declareScreen({
  name: 'client-letter',
  account: 'agent',
  path: findClientPath('letter'),
  ...letterStates,
});
declareScreen({
  name: 'letter-review',
  account: 'agent',
  path: findClientPath('letter'),
  states: ['loaded', 'longest'],
  interact: pressButton('Review letter'),
});
declareScreen({
  name: 'client-showings',
  account: 'agent',
  path: findClientPath('showings'),
  dataRoutes: /showings/,
});
declareScreen({
  name: 'client-offers',
  account: 'agent',
  path: findClientPath('offers'),
  dataRoutes: /offers/,
});

declareScreen({ name: 'crm-connect', account: createAgent, path: '/crm', states: ['loaded'] });
declareScreen({
  name: 'crm-log',
  account: createAgentWithFailedDelivery,
  path: '/crm',
  async interact(page, state) {
    if (state === 'loaded') await pressButton('Send test')(page);
  },
});
