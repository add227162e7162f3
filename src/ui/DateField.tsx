import { useLingui } from '@lingui/react/macro';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { maxTime } from 'date-fns/constants';
import { startOfToday } from 'date-fns/startOfToday';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { DatePicker } from '@/device';
import { formatDate, formatIsoDate } from '@/lib';
import { useTheme } from '@/theme';

import { Field, getInputClassName, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Every date is a calendar date, `yyyy-MM-dd`. */
export interface DateFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useLingui();
  const { scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatDate(value) : (placeholder ?? t`Choose a date`);
  const start = minimumDate ? parseISO(minimumDate) : undefined;
  const end = maximumDate ? parseISO(maximumDate) : undefined;
  const today = startOfToday();
  const pickerDate = value ? parseISO(value) : min([max([today, start ?? today]), end ?? maxTime]);

  return (
    <Field {...fieldProps}>
      <Touchable
        accessibilityLabel={fieldProps.label}
        aria-valuetext={text}
        aria-expanded={isOpen}
        feedback="row"
        className={getInputClassName(Boolean(fieldProps.error), isOpen)}
        onPress={() => {
          Keyboard.dismiss();
          // iOS highlights the initial day and reports no change when that day is tapped.
          if (Platform.OS === 'ios' && !isOpen && !value) onChange(formatIsoDate(pickerDate));
          setIsOpen(!isOpen);
        }}
      >
        <Text color={value ? 'primary' : 'muted'} className="flex-1 py-3">
          {text}
        </Text>
        <Icon name="calendar-outline" size={19} color="muted" />
      </Touchable>
      {isOpen && (
        <DatePicker
          accessibilityLabel={fieldProps.label}
          colorScheme={scheme}
          value={pickerDate}
          minimumDate={start}
          maximumDate={end}
          onDismiss={() => setIsOpen(false)}
          onChange={(selectedDate) => {
            // The iOS calendar also reports a change for each turn of its month and year wheels.
            if (Platform.OS !== 'ios') setIsOpen(false);
            onChange(formatIsoDate(selectedDate));
          }}
        />
      )}
    </Field>
  );
}
