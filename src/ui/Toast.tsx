import { useEffect } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fadeDurationsMs, SCREEN_MARGIN, shadows } from '@/theme';

import { Icon } from './Icon';
import { hideToast, useOverlayStore, type ToastOptions } from './overlayStore';
import { BarTextScale, Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Clears the tab dock, and a bar that rides on the keyboard. */
const MIN_BOTTOM_OFFSET = 88;
const BAR_GAP = 12;

const icons = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
} as const;

export function Toast({ toast }: { toast: ToastOptions }) {
  const { message, tone = 'success', action } = toast;
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const barHeight = useOverlayStore((state) =>
    Math.max(0, ...Object.values(state.bottomBarHeights)),
  );
  const minBottom = Math.max(insets.bottom, keyboardHeight) + MIN_BOTTOM_OFFSET;

  useEffect(() => {
    const needsTime = toast.action !== undefined || toast.tone === 'danger';
    const timer = setTimeout(hideToast, needsTime ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View
      entering={FadeInDown.duration(fadeDurationsMs.standard)}
      style={{
        position: 'absolute',
        zIndex: 1,
        left: SCREEN_MARGIN,
        right: SCREEN_MARGIN,
        bottom: Math.max(minBottom, barHeight + BAR_GAP),
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <View
        role="status"
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-lg bg-primary px-4"
        style={shadows.floating}
      >
        <Icon name={icons[tone]} size={19} color="surface" />
        <BarTextScale>
          <Text variant="subhead" weight="medium" color="surface" className="flex-1 py-3">
            {message}
          </Text>
          {action && (
            <Touchable
              className="-mr-2 min-h-11 justify-center px-2"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <Text variant="subhead" weight="bold" color="accentTint">
                {action.label}
              </Text>
            </Touchable>
          )}
        </BarTextScale>
      </View>
    </Animated.View>
  );
}
