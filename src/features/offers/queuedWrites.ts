import { t } from '@lingui/core/macro';

import { api, queryClient, unwrapResponse, type PagedData } from '@/api';
import { dealErrorMessages } from '@/features/deals/errorMessages';
import type { Offer } from '@/features/deals/types';
import { formatStreet } from '@/features/property-card/propertyText';
import { defineWrite } from '@/offline';

export const OFFER_LIST_KEY = ['offers', {}];

export interface DraftPayload {
  /** The draft as it shows until the server has it. */
  draft: Offer;
  setId?: string;
}

function showDraft(draft: Offer): void {
  queryClient.setQueryData(['offers', draft.id], draft);
  const list = queryClient.getQueryData<PagedData<Offer>>(OFFER_LIST_KEY);
  const pages = (list?.pages ?? [{ items: [], nextCursor: null }]).map((page, index) => {
    const otherOffers = page.items.filter((offer) => offer.id !== draft.id);
    return { ...page, items: index === 0 ? [draft, ...otherOffers] : otherOffers };
  });
  // A list that was never fetched must stay stale, because it holds only this draft.
  queryClient.setQueryData(
    OFFER_LIST_KEY,
    { pages, pageParams: list?.pageParams ?? [undefined] },
    { updatedAt: queryClient.getQueryState(OFFER_LIST_KEY)?.dataUpdatedAt ?? 0 },
  );
}

export const saveOfferDraft = defineWrite({
  kind: 'offers.saveDraft',
  send: ({ draft, setId }: DraftPayload, headers) => {
    const { id, propertyId, price, earnest, financing, closingDate, contingencies, note } = draft;
    const terms = { price, earnest, financing, closingDate, contingencies, note };
    return unwrapResponse(
      api.POST('/offers', { body: { id, propertyId, setId, ...terms }, headers }),
    );
  },
  applyToCache: ({ draft }) => showDraft(draft),
  onSent: showDraft,
  getStaleKeys: () => [['offers']],
  describe: ({ draft }) => {
    const street = formatStreet(draft.property);
    return t`Saving your offer for ${street}`;
  },
  errorMessages: dealErrorMessages,
});
