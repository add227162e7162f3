/**
 * The root and every ModalWindow mount these hosts, and only the innermost of each kind draws:
 * a modal covers the views below it, and iOS presents only from the top one.
 */
import { useEffect, useId } from 'react';

import { ConfirmationDialog } from './ConfirmationDialog';
import { useOverlayStore } from './overlayStore';
import { Toast } from './Toast';

function useIsInnermostHost(listName: 'toastHostIds' | 'dialogHostIds'): boolean {
  const hostId = useId();

  useEffect(() => {
    useOverlayStore.setState((state) => ({ [listName]: [...state[listName], hostId] }));
    return () => {
      useOverlayStore.setState((state) => ({
        [listName]: state[listName].filter((id) => id !== hostId),
      }));
    };
  }, [listName, hostId]);

  return useOverlayStore((state) => state[listName].at(-1) === hostId);
}

export function ToastHost() {
  const isInnermost = useIsInnermostHost('toastHostIds');
  const toast = useOverlayStore((state) => state.toast);
  return isInnermost && toast ? <Toast toast={toast} /> : null;
}

export function DialogHost() {
  const isInnermost = useIsInnermostHost('dialogHostIds');
  const confirmation = useOverlayStore((state) => state.confirmation);
  return isInnermost && confirmation ? <ConfirmationDialog {...confirmation} /> : null;
}
