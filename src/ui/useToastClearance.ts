import { useEffect, useId } from 'react';

import { useOverlayStore } from './overlayStore';

/** While mounted, keeps toasts above the bottom `height` points of the screen. */
export function useToastClearance(height: number): void {
  const id = useId();
  useEffect(() => {
    useOverlayStore.setState(({ bottomBarHeights }) => ({
      bottomBarHeights: { ...bottomBarHeights, [id]: height },
    }));
    return () =>
      useOverlayStore.setState(({ bottomBarHeights: { [id]: _removed, ...others } }) => ({
        bottomBarHeights: others,
      }));
  }, [id, height]);
}
