import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { pressScales, springs } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  feedback?: keyof typeof pressScales;
  /** False for a control that has a disabled look of its own. */
  dimsWhenDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const DISABLED_OPACITY = 0.45;
const PRESSED_OPACITY_LOSS = 0.18;

// Reanimated must wrap NativeWind's Pressable, not the reverse: NativeWind flattens animated styles.
function StyledPressable(props: PressableProps & { ref?: Ref<View> }) {
  return <Pressable {...props} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

/** A button that shrinks and dims from touch-down. Under reduced motion it only dims. */
export function Touchable({
  feedback = 'button',
  style,
  disabled,
  dimsWhenDisabled = true,
  onPressIn,
  onPressOut,
  ...props
}: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const scaleLoss = useReducedMotion() ? 0 : 1 - pressScales[feedback];
  const animatedStyle = useAnimatedStyle(() => ({
    opacity:
      disabled && dimsWhenDisabled
        ? DISABLED_OPACITY
        : 1 - pressProgress.get() * PRESSED_OPACITY_LOSS,
    transform: [{ scale: 1 - pressProgress.get() * scaleLoss }],
  }));

  return (
    <AnimatedPressable
      accessibilityRole="button"
      {...props}
      disabled={disabled}
      style={[style, animatedStyle]}
      onPressIn={(event) => {
        pressProgress.set(withSpring(1, springs.quick));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withSpring(0, springs.quick));
        onPressOut?.(event);
      }}
    />
  );
}
