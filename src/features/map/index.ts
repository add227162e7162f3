export { CircleEditor } from './CircleEditor';
export { MapCredits } from './MapCredits';
export { PinMap } from './PinMap';
export type { SearchCircle } from './types';
