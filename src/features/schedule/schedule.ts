import { t } from '@lingui/core/macro';
import { addDays } from 'date-fns/addDays';

import type { Offer, Showing } from '@/features/deals/types';
import { getStartTime } from '@/features/showings/status';
import { formatDay, formatIsoDate } from '@/lib';

export function getScheduleHeading(showing: Showing, now = new Date()): string {
  if (!showing.confirmedSlot) return t`Requests`;
  const { timeZone } = showing.property;
  const day = formatIsoDate(showing.confirmedSlot, timeZone);
  const today = formatIsoDate(now, timeZone);
  if (day < today) return t`Earlier`;
  if (day === today) return t`Today`;
  return day === formatIsoDate(addDays(now, 1), timeZone) ? t`Tomorrow` : formatDay(day);
}

/** Requests come before confirmed showings, and each group is ordered by time. */
export function sortOpenShowings(showings: readonly Showing[]): Showing[] {
  return [...showings].sort(
    (first, second) =>
      Number(first.state === 'confirmed') - Number(second.state === 'confirmed') ||
      getStartTime(first) - getStartTime(second),
  );
}

/** What waits for the agent comes first. */
const OFFER_STATE_ORDER: Offer['state'][] = ['submitted', 'reviewing', 'sent', 'draft'];

export function getOfferHeading({ state }: Offer): string {
  if (state === 'draft') return t`Clients’ drafts`;
  return state === 'sent' ? t`With the seller` : t`Waiting for you`;
}

export function sortOpenOffers(offers: readonly Offer[]): Offer[] {
  return OFFER_STATE_ORDER.flatMap((state) => offers.filter((offer) => offer.state === state));
}
