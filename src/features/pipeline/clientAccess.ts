import type { QueryCacheNotifyEvent } from '@tanstack/react-query';

import {
  api,
  hasErrorCode,
  hasErrorStatus,
  invalidateQueryKeys,
  queryClient,
  unwrapResponse,
  updatePagedItems,
} from '@/api';
import { defineAccountValue } from '@/storage';

import { CLIENT_LISTS_KEY, type Client } from './queries';

/** Caches that mix the data of all clients. */
const SHARED_KEYS = [
  ['threads', 'list'],
  ['showings'],
  ['offers'],
  ['notifications'],
  ['me', 'crm'],
];

const knownClientIds = defineAccountValue<string[]>('knownClientIds');

/** Erases everything cached about a former client, and closes their open screen. */
export function eraseClient(buyerId: string): void {
  knownClientIds.set((knownClientIds.get() ?? []).filter((id) => id !== buyerId));
  const clientKey = ['clients', buyerId];
  const clientQuery = queryClient.getQueryCache().find({ queryKey: clientKey });
  if (clientQuery?.state.data !== null) queryClient.setQueryData(clientKey, null);
  queryClient.removeQueries({
    queryKey: clientKey,
    predicate: (query) => query.queryKey.length > clientKey.length,
  });
  updatePagedItems<Client>(CLIENT_LISTS_KEY, (clients) =>
    clients.filter((client) => client.buyerId !== buyerId),
  );
  void invalidateQueryKeys(CLIENT_LISTS_KEY);
  // A thread's id starts with the buyer's.
  void queryClient.resetQueries({
    queryKey: ['threads'],
    predicate: (query) => query.queryHash.includes(buyerId),
  });
  for (const queryKey of SHARED_KEYS) void queryClient.resetQueries({ queryKey });
}

/** Erases the client that a query below `['clients', buyerId]` was refused access to. */
export function eraseRefusedClient(event: QueryCacheNotifyEvent): void {
  if (event.type !== 'updated') return;
  const [root, buyerId] = event.query.queryKey;
  if (root !== 'clients' || typeof buyerId !== 'string' || buyerId === CLIENT_LISTS_KEY[1]) return;

  const { action } = event;
  const isClientGone =
    action.type === 'success' &&
    !action.manual &&
    action.data === null &&
    event.query.queryKey.length === 2;
  // Other 404s below a client concern a letter or a set, and the client stays.
  const isRefused =
    action.type === 'error' &&
    (hasErrorStatus(action.error, 403) || hasErrorCode(action.error, 'client_not_found'));
  if (isClientGone || isRefused) eraseClient(buyerId);
}

/** Erases the clients who left while the app was closed or offline. */
export async function eraseFormerClients(): Promise<void> {
  const previousIds = knownClientIds.get() ?? [];
  let currentIds: string[] = [];
  try {
    currentIds = (await unwrapResponse(api.GET('/client-ids'))).buyerIds;
  } catch (error) {
    // After any other failure, the next connection tries again.
    if (!hasErrorCode(error, 'agent_not_approved')) return;
  }
  previousIds.filter((id) => !currentIds.includes(id)).forEach(eraseClient);
  knownClientIds.set(currentIds);
}
