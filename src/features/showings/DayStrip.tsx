import { useLingui } from '@lingui/react/macro';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { ScrollView, View } from 'react-native';

import { formatDay } from '@/lib';
import { Text, Touchable } from '@/ui';

interface DayStripProps {
  days: readonly string[];
  selectedDay: string;
  /** Days that get a dot. */
  markedDays: readonly string[];
  onSelect: (day: string) => void;
}

export function DayStrip({ days, selectedDay, markedDays, onSelect }: DayStripProps) {
  const { t } = useLingui();
  return (
    <View role="tablist" className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {days.map((day) => {
          const date = parseISO(day);
          const isSelected = day === selectedDay;
          const isMarked = markedDays.includes(day);
          const captionColor = isSelected ? 'onAccent' : 'secondary';
          return (
            <Touchable
              key={day}
              accessibilityRole="tab"
              accessibilityLabel={formatDay(day)}
              accessibilityHint={isMarked ? t`You chose a time on this day` : undefined}
              aria-selected={isSelected}
              onPress={() => onSelect(day)}
              className={`min-w-[60px] items-center rounded-lg px-2 py-2.5 ${isSelected ? 'bg-accent' : 'bg-surface'}`}
            >
              <Text variant="caption" weight="medium" color={captionColor}>
                {format(date, 'EEE')}
              </Text>
              <Text variant="title2" weight="bold" color={isSelected ? 'onAccent' : 'primary'}>
                {format(date, 'd')}
              </Text>
              <Text variant="caption" color={captionColor}>
                {format(date, 'MMM')}
              </Text>
              {isMarked && (
                <View
                  className={`absolute right-1.5 top-1.5 h-1.5 w-1.5 rounded-full ${isSelected ? 'bg-on-accent' : 'bg-accent'}`}
                />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
