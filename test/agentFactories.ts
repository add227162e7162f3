import type { Schemas } from '@/api';

const SINCE = '2027-01-04T15:00:00Z';

export function createAgentProfile(
  overrides: Partial<Schemas['AgentProfileResponse']> = {},
): Schemas['AgentProfileResponse'] {
  return {
    userId: 'agent-1',
    licenseNo: '475.168204',
    licenseState: 'IL',
    brokerage: 'Lakeshore Realty',
    serviceZips: ['60614'],
    status: 'approved',
    rejectReason: null,
    submittedAt: SINCE,
    premium: false,
    agentCode: 'DANA2345',
    crmUrl: null,
    clientCount: 0,
    ...overrides,
  };
}

export function createAgentLink(
  overrides: Partial<Schemas['AgentLinkResponse']> = {},
): Schemas['AgentLinkResponse'] {
  return {
    id: 'link-1',
    buyerId: 'buyer-1',
    agentId: 'agent-1',
    source: 'code',
    state: 'active',
    since: SINCE,
    isPaused: false,
    agent: {
      userId: 'agent-1',
      displayName: 'Dana Whitfield',
      brokerage: 'Lakeshore Realty',
      licenseNo: '475.168204',
      licenseState: 'IL',
      premium: false,
      phone: '+13125550101',
      email: 'dana@example.com',
    },
    ...overrides,
  };
}

export function createClient(overrides: Partial<Schemas['Client']> = {}): Schemas['Client'] {
  return {
    buyerId: 'buyer-1',
    displayName: 'Ana Rivera',
    phone: '+13125550142',
    email: 'ana@example.com',
    source: 'code',
    since: SINCE,
    badges: [],
    lastActivityAt: SINCE,
    lastActivityKind: 'linked',
    lastActivityAddress: null,
    firstSet: null,
    ...overrides,
  };
}

export function createClientPage(items: Schemas['Client'][]): Schemas['ClientPage'] {
  const countBadge = (badge: Schemas['ClientBadge']) =>
    items.filter((client) => client.badges.includes(badge)).length;
  return {
    items,
    nextCursor: null,
    clientCount: items.length,
    badgedClientCount: items.filter((client) => client.badges.length > 0).length,
    badgeCounts: {
      preferences: countBadge('preferences'),
      showings: countBadge('showings'),
      offers: countBadge('offers'),
      letter: countBadge('letter'),
    },
  };
}

export function createPreferenceValues(
  overrides: Partial<Schemas['PreferenceValues']> = {},
): Schemas['PreferenceValues'] {
  return {
    name: 'Main',
    purpose: 'home',
    areaLabel: null,
    zips: ['60614'],
    centerLat: null,
    centerLng: null,
    radiusMi: null,
    priceMin: null,
    priceMax: 450_000,
    bedsMin: null,
    bathsMin: null,
    types: [],
    mustHaves: [],
    lifestyle: '',
    removedAttributes: [],
    alertsOn: true,
    ...overrides,
  };
}
