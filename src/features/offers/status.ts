import { msg, t } from '@lingui/core/macro';

import { buildTimelineSteps } from '@/features/deals/timeline';
import type { NextStep, Offer, StatusStyle } from '@/features/deals/types';

export const offerStatuses: Record<Offer['state'], StatusStyle> = {
  draft: { label: msg`Draft`, tone: 'neutral' },
  submitted: { label: msg`Submitted`, tone: 'accent' },
  reviewing: { label: msg`In review`, tone: 'accent' },
  sent: { label: msg`Sent to seller`, tone: 'accent' },
  accepted: { label: msg`Accepted`, tone: 'success' },
  rejected: { label: msg`Rejected`, tone: 'danger' },
  withdrawn: { label: msg`Withdrawn`, tone: 'neutral' },
};

export function isOfferOpen({ state }: Offer): boolean {
  return state !== 'accepted' && state !== 'rejected' && state !== 'withdrawn';
}

export function getOfferNextStep(offer: Offer, isAgent: boolean): NextStep | null {
  const { buyerName } = offer;
  const agentName = offer.agentName ?? t`your agent`;
  switch (offer.state) {
    case 'draft':
      return {
        text: isAgent ? t`${buyerName} hasn’t submitted it yet` : t`Your turn: finish and submit`,
        isViewersTurn: !isAgent,
      };
    case 'submitted':
      return {
        text: isAgent ? t`Your turn: review it` : t`Waiting for ${agentName} to review`,
        isViewersTurn: isAgent,
      };
    case 'reviewing':
      return {
        text: isAgent
          ? t`Your turn: send it to the seller`
          : t`Waiting for ${agentName} to send it to the seller`,
        isViewersTurn: isAgent,
      };
    case 'sent':
      return { text: t`Waiting for the seller’s answer`, isViewersTurn: false };
    default:
      return null;
  }
}

export function buildOfferSteps(offer: Offer) {
  return buildTimelineSteps(offer, {
    path: ['draft', 'submitted', 'reviewing', 'sent', 'accepted'],
    reachedTitles: {
      draft: t`Offer started`,
      submitted: t`Submitted to the agent`,
      reviewing: t`Review started`,
      sent: t`Sent to the seller`,
      accepted: t`Offer accepted`,
      rejected: t`Offer rejected`,
      withdrawn: t`Offer withdrawn`,
    },
    upcomingTitles: {
      submitted: t`Buyer submits it`,
      reviewing: t`Agent reviews it`,
      sent: t`Agent sends it to the seller`,
      accepted: t`Seller answers`,
    },
  });
}
