import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 700;

/** True on a small phone or with large text, where decoration would push the form out of view. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_TALL_HEIGHT;
}
