import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { DatePickerProps } from '@/device';

const INPUT_FORMAT = 'yyyy-MM-dd';

export function PreviewDatePicker(props: DatePickerProps) {
  const { value, minimumDate, maximumDate, accessibilityLabel, colorScheme, onChange } = props;
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={format(value, INPUT_FORMAT)}
      min={minimumDate && format(minimumDate, INPUT_FORMAT)}
      max={maximumDate && format(maximumDate, INPUT_FORMAT)}
      style={{ colorScheme, fontSize: 16, padding: 12, borderRadius: 14, border: '1px solid gray' }}
      onChange={(event) => {
        const date = parse(event.target.value, INPUT_FORMAT, value);
        if (isValid(date)) onChange(date);
      }}
    />
  );
}
