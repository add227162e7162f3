import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { PendingLinkEffects } from '@/features/auth/PendingLinkEffects';
import { RootEffects } from '@/features/sync/RootEffects';
import { useSession } from '@/session';

import { AppProviders } from './AppProviders';
import { useAppFonts } from './useAppFonts';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const areFontsSettled = useAppFonts();
  const isRestoring = useSession((session) => session.status === 'restoring');
  const isVerified = useSession((session) => session.user?.phoneVerified === true);
  const isReady = areFontsSettled && !isRestoring;

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }}>
        {/* First, because the navigator falls back to its first screen when a guard closes. */}
        <Stack.Screen name="index" options={{ animation: 'none' }} />
        <Stack.Protected guard={!isVerified}>
          <Stack.Screen name="(guest)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={isVerified}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="(buyer)" />
          <Stack.Screen name="(agent)" />
          <Stack.Screen name="(member)" />
        </Stack.Protected>
      </Stack>
      <PendingLinkEffects />
      <RootEffects />
    </AppProviders>
  );
}
