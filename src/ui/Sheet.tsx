import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { fadeDurationsMs, SCREEN_MARGIN, springs } from '@/theme';

import { IconButton } from './IconButton';
import { ModalWindow } from './ModalWindow';
import { MODAL_DISMISSAL_MS } from './NativeModal';
import { BarTextScale, Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface SheetProps extends PropsWithChildren {
  visible: boolean;
  /** Called by the close button, the backdrop, a downward drag and Android back. */
  onClose: () => void;
  /** Called once the sheet has left the screen. Open the next sheet or a system picker here. */
  onClosed?: () => void;
  title: string;
  subtitle?: string;
  /** Stays visible below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
}

const CLOSE_DISTANCE = 120;
/** How far ahead a release's velocity is projected. */
const PROJECTION_SECONDS = 0.15;

export function Sheet({ visible, onClosed, ...props }: SheetProps) {
  const [phase, setPhase] = useState<'presented' | 'dismissing' | 'closed'>('closed');
  if (visible && phase !== 'presented') setPhase('presented');
  const finishClosing = useEffectEvent(() => {
    setPhase('closed');
    onClosed?.();
  });

  useEffect(() => {
    if (visible || phase === 'closed') return;
    const timer =
      phase === 'presented'
        ? setTimeout(() => setPhase('dismissing'), fadeDurationsMs.standard)
        : setTimeout(() => finishClosing(), MODAL_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [visible, phase]);

  if (phase !== 'presented') return null;
  return (
    <ModalWindow isClosing={!visible} onClose={props.onClose}>
      <SheetPanel visible={visible} {...props} />
    </ModalWindow>
  );
}

function SheetPanel({ visible, onClose, title, subtitle, footer, children }: SheetProps) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openProgress.set(
      visible
        ? withSpring(1, springs.quick)
        : withTiming(0, { duration: fadeDurationsMs.standard }),
    );
  }, [visible, openProgress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      dragOffset.set(withSpring(0, springs.standard));
      if (translationY + velocityY * PROJECTION_SECONDS > CLOSE_DISTANCE) scheduleOnRN(onClose);
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragOffset.get() }],
  }));

  // A large subtitle scrolls with the content, or it would leave no room above the keyboard.
  const isLargeText = useIsLargeText();
  const subtitleText = subtitle ? (
    <Text variant="subhead" color="secondary" className="mt-0.5">
      {subtitle}
    </Text>
  ) : null;

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable aria-hidden onPress={onClose} className="flex-1 bg-black/50" />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so the panel's inset padding may go under it.
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + 2 * SCREEN_MARGIN }]}
      >
        <Animated.View style={[styles.panel, panelStyle]}>
          <View
            onAccessibilityEscape={onClose}
            className="-mx-px shrink rounded-t-2xl border border-b-0 border-border bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pb-1 pl-4 pr-2">
                <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-border-strong" />
                <View className="flex-row items-start gap-2 pt-1">
                  <View className="flex-1 pt-2.5">
                    <BarTextScale>
                      <Text variant="title3" accessibilityRole="header">
                        {title}
                      </Text>
                      {!isLargeText && subtitleText}
                    </BarTextScale>
                  </View>
                  <IconButton icon="close" label={t`Close`} color="secondary" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              className="grow-0"
              contentContainerClassName="gap-3 px-4 pb-4 pt-2"
            >
              {isLargeText && subtitleText}
              {children}
            </ScrollView>
            {footer && (
              <View className="gap-2 border-t border-border px-4 py-3">
                <BarTextScale>{footer}</BarTextScale>
              </View>
            )}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1 },
});
