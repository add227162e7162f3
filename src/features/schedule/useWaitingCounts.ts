import { useOpenOffersQuery } from '@/features/offers/queries';
import { getOfferNextStep } from '@/features/offers/status';
import { useOpenShowingsQuery } from '@/features/showings/queries';
import { getShowingNextStep } from '@/features/showings/status';

/** How many showings and offers, of all clients, wait for the signed-in agent to act. */
export function useWaitingCounts({ enabled = true } = {}) {
  const showings = useOpenShowingsQuery({ enabled }).items;
  const offers = useOpenOffersQuery({ enabled }).items;
  const showingCount = showings.filter(
    (item) => getShowingNextStep(item, true)?.isViewersTurn,
  ).length;
  const offerCount = offers.filter((item) => getOfferNextStep(item, true)?.isViewersTurn).length;
  return { showingCount, offerCount, totalCount: showingCount + offerCount };
}
