import { plural } from '@lingui/core/macro';
import { router } from 'expo-router';

import { DealCard } from '@/features/deals/DealCard';
import type { Showing } from '@/features/deals/types';
import { useCurrentUser } from '@/session';

import { OverlapWarnings } from './OverlapWarnings';
import { formatSlot } from './slots';
import { getShowingNextStep, getStartTime, showingStatuses } from './status';

export function ShowingCard({ showing, showsBuyer }: { showing: Showing; showsBuyer?: boolean }) {
  const isAgent = useCurrentUser().role === 'agent';
  const { id: showingId, property, buyerName } = showing;
  const otherSlotCount = showing.confirmedSlot ? 0 : showing.slots.length - 1;

  return (
    <DealCard
      property={property}
      status={showingStatuses[showing.state]}
      title={formatSlot(new Date(getStartTime(showing)).toISOString(), property.timeZone)}
      buyerName={showsBuyer ? buyerName : undefined}
      detail={
        otherSlotCount > 0
          ? plural(otherSlotCount, { one: 'Or # other time', other: 'Or # other times' })
          : undefined
      }
      nextStep={getShowingNextStep(showing, isAgent)}
      onPress={() => router.push({ pathname: '/showings/[showingId]', params: { showingId } })}
    >
      <OverlapWarnings overlaps={showing.overlaps} timeZone={property.timeZone} />
    </DealCard>
  );
}
