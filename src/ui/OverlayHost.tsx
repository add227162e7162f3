import { useEffect, useId } from 'react';

import { ConfirmationDialog } from './ConfirmationDialog';
import { useOverlayStore } from './overlayStore';
import { Toast } from './Toast';

/**
 * Draws the toast and the confirmation dialog. The root and every ModalWindow mount one, and only
 * the innermost draws: a modal covers the views below it, and iOS presents only from the top one.
 */
export function OverlayHost() {
  const hostId = useId();
  const { toast, confirmation, hostIds } = useOverlayStore();

  useEffect(() => {
    useOverlayStore.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () => {
      useOverlayStore.setState((state) => ({
        hostIds: state.hostIds.filter((id) => id !== hostId),
      }));
    };
  }, [hostId]);

  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      {toast && <Toast toast={toast} />}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </>
  );
}
