import type { Page } from '@playwright/test';

import {
  createAccount,
  createBuyer,
  createLinkedPair,
  declareScreen,
  signInSample,
  unwrapResponse,
} from '../support';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

async function getClientPath(tab: string) {
  const { user } = await signInSample('buyer');
  return `/clients/${user.id}?tab=${tab}`;
}

async function createRejectedAgent() {
  const agent = await createAccount('agent', 'Colin Brandt');
  await agent.api.PUT('/me/agent-profile', {
    body: {
      licenseNo: '475.000140',
      licenseState: 'IL',
      brokerage: 'Brandt Home Group',
      serviceZips: ['60614', '60647', '60657'],
    },
  });
  const operator = await signInSample('operator');
  await operator.api.PATCH('/admin/agents/{userId}', {
    params: { path: { userId: agent.user.id } },
    body: { status: 'rejected', rejectReason: 'The registry shows this license as expired.' },
  });
  return agent;
}

async function createConductReport() {
  const { buyer, agent } = await createLinkedPair();
  const params = { path: { threadId: `${buyer.user.id}_${agent.user.id}` } };
  const body = { text: 'Wire me the deposit today and I can hold the house for you.' };
  const message = await unwrapResponse(
    agent.api.POST('/threads/{threadId}/messages', { params, body }),
  );
  await buyer.api.POST('/threads/{threadId}/reports', {
    params,
    body: { messageId: message.id, reason: 'scam', note: 'We never made an offer.' },
  });
}

const states = ['loaded', 'longest'] as const;

declareScreen({
  name: 'agent-onboarding',
  account: () => createAccount('agent', 'Nora Quinn'),
  path: '/agent-onboarding',
  states: ['loaded', 'offline'],
});
declareScreen({
  name: 'agent-resubmission',
  account: createRejectedAgent,
  path: '/agent-onboarding',
  states,
});
declareScreen({
  name: 'agent-status-pending',
  account: 'pendingAgent',
  path: '/agent-status',
  dataRoutes: /^\/me\/agent-profile$/,
  states: ['loaded', 'loading', 'error', 'offline', 'longest'],
});
declareScreen({
  name: 'agent-status-rejected',
  account: createRejectedAgent,
  path: '/agent-status',
  states,
});
declareScreen({ name: 'agent-status-approved', account: 'agent', path: '/agent-status', states });

declareScreen({
  name: 'agent-link',
  account: 'buyer',
  path: '/agent-link',
  dataRoutes: /^\/agent-link$/,
  states: ['loaded', 'loading', 'error', 'offline', 'longest'],
});
declareScreen({
  name: 'agent-link-unlinked',
  account: createBuyer,
  path: '/agent-link',
  states: ['loaded'],
});
declareScreen({
  name: 'agent-link-premium',
  account: createBuyer,
  path: '/agent-link',
  dataRoutes: /^\/premium-agents$/,
  states: ['loaded', 'loading', 'empty', 'error', 'longest'],
  interact: async (page) => {
    await pressButton(page, 'Match me with a premium agent');
    await page.getByText('Looking for one?').evaluate((element) => element.scrollIntoView());
  },
});
declareScreen({
  name: 'agent-link-confirmation',
  account: createBuyer,
  path: '/agent-link',
  states,
  interact: async (page) => {
    await pressButton(page, 'Match me with a premium agent');
    await pressButton(page, /^Choose/);
  },
});
declareScreen({
  name: 'agent-unlink',
  account: 'buyer',
  path: '/agent-link',
  states,
  interact: (page) => pressButton(page, 'Unlink agent'),
});

declareScreen({
  name: 'pipeline',
  account: 'agent',
  path: '/pipeline',
  dataRoutes: /^\/clients$/,
  rewriteEmpty: (body) => ({ ...body, items: [], clientCount: 0, badgeCounts: {} }),
});
declareScreen({
  name: 'pipeline-invitation',
  account: 'agent',
  path: '/pipeline',
  states: ['loaded'],
  interact: (page) => pressButton(page, 'Invite a client'),
});
for (const tab of ['preferences', 'matched', 'saved', 'activity']) {
  declareScreen({
    name: `client-${tab}`,
    account: 'agent',
    path: () => getClientPath(tab),
    dataRoutes: /^\/clients\/[^/]+\/./,
  });
}
declareScreen({
  name: 'client-contact',
  account: 'agent',
  path: () => getClientPath('saved'),
  states,
  interact: (page) => pressButton(page, 'Contact details'),
});
declareScreen({
  name: 'client-unlinked',
  account: 'agent',
  path: async () => `/clients/${(await createBuyer()).user.id}`,
  states: ['loaded'],
});

for (const tab of ['agents', 'listings', 'conduct', 'history']) {
  declareScreen({
    name: `admin-${tab}`,
    account: 'operator',
    path: async () => {
      if (tab === 'conduct') await createConductReport();
      return `/admin?tab=${tab}`;
    },
  });
}
declareScreen({
  name: 'admin-premium',
  account: 'operator',
  path: '/admin',
  states,
  interact: (page) => page.getByRole('tab', { name: 'Approved' }).click(),
});
declareScreen({
  name: 'admin-rejection',
  account: 'operator',
  path: '/admin',
  states,
  interact: (page) => pressButton(page, /^Reject/),
});
