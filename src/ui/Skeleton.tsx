import { useLingui } from '@lingui/react/macro';
import { useEffect, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';

const PULSE_DURATION_MS = 900;

/** One gray block. Size and round it with classes: `<Skeleton className="h-4 w-1/2" />`. */
export function Skeleton({ className = '', ...props }: ViewProps) {
  const rounding = className.includes('rounded') ? '' : 'rounded-sm';
  return <View className={`bg-track ${rounding} ${className}`} {...props} />;
}

/** Pulses the skeletons inside it and announces them as one loading indicator. */
export function SkeletonPulse({ children }: PropsWithChildren) {
  const { t } = useLingui();
  const isReducedMotion = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isReducedMotion) return;
    opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isReducedMotion, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t`Loading`} style={animatedStyle}>
      {children}
    </Animated.View>
  );
}

/** The loading shape of a list of cards that each have a picture and two lines. */
export function SkeletonRows({ count = 4 }: { count?: number }) {
  return (
    <View className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-12 w-12 rounded-md" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}
