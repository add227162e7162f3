import {
  api,
  ApiError,
  isOffline,
  unwrapResponse,
  useApiMutation,
  usePagedQuery,
  type IdempotencyHeaders,
} from '@/api';
import { reportFailedTransition, storeDeal, useDealQuery } from '@/features/deals/cache';
import type { Offer } from '@/features/deals/types';
import { useOpenDealsQuery } from '@/features/deals/useOpenDealsQuery';

import { OFFER_LIST_KEY, saveOfferDraft, type DraftPayload } from './queuedWrites';

/** The buyer's own offers, or with `buyerId` those of an agent's client. */
export function useOffersQuery(buyerId?: string) {
  return usePagedQuery({
    queryKey: buyerId ? ['clients', buyerId, 'offers'] : OFFER_LIST_KEY,
    fetchPage: (cursor) =>
      unwrapResponse(
        buyerId
          ? api.GET('/clients/{buyerId}/offers', {
              params: { path: { buyerId }, query: { cursor } },
            })
          : api.GET('/offers', { params: { query: { cursor } } }),
      ),
  });
}

export function useOpenOffersQuery({ enabled = true } = {}) {
  return useOpenDealsQuery({
    collection: 'offers',
    fetchPage: (query) => unwrapResponse(api.GET('/offers', { params: { query } })),
    enabled,
  });
}

export function useOfferQuery(offerId: string) {
  return useDealQuery('offers', offerId, () =>
    unwrapResponse(api.GET('/offers/{offerId}', { params: { path: { offerId } } })),
  );
}

function sendTransition(offer: Offer, state: Offer['state'], headers: IdempotencyHeaders) {
  return unwrapResponse(
    api.POST('/offers/{offerId}/transitions', {
      params: { path: { offerId: offer.id } },
      body: { state, expectedState: offer.state },
      headers,
    }),
  );
}

export function useOfferTransitionMutation() {
  return useApiMutation({
    send: ({ offer, state }: { offer: Offer; state: Offer['state'] }, headers) =>
      sendTransition(offer, state, headers),
    onSuccess: (offer) => storeDeal('offers', offer),
    onError: (error) => reportFailedTransition('offers', error),
  });
}

/** Saves the draft behind any queued saves of it, then submits it. */
export function useSubmitOfferMutation() {
  return useApiMutation({
    send: async (payload: DraftPayload, headers) => {
      const outcome = isOffline() ? undefined : await saveOfferDraft.submit(payload);
      if (outcome?.status !== 'sent') throw new ApiError({ code: 'offline' });
      return sendTransition(outcome.result, 'submitted', headers);
    },
    onSuccess: (offer) => storeDeal('offers', offer),
  });
}
