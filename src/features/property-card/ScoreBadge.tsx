import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Icon, Text } from '@/ui';

interface ScoreBadgeProps {
  score: number;
  /** Shows the number without the word "match". */
  compact?: boolean;
  className?: string;
}

/** In the brand's fixed colors, so that it reads on any photo in both schemes. */
export function ScoreBadge({ score, compact = false, className = '' }: ScoreBadgeProps) {
  const { t } = useLingui();
  const padding = compact ? 'px-2 py-1' : 'px-3 py-1.5';
  return (
    <View className={`flex-row items-center gap-1 rounded-full bg-night ${padding} ${className}`}>
      <Icon name="sparkles" size={compact ? 11 : 13} color="amber" />
      <Text
        variant={compact ? 'caption' : 'footnote'}
        weight="bold"
        color="white"
        maxFontSizeMultiplier={1.5}
      >
        {compact ? t`${score}%` : t`${score}% match`}
      </Text>
    </View>
  );
}
