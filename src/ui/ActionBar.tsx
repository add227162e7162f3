import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows } from '@/theme';

import { BarTextScale, Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useToastClearance } from './useToastClearance';

interface ActionBarProps extends PropsWithChildren {
  /** One line that states the action's consequence. */
  caption?: string;
  /** Replaces the caption. */
  error?: string | null;
}

/** The last child of a screen: a row of buttons above the home indicator. */
export function ActionBar({ caption, error, children }: ActionBarProps) {
  const insets = useSafeAreaInsets();
  const message = error ?? caption;
  const [height, setHeight] = useState(0);
  useAnnouncement(error);
  useToastClearance(height);
  return (
    <View
      className="gap-2 border-t border-border bg-surface px-4 pt-3"
      style={[shadows.bar, { paddingBottom: insets.bottom + 12 }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <BarTextScale>
        {message ? (
          <Text variant="footnote" color={error ? 'danger' : 'muted'} className="text-center">
            {message}
          </Text>
        ) : null}
        <View className="flex-row items-center gap-2">{children}</View>
      </BarTextScale>
    </View>
  );
}
