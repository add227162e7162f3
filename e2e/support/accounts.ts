import { randomInt } from 'node:crypto';

import { expect } from '@playwright/test';
import createClient, { type Client } from 'openapi-fetch';

import type { ApiPaths } from '@/api/types';
import type { User } from '@/session';

import { getApiUrl } from './environment';

export interface Account {
  token: string;
  user: User;
  /** Calls the API as this account. A response that is not 2xx throws. */
  api: Client<ApiPaths>;
}

export const PASSWORD = 'open-house-2027';

const SAMPLE_EMAILS = {
  buyer: 'buyer@example.com',
  agent: 'agent@example.com',
  operator: 'operator@example.com',
  pendingAgent: 'pending-agent@example.com',
};

export type SampleAccountName = keyof typeof SAMPLE_EMAILS;

export function createApiClient(token?: string): Client<ApiPaths> {
  const client = createClient<ApiPaths>({
    baseUrl: `${getApiUrl()}/api/v1`,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      throw new Error(
        `${request.method} ${request.url}: ${response.status} ${await response.text()}`,
      );
    },
  });
  return client;
}

export async function unwrapResponse<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}

function toAccount({ token, user }: { token: string; user: User }): Account {
  return { token, user, api: createApiClient(token) };
}

/** Returns a random Chicago number in E.164. */
export function createPhoneNumber(): string {
  return `+1312${randomInt(2_200_000, 2_999_999)}`;
}

export async function listOutbox(to: string) {
  const response = await fetch(`${getApiUrl()}/dev/outbox`);
  const entries: { channel: string; to: string; body: string }[] = await response.json();
  return entries.filter((entry) => entry.to === to);
}

/** Returns the latest code sent to a phone number (E.164) or an email address. */
export async function readCode(to: string): Promise<string> {
  const findCode = async () => (await listOutbox(to)).at(-1)?.body.match(/\b\d{6}\b/)?.[0];
  await expect.poll(findCode, { message: `a code sent to ${to}` }).toBeDefined();
  return (await findCode())!;
}

const sampleAccounts = new Map<SampleAccountName, Promise<Account>>();

/** Signs in to a seeded account. Tests share these, so a test that changes data creates its own. */
export function signInSample(name: SampleAccountName): Promise<Account> {
  const body = { email: SAMPLE_EMAILS[name], password: PASSWORD };
  const account =
    sampleAccounts.get(name) ??
    unwrapResponse(createApiClient().POST('/auth/login', { body })).then(toAccount);
  sampleAccounts.set(name, account);
  return account;
}

/** Registers an account and verifies its phone. An agent has no profile yet. */
export async function createAccount(
  role: 'buyer' | 'agent',
  displayName: string,
): Promise<Account> {
  const phone = createPhoneNumber();
  const email = `user${phone.slice(1)}@example.com`;
  const body = { role, displayName, phone, email, password: PASSWORD };
  const { token } = await unwrapResponse(createApiClient().POST('/auth/register', { body }));
  const verification = createApiClient(token).POST('/auth/verification-codes/verify', {
    body: { phone, code: await readCode(phone) },
  });
  return toAccount(await unwrapResponse(verification));
}

/** Creates a buyer with one set, "Main", for two ZIPs that have sample listings. */
export async function createBuyer(displayName = 'Ana Rivera') {
  const account = await createAccount('buyer', displayName);
  const preferenceSet = await unwrapResponse(
    account.api.POST('/preference-sets', {
      body: { name: 'Main', purpose: 'home', zips: ['60614', '60647'] },
    }),
  );
  return { ...account, preferenceSet };
}

/** Creates an agent whom the sample operator has approved. */
export async function createAgent(displayName = 'Morgan Lee') {
  const account = await createAccount('agent', displayName);
  const body = {
    licenseNo: `475${randomInt(100_000, 999_999)}`,
    licenseState: 'IL',
    brokerage: 'Lakeshore Realty',
    serviceZips: ['60614'],
  };
  await account.api.PUT('/me/agent-profile', { body });
  const operator = await signInSample('operator');
  await operator.api.PATCH('/admin/agents/{userId}', {
    params: { path: { userId: account.user.id } },
    body: { status: 'approved' },
  });
  const profile = await unwrapResponse(account.api.GET('/me/agent-profile'));
  return { ...account, agentCode: profile.agentCode };
}

export async function createLinkedPair() {
  const [buyer, agent] = await Promise.all([createBuyer(), createAgent()]);
  await buyer.api.PUT('/agent-link', { body: { agentCode: agent.agentCode } });
  return { buyer, agent };
}
