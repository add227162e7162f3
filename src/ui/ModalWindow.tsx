import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope, useTheme } from '@/theme';

interface ModalWindowProps extends PropsWithChildren {
  /** Called on Android back. */
  onClose: () => void;
  animationType?: 'none' | 'fade';
}

/** A transparent edge-to-edge window. On Android it needs a gesture root of its own. */
export function ModalWindow({ onClose, animationType = 'none', children }: ModalWindowProps) {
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
        <ThemeScope scheme={scheme}>{children}</ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
