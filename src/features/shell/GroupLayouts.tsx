import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useCurrentUser, useSession, type User } from '@/session';

import { WrongRoleScreen } from './RouteErrorScreens';

export function RoleGuard({ roles, children }: PropsWithChildren<{ roles: User['role'][] }>) {
  const { role } = useCurrentUser();
  return roles.includes(role) ? children : <WrongRoleScreen />;
}

export function StackLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** An account that has not verified its phone can reach only the verification screen. */
export function GuestLayout() {
  const isGuest = useSession((session) => session.user === undefined);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isGuest}>
        <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
      <Stack.Screen name="verify" />
    </Stack>
  );
}

export function BuyerLayout() {
  return (
    <RoleGuard roles={['buyer']}>
      <StackLayout />
    </RoleGuard>
  );
}

export function AgentLayout() {
  return (
    <RoleGuard roles={['agent']}>
      <StackLayout />
    </RoleGuard>
  );
}
