import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is set and the screen is in front, Android back calls it instead of leaving. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isActive = useIsFocused() && onBack !== undefined;
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isActive]);
}
