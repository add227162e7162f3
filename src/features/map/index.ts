export { CircleEditor } from './CircleEditor';
export { HomeMap } from './HomeMap';
export { PinMap } from './PinMap';
export type { SearchCircle } from './types';
