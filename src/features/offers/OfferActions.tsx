import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useRef, useState } from 'react';

import { SubmissionBar } from '@/features/deals/SubmissionBar';
import type { Offer } from '@/features/deals/types';
import { Button, confirmAction, IconButton, Sheet } from '@/ui';

import { useOfferTransitionMutation } from './queries';

const actionLabels = {
  draft: msg`Save draft`,
  submitted: msg`Submit to agent`,
  reviewing: msg`Start review`,
  sent: msg`Mark sent to seller`,
  accepted: msg`Mark accepted`,
  rejected: msg`Mark rejected`,
  withdrawn: msg`Withdraw offer`,
};

/** The states that cannot be left again, with the question to ask first. */
const confirmations: Partial<
  Record<Offer['state'], Record<'title' | 'message', MessageDescriptor>>
> = {
  accepted: {
    title: msg`Did the seller accept?`,
    message: msg`Your client will be told. This can’t be undone.`,
  },
  rejected: {
    title: msg`Mark this offer rejected?`,
    message: msg`Your client will be told. This can’t be undone.`,
  },
  withdrawn: {
    title: msg`Withdraw this offer?`,
    message: msg`Your agent will be told right away. If you’ve signed anything, ask them what that means first.`,
  },
};

/** The usual next state is the main button. One other is a button too; several are in a sheet. */
export function OfferActions({ offer }: { offer: Offer }) {
  const { t } = useLingui();
  const mutation = useOfferTransitionMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chosenState = useRef<Offer['state']>(undefined);
  const [mainState, ...otherStates] = offer.nextStates;
  if (!mainState) return null;

  async function changeState(state: Offer['state']) {
    const confirmation = confirmations[state];
    const isConfirmed =
      !confirmation ||
      (await confirmAction({
        title: t(confirmation.title),
        message: t(confirmation.message),
        confirmLabel: t(actionLabels[state]),
        destructive: state !== 'accepted',
      }));
    if (isConfirmed) mutation.mutate({ offer, state });
  }

  function closeSheet(state?: Offer['state']) {
    chosenState.current = state;
    setIsSheetOpen(false);
  }

  return (
    <SubmissionBar>
      {otherStates.length === 1 &&
        otherStates.map((state) => (
          <Button
            key={state}
            label={t(actionLabels[state])}
            variant="secondary"
            disabled={mutation.isPending}
            className="flex-1"
            onPress={() => changeState(state)}
          />
        ))}
      {otherStates.length > 1 && (
        <IconButton
          icon="ellipsis-horizontal"
          variant="surface"
          label={t`Other outcomes`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Button
        label={t(actionLabels[mainState])}
        variant={mainState === 'withdrawn' ? 'dangerText' : 'primary'}
        loading={mutation.isPending}
        className="flex-1"
        onPress={() => changeState(mainState)}
      />
      <Sheet
        visible={isSheetOpen}
        title={t`Update this offer`}
        subtitle={t`Your client sees the change right away.`}
        onClose={() => closeSheet()}
        onClosed={() => chosenState.current && changeState(chosenState.current)}
      >
        {otherStates.map((state) => (
          <Button
            key={state}
            label={t(actionLabels[state])}
            variant="secondary"
            onPress={() => closeSheet(state)}
          />
        ))}
      </Sheet>
    </SubmissionBar>
  );
}
