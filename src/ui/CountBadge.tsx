import { View } from 'react-native';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** Decorative: the enclosing control's accessible name must state the count. */
export function CountBadge({ count, className = '' }: { count: number; className?: string }) {
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5 ${className}`}
    >
      <Text variant="caption" weight="bold" color="onAccent" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
