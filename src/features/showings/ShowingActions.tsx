import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { SubmissionBar } from '@/features/deals/SubmissionBar';
import type { Showing } from '@/features/deals/types';
import { isOnMarket } from '@/features/property/status';
import { useCurrentUser } from '@/session';
import { ActionBar, Button, confirmAction } from '@/ui';

import { useShowingTransitionMutation } from './queries';
import { isShowingUpcoming } from './status';

interface ShowingActionsProps {
  showing: Showing;
  selectedSlot: string | undefined;
}

export function ShowingActions({ showing, selectedSlot }: ShowingActionsProps) {
  const { t } = useLingui();
  const isBuyer = useCurrentUser().role === 'buyer';
  const mutation = useShowingTransitionMutation(showing);
  const { nextStates, propertyId, buyerName } = showing;
  const isUpcoming = isShowingUpcoming(showing);
  const pendingState = mutation.isPending ? mutation.variables.state : undefined;

  async function declineRequest() {
    const isConfirmed = await confirmAction({
      title: t`Decline this request?`,
      message: t`${buyerName} will be told, and can suggest other times.`,
      confirmLabel: t`Decline request`,
      destructive: true,
    });
    if (isConfirmed) mutation.mutate({ state: 'declined' });
  }

  async function cancelShowing() {
    const isConfirmed = await confirmAction({
      title: t`Cancel this showing?`,
      message: t`Your agent will be told right away.`,
      confirmLabel: t`Yes, cancel it`,
      cancelLabel: t`Keep it`,
      destructive: true,
    });
    if (isConfirmed) mutation.mutate({ state: 'cancelled' });
  }

  async function completeShowing() {
    const isConfirmed =
      !isUpcoming ||
      (await confirmAction({
        title: t`Mark it done early?`,
        message: t`This showing hasn’t started yet. It will leave your schedule.`,
        confirmLabel: t`Yes, it’s done`,
      }));
    if (isConfirmed) mutation.mutate({ state: 'done' });
  }

  if (nextStates.length === 0) {
    const pathname = showing.state === 'done' ? '/offers/new' : '/showings/new';
    return isBuyer && isOnMarket(showing.property) ? (
      <ActionBar>
        <Button
          label={showing.state === 'done' ? t`Start an offer` : t`Suggest other times`}
          className="flex-1"
          onPress={() => router.push({ pathname, params: { propertyId } })}
        />
      </ActionBar>
    ) : null;
  }

  return (
    <SubmissionBar
      caption={
        isUpcoming && !isBuyer
          ? t`Need another time? Ask your client to cancel and rebook.`
          : undefined
      }
    >
      {nextStates.includes('declined') && (
        <Button
          label={t`Decline`}
          variant="secondary"
          loading={pendingState === 'declined'}
          onPress={declineRequest}
        />
      )}
      {nextStates.includes('confirmed') && (
        <Button
          label={selectedSlot ? t`Confirm time` : t`Choose a time`}
          disabled={!selectedSlot}
          loading={pendingState === 'confirmed'}
          className="flex-1"
          onPress={() => mutation.mutate({ state: 'confirmed', confirmedSlot: selectedSlot })}
        />
      )}
      {nextStates.includes('done') && (
        <Button
          label={t`Mark as done`}
          icon="checkmark"
          variant={isUpcoming ? 'secondary' : 'primary'}
          loading={pendingState === 'done'}
          className="flex-1"
          onPress={completeShowing}
        />
      )}
      {nextStates.includes('cancelled') && (
        <Button
          label={t`Cancel showing`}
          variant="dangerText"
          loading={pendingState === 'cancelled'}
          className="flex-1"
          onPress={cancelShowing}
        />
      )}
    </SubmissionBar>
  );
}
