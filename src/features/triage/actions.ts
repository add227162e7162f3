import { i18n } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import * as Haptics from 'expo-haptics';

import type { Schemas } from '@/api';
import { showToast } from '@/ui';

import type { TriageState } from './labels';
import { findCachedTriage, listCachedItems } from './queries';
import { reorderWrite, triageWrite } from './queuedWrites';

const RESULT_MESSAGES = {
  viewFirst: msg`Added to View first`,
  saved: msg`Saved for later`,
  dismissed: msg`Dismissed`,
};

const REMOVAL_MESSAGES = {
  viewFirst: msg`Removed from View first`,
  saved: msg`Removed from Saved`,
  dismissed: msg`No longer dismissed`,
};

interface TriageContext {
  previousState: TriageState | null;
  setId?: string;
}

/** Moves a home at once, online or not, and offers to undo it. Null takes it off the board. */
export function setTriageState(
  property: Schemas['PropertySummary'],
  state: TriageState | null,
  { previousState, setId }: TriageContext,
): void {
  const previousRank = findCachedTriage(property.id)?.rank;
  const at = new Date().toISOString();
  triageWrite.enqueue({ property, state, setId, at });
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);

  const message = state ? RESULT_MESSAGES[state] : REMOVAL_MESSAGES[previousState ?? 'saved'];
  const undoChange = () =>
    triageWrite.enqueue({ property, state: previousState, setId, rank: previousRank, at });
  showToast({ message: i18n._(message), action: { label: t`Undo`, onPress: undoChange } });
}

export function moveViewFirstItem(propertyId: string, toIndex: number): void {
  const propertyIds = listCachedItems('viewFirst')
    .map((item) => item.property.id)
    .filter((id) => id !== propertyId);
  propertyIds.splice(toIndex, 0, propertyId);
  reorderWrite.enqueue({ propertyIds });
}
