import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useCurrentUser, type User } from '@/session';

import { WrongRoleScreen } from './RouteErrorScreens';

export function RoleGuard({ roles, children }: PropsWithChildren<{ roles: User['role'][] }>) {
  const { role } = useCurrentUser();
  return roles.includes(role) ? children : <WrongRoleScreen />;
}

export function StackLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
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
