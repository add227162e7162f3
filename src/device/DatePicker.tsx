import { getDevice } from './currentDevice';
import type { DatePickerProps } from './types';

export function DatePicker(props: DatePickerProps) {
  const device = getDevice();
  return <device.DatePicker {...props} />;
}
