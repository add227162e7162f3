import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatIsoDate, formatTime, formatZoneName } from '@/lib';
import {
  Chip,
  GroupedList,
  GroupedRow,
  IconButton,
  Section,
  SegmentedControl,
  showToast,
  toggleItem,
} from '@/ui';

import { DayStrip } from './DayStrip';
import {
  formatSlot,
  getZoneLabel,
  listBookableDays,
  listSlots,
  MAX_SLOT_COUNT,
  type DayPeriod,
} from './slots';

const MIN_CHIP_WIDTH = 104;

interface SlotPickerProps {
  timeZone: string;
  /** UTC timestamps, earliest first. */
  value: string[];
  onChange: (slots: string[]) => void;
}

export function SlotPicker({ timeZone, value, onChange }: SlotPickerProps) {
  const { t } = useLingui();
  const { width, fontScale } = useWindowDimensions();
  const [dayIndex, setDayIndex] = useState(0);
  const [period, setPeriod] = useState<DayPeriod>('morning');
  const days = listBookableDays(timeZone);
  const day = days[dayIndex]!;
  const slots = listSlots(day, period, timeZone);
  const columnCount = Math.max(1, Math.floor(width / (MIN_CHIP_WIDTH * fontScale)));
  const zoneName = getZoneLabel(slots[0]!, timeZone) && formatZoneName(slots[0]!, timeZone, 'long');

  function toggleSlot(slot: string) {
    const nextSlots = toggleItem(value, slot).sort();
    if (nextSlots.length <= MAX_SLOT_COUNT) onChange(nextSlots);
    else showToast({ message: t`You can suggest three times. Remove one first.`, tone: 'neutral' });
  }

  return (
    <Section
      title={t`When works for you?`}
      subtitle={
        zoneName
          ? t`Suggest up to three times, in the home’s ${zoneName}.`
          : t`Suggest up to three times. Your agent confirms one.`
      }
    >
      <DayStrip
        days={days}
        selectedDay={day}
        markedDays={value.map((slot) => formatIsoDate(slot, timeZone))}
        onSelect={(selectedDay) => setDayIndex(days.indexOf(selectedDay))}
      />
      <SegmentedControl
        value={period}
        onChange={setPeriod}
        options={[
          { value: 'morning', label: t`Morning` },
          { value: 'afternoon', label: t`Afternoon` },
          { value: 'evening', label: t`Evening` },
        ]}
      />
      <View className="-mx-1 -my-1 flex-row flex-wrap">
        {slots.map((slot) => (
          <View key={slot} className="px-1" style={{ width: `${100 / columnCount}%` }}>
            <Chip
              label={formatTime(slot, timeZone)}
              selected={value.includes(slot)}
              onPress={() => toggleSlot(slot)}
            />
          </View>
        ))}
      </View>
      {value.length > 0 && (
        <GroupedList>
          {value.map((slot) => {
            const time = formatSlot(slot, timeZone);
            return (
              <GroupedRow
                key={slot}
                icon="calendar-outline"
                title={time}
                trailing={
                  <IconButton
                    icon="close-circle"
                    color="muted"
                    label={t`Remove ${time}`}
                    className="-my-3 -mr-3"
                    onPress={() => toggleSlot(slot)}
                  />
                }
              />
            );
          })}
        </GroupedList>
      )}
    </Section>
  );
}
