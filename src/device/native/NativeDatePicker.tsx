import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../types';

export function NativeDatePicker({ onChange, colorScheme, ...props }: DatePickerProps) {
  return (
    <DateTimePicker
      {...props}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
