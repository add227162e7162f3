import { t } from '@lingui/core/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { confirmAction } from './overlayStore';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: t`Discard your changes?`,
    message: t`What you entered here hasn’t been saved.`,
    confirmLabel: t`Discard`,
    cancelLabel: t`Keep editing`,
    destructive: true,
  });
}

/**
 * Asks before the back button, the back swipe or Android back removes a screen with unsaved input.
 * After saving, call `allowLeave` and then navigate.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): { allowLeave: () => void } {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isLeaveAllowed.current && !(await confirmDiscard())) return;
    // By default `dispatch` names this screen as the source, which an outer stack cannot find.
    navigation.dispatch({ ...data.action, source: data.action.source });
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
  return { allowLeave };
}
