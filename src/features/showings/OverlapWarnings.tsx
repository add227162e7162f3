import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Showing } from '@/features/deals/types';
import { Icon, Text } from '@/ui';

import { formatSlot } from './slots';

interface OverlapWarningsProps {
  overlaps: Showing['overlaps'];
  timeZone: string;
}

export function OverlapWarnings({ overlaps, timeZone }: OverlapWarningsProps) {
  const { t } = useLingui();
  return overlaps.map(({ slot, showingId, buyerName, confirmedSlot }) => {
    const time = formatSlot(confirmedSlot, timeZone);
    return (
      <View key={slot + showingId} className="flex-row gap-1.5 rounded-md bg-warning-tint p-2">
        <Icon name="warning" size={16} color="warning" />
        <Text variant="footnote" className="flex-1">
          {t`Overlaps with ${buyerName} on ${time}`}
        </Text>
      </View>
    );
  });
}
