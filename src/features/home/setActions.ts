import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import type { PreferenceSet, SetValues } from '@/features/preferences/queries';
import { errorMessages } from '@/features/preferences/queuedWrites';
import { updateSet } from '@/features/preferences/saveSet';
import { showErrorToast, showToast } from '@/ui';

export function openSetEditor(setId: string): void {
  router.push({ pathname: '/sets/[setId]', params: { setId } });
}

function showRefusal(error: unknown): void {
  showErrorToast(error, errorMessages);
}

/** Edits the set in one tap, and offers to undo it. */
export function applySetChange(set: PreferenceSet, values: Partial<SetValues>): void {
  const undo = { label: t`Undo`, onPress: () => void updateSet(set, {}).catch(showRefusal) };
  updateSet(set, values).then(
    () => showToast({ message: t`Set updated`, action: undo }),
    showRefusal,
  );
}
