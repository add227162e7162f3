import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const HEIGHT_TO_WIDTH_RATIO = 0.8;
const MAX_HEIGHT = 420;
const MISSING_PHOTO_HEIGHT = 190;

/** The height of the photos at the top of a home's screen, which reach under the status bar. */
export function usePhotoHeight(hasPhotos: boolean): number {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return hasPhotos
    ? Math.min(width * HEIGHT_TO_WIDTH_RATIO, MAX_HEIGHT) + insets.top / 2
    : MISSING_PHOTO_HEIGHT + insets.top;
}
