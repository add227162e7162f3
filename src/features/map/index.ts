export { CircleEditor } from './CircleEditor';
export { HomeMap } from './HomeMap';
export { MapCredits } from './MapCredits';
export { PinMap } from './PinMap';
export type { SearchCircle } from './types';
