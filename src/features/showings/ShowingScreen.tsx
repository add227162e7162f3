import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { DealDetail } from '@/features/deals/DealDetail';
import { DealPlaceholder } from '@/features/deals/DealPlaceholder';
import { DealDetailSkeleton } from '@/features/deals/DealSkeletons';
import type { Showing } from '@/features/deals/types';
import { useMarkNotificationsRead } from '@/features/notifications';
import { useCurrentUser } from '@/session';
import { Button } from '@/ui';

import { addShowingToCalendar } from './calendar';
import { useShowingQuery } from './queries';
import { ShowingActions } from './ShowingActions';
import { ShowingTimes } from './ShowingTimes';
import { SlotChoices } from './SlotChoices';
import { hasSlotPassed } from './slots';
import {
  buildShowingSteps,
  getShowingNextStep,
  isShowingUpcoming,
  showingStatuses,
} from './status';

export function ShowingScreen() {
  const { t } = useLingui();
  const query = useShowingQuery(useLocalSearchParams<{ showingId: string }>().showingId);
  if (!query.data)
    return <DealPlaceholder title={t`Showing`} query={query} skeleton={<DealDetailSkeleton />} />;
  return <ShowingDetail showing={query.data} />;
}

function ShowingDetail({ showing }: { showing: Showing }) {
  const { t } = useLingui();
  const isAgent = useCurrentUser().role === 'agent';
  useMarkNotificationsRead('showing', showing.id);
  const openSlots = showing.slots.filter((slot) => !hasSlotPassed(slot));
  const [selectedSlot, setSelectedSlot] = useState(
    openSlots.length === 1 ? openSlots[0] : undefined,
  );

  const counterpartName = isAgent ? showing.buyerName : (showing.agentName ?? t`your agent`);

  const summary = showing.nextStates.includes('confirmed') ? (
    <SlotChoices showing={showing} value={selectedSlot} onChange={setSelectedSlot} />
  ) : (
    <>
      <ShowingTimes showing={showing} />
      {isShowingUpcoming(showing) && (
        <Button
          label={t`Add to calendar`}
          icon="calendar-outline"
          variant="tinted"
          onPress={() => addShowingToCalendar(showing, counterpartName)}
        />
      )}
    </>
  );

  return (
    <DealDetail
      deal={showing}
      title={t`Showing`}
      status={showingStatuses[showing.state]}
      summary={summary}
      nextStep={getShowingNextStep(showing, isAgent)}
      steps={buildShowingSteps(showing)}
      footer={<ShowingActions showing={showing} selectedSlot={selectedSlot} />}
    />
  );
}
