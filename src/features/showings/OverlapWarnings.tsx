import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Showing } from '@/features/deals/types';
import { formatDay } from '@/lib';
import { Icon, Text } from '@/ui';

import { formatSlotTime } from './slots';

interface OverlapWarningsProps {
  overlaps: Showing['overlaps'];
  timeZone: string;
}

export function OverlapWarnings({ overlaps, timeZone }: OverlapWarningsProps) {
  const { t } = useLingui();
  return overlaps.map(({ slot, showingId, buyerName, confirmedSlot }) => {
    const day = formatDay(confirmedSlot, timeZone);
    const time = formatSlotTime(confirmedSlot, timeZone);
    return (
      <View key={slot + showingId} className="flex-row gap-1.5 rounded-md bg-warning-tint p-2">
        <Icon name="warning" size={16} color="warning" />
        <View className="flex-1">
          <Text variant="footnote" weight="semibold">{t`Overlaps with ${buyerName}`}</Text>
          <Text variant="footnote">{t`Confirmed for ${day} at ${time}`}</Text>
        </View>
      </View>
    );
  });
}
