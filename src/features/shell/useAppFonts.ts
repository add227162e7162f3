import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

const FONT_TIMEOUT_MS = 3000;

/** Loads the fonts. True once they have loaded, failed or timed out, so launch never blocks. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    DMSans_400Regular,
    DMSans_500Medium,
    DMSans_600SemiBold,
    DMSans_700Bold,
    ...Ionicons.font,
  });
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => setHasTimedOut(true), FONT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return isLoaded || error !== null || hasTimedOut;
}
