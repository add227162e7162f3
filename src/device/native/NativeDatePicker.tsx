import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../types';

function InlineCalendar({ onChange, colorScheme, ...props }: DatePickerProps) {
  return (
    <DateTimePicker
      {...props}
      mode="date"
      display="inline"
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Opens once. The library's component resets the dialog's selection on every render. */
function CalendarDialog({ value, minimumDate, maximumDate, onChange, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onDismiss,
      onValueChange: (_event, date) => onChange(date),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const NativeDatePicker = Platform.OS === 'ios' ? InlineCalendar : CalendarDialog;
