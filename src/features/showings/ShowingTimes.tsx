import { View } from 'react-native';

import type { Showing } from '@/features/deals/types';
import { formatDay } from '@/lib';
import { Icon, Text } from '@/ui';

import { OverlapWarnings } from './OverlapWarnings';
import { formatSlot, formatSlotTime } from './slots';

export function ShowingTimes({ showing }: { showing: Showing }) {
  const { confirmedSlot, overlaps, slots } = showing;
  const { timeZone } = showing.property;

  if (!confirmedSlot) {
    return slots.map((slot) => (
      <View key={slot} className="flex-row items-center gap-2.5">
        <Icon name="calendar-outline" size={20} color="secondary" />
        <Text variant="title3" className="flex-1">
          {formatSlot(slot, timeZone)}
        </Text>
      </View>
    ));
  }
  return (
    <>
      <View accessible>
        <Text variant="title3" color="secondary">
          {formatDay(confirmedSlot, timeZone)}
        </Text>
        <Text variant="display">{formatSlotTime(confirmedSlot, timeZone)}</Text>
      </View>
      <OverlapWarnings overlaps={overlaps} timeZone={timeZone} />
    </>
  );
}
