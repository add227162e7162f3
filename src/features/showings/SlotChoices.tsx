import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Showing } from '@/features/deals/types';
import { Icon, Text, Touchable } from '@/ui';

import { OverlapWarnings } from './OverlapWarnings';
import { formatSlot, hasSlotPassed } from './slots';

interface SlotChoicesProps {
  showing: Showing;
  value: string | undefined;
  onChange: (slot: string) => void;
}

/** The requested slots, of which the agent chooses one. */
export function SlotChoices({ showing, value, onChange }: SlotChoicesProps) {
  const { t } = useLingui();
  const { timeZone } = showing.property;

  return (
    <View role="radiogroup" className="gap-2">
      {showing.slots.map((slot) => {
        const isSelected = slot === value;
        const time = formatSlot(slot, timeZone);
        return (
          <Touchable
            key={slot}
            accessibilityRole="radio"
            aria-checked={isSelected}
            disabled={hasSlotPassed(slot)}
            feedback="row"
            onPress={() => onChange(slot)}
            className={`gap-2 rounded-lg border p-3.5 ${isSelected ? 'border-accent bg-accent-tint' : 'border-border-strong'}`}
          >
            <View className="flex-row items-center gap-2.5">
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'accentText' : 'muted'}
              />
              <Text variant="bodyStrong" className="flex-1">
                {hasSlotPassed(slot) ? t`${time} (passed)` : time}
              </Text>
            </View>
            <OverlapWarnings
              overlaps={showing.overlaps.filter((overlap) => overlap.slot === slot)}
              timeZone={timeZone}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
