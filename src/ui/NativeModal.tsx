import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope, useTheme } from '@/theme';

import { BodyTextScale } from './Text';

/** iOS dismisses a modal after it unmounts, and refuses to present another until it has. */
export const MODAL_DISMISSAL_MS = 80;

export interface NativeModalProps extends PropsWithChildren {
  /** Called on Android back. */
  onClose: () => void;
  animationType?: 'none' | 'fade';
}

/** A transparent edge-to-edge window. On Android it needs a gesture root of its own. */
export function NativeModal({ onClose, animationType = 'none', children }: NativeModalProps) {
  const { scheme } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeScope scheme={scheme}>
          <BodyTextScale>{children}</BodyTextScale>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
