import { Trans, useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { SignOutGroup } from '@/features/account/SignOutGroup';
import { PushPermissionCard } from '@/features/notifications';
import { useCurrentUser } from '@/session';
import { storedAppearance, useAppearance } from '@/theme/appearance';
import { GroupedList, GroupedRow, Screen, ScrollBody, SegmentedControl, Text } from '@/ui';

import { NotificationToggles } from './NotificationToggles';
import { ProfileCard } from './ProfileCard';

function AppearanceControl() {
  const { t } = useLingui();
  return (
    <GroupedList title={t`Appearance`}>
      <View className="p-2">
        <SegmentedControl
          value={useAppearance()}
          onChange={storedAppearance.set}
          options={[
            { value: 'system', label: t`System` },
            { value: 'light', label: t`Light` },
            { value: 'dark', label: t`Dark` },
          ]}
        />
      </View>
    </GroupedList>
  );
}

function EmailReminder() {
  const { t } = useLingui();
  const { email, emailConfirmed } = useCurrentUser();
  if (email === null || emailConfirmed) return null;
  return (
    <GroupedList>
      <GroupedRow
        icon="mail-unread-outline"
        title={t`Confirm your email`}
        subtitle={email}
        onPress={() => router.push('/account/email')}
      />
    </GroupedList>
  );
}

function AccountLinks() {
  const { t } = useLingui();
  return (
    <GroupedList title={t`Account`}>
      <GroupedRow
        icon="person-circle-outline"
        title={t`Details, sign-in and data`}
        onPress={() => router.push('/account')}
      />
      <GroupedRow
        icon="lock-closed-outline"
        title={t`Privacy policy`}
        onPress={() => router.push('/legal/privacy')}
      />
      <GroupedRow
        icon="reader-outline"
        title={t`Terms of use`}
        onPress={() => router.push('/legal/terms')}
      />
      <GroupedRow
        icon="ribbon-outline"
        title={t`Credits and licenses`}
        onPress={() => router.push('/legal/credits')}
      />
    </GroupedList>
  );
}

/** What every role's last tab has. `children` are the role's own groups. */
export function SettingsLayout({ title, children }: PropsWithChildren<{ title: string }>) {
  const version = Constants.expoConfig?.version ?? '';
  return (
    <Screen title={title}>
      <ScrollBody>
        <ProfileCard />
        <EmailReminder />
        {children}
        <PushPermissionCard />
        <NotificationToggles />
        <AppearanceControl />
        <AccountLinks />
        <SignOutGroup />
        <Text variant="caption" color="muted" className="text-center">
          <Trans>Dormer {version}</Trans>
        </Text>
      </ScrollBody>
    </Screen>
  );
}
