import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { applyErrorToForm, hasErrorCode, useApiMutation } from '@/api';
import { dealErrorMessages } from '@/features/deals/errorMessages';
import { promptForPrerequisite } from '@/features/deals/prerequisites';
import type { Offer, Property } from '@/features/deals/types';
import { useCurrentUser, type User } from '@/session';
import { confirmAction, showToast, useDiscardGuard } from '@/ui';

import { createOfferSchema, getInitialValues, type OfferTerms } from './offerForm';
import { useOfferTransitionMutation, useSubmitOfferMutation } from './queries';
import { saveOfferDraft } from './queuedWrites';

export interface OfferEditorProps {
  property: Property;
  setId?: string;
  draft?: Offer;
}

function createEmptyDraft(property: Property, buyer: User): Omit<Offer, keyof OfferTerms> {
  const at = new Date().toISOString();
  return {
    id: randomUUID(),
    buyerId: buyer.id,
    buyerName: buyer.displayName,
    agentId: null,
    agentName: null,
    propertyId: property.id,
    property,
    state: 'draft',
    nextStates: [],
    timeline: [{ state: 'draft', role: 'buyer', at }],
    updatedAt: at,
  };
}

export function useOfferEditor({ property, setId, draft }: OfferEditorProps) {
  const buyer = useCurrentUser();
  const [baseDraft] = useState(() => draft ?? createEmptyDraft(property, buyer));
  const form = useForm({
    resolver: zodResolver(createOfferSchema()),
    defaultValues: getInitialValues(property, draft),
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const saveMutation = useApiMutation({ send: saveOfferDraft.submit });
  const submitMutation = useSubmitOfferMutation();
  const discardMutation = useOfferTransitionMutation();

  function buildPayload(terms: OfferTerms) {
    return { draft: { ...baseDraft, ...terms }, setId: setId || undefined };
  }

  function finishEditing(message: string) {
    allowLeave();
    showToast({ message });
    router.dismissTo('/activity?tab=offers');
  }

  const saveDraft = form.handleSubmit(async (terms) => {
    try {
      const { status } = await saveMutation.mutateAsync(buildPayload(terms));
      finishEditing(
        status === 'sent' ? t`Draft saved` : t`Draft saved. It syncs when you’re online.`,
      );
    } catch (error) {
      applyErrorToForm(error, form, dealErrorMessages);
    }
  });

  const submitOffer = form.handleSubmit(async (terms) => {
    try {
      await submitMutation.mutateAsync(buildPayload(terms));
      finishEditing(t`Offer submitted to your agent`);
    } catch (error) {
      if (hasErrorCode(error, 'state_conflict')) {
        // An earlier submission went through, but its response was lost.
        finishEditing(t`This offer is no longer a draft`);
      } else if (promptForPrerequisite(error)) {
        // The draft was saved before the refusal, so leaving now loses nothing.
        form.reset(terms);
      } else {
        applyErrorToForm(error, form, dealErrorMessages);
      }
    }
  });

  async function discardDraft(offer: Offer) {
    const isConfirmed = await confirmAction({
      title: t`Discard this draft?`,
      message: t`It stays in Activity as withdrawn, and can’t be edited again.`,
      confirmLabel: t`Discard`,
      destructive: true,
    });
    if (!isConfirmed) return;
    await discardMutation.mutateAsync({ offer, state: 'withdrawn' }).then(
      () => finishEditing(t`Draft discarded`),
      // The mutation shows the failure.
      () => {},
    );
  }

  return {
    form,
    offerId: baseDraft.id,
    saveDraft,
    submitOffer,
    discardDraft,
    isSaving: saveMutation.isPending,
    isSubmitting: submitMutation.isPending,
  };
}
