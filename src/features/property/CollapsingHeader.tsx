import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { shadows, useTheme } from '@/theme';
import { IconButton, navigateBack, OfflineBanner, Text } from '@/ui';

const BAR_HEIGHT = 52;
const FADE_DISTANCE = 64;
const MAX_FONT_SCALE = 1.2;

interface CollapsingHeaderProps {
  title: string;
  subtitle: string;
  /** Where the content starts, before scrolling. The bar is solid once that reaches it. */
  contentTop: number;
  scrollOffset: SharedValue<number>;
  share?: { label: string; onPress: () => void };
}

/** Buttons over the photo that turn into a titled bar as the photo scrolls away. */
export function CollapsingHeader({
  title,
  subtitle,
  contentTop,
  scrollOffset,
  share,
}: CollapsingHeaderProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const solidOffset = contentTop - insets.top - BAR_HEIGHT;

  const progress = useDerivedValue(() =>
    interpolate(scrollOffset.get(), [solidOffset - FADE_DISTANCE, solidOffset], [0, 1], 'clamp'),
  );
  useAnimatedReaction(
    () => progress.get() > 0.5,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsCollapsed, current);
    },
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const buttonVariant = isCollapsed ? 'plain' : 'overlay';

  return (
    <View
      className="absolute inset-x-0 top-0 z-10"
      style={{ paddingTop: insets.top, pointerEvents: isCollapsed ? 'auto' : 'box-none' }}
    >
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <Animated.View
        pointerEvents="none"
        style={[
          StyleSheet.absoluteFill,
          shadows.card,
          { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
          fadeStyle,
        ]}
      />
      <OfflineBanner />
      <View
        className="flex-row items-center gap-1 px-2"
        style={{ height: BAR_HEIGHT, pointerEvents: 'box-none' }}
      >
        <IconButton
          icon="chevron-back"
          variant={buttonVariant}
          label={t`Back`}
          onPress={() => navigateBack()}
        />
        <Animated.View aria-hidden pointerEvents="none" style={[{ flex: 1 }, fadeStyle]}>
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
          <Text
            variant="caption"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        </Animated.View>
        {share && <IconButton icon="paper-plane-outline" variant={buttonVariant} {...share} />}
      </View>
    </View>
  );
}
