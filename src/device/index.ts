export { getDevice, setDevice } from './currentDevice';
export { DatePicker } from './DatePicker';
export type * from './types';
