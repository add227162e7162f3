import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { api, unwrapResponse, useApiMutation } from '@/api';
import { formatPhone } from '@/lib';
import { setCurrentUser, useCurrentUser } from '@/session';
import { GroupedList, GroupedRow, Screen, ScrollBody, showErrorToast, showToast } from '@/ui';

import { SignOutGroup } from './SignOutGroup';

function ForgetLocationRow() {
  const mutation = useApiMutation({
    send: () => unwrapResponse(api.PATCH('/me', { body: { homeLat: null, homeLng: null } })),
    onSuccess: (user) => {
      setCurrentUser(user);
      showToast({ message: t`Location removed from your account` });
    },
    onError: (error) => showErrorToast(error),
  });
  return (
    <GroupedRow
      icon="location-outline"
      title={t`Forget my location`}
      subtitle={t`Your preference sets keep their areas.`}
      trailing={null}
      onPress={() => mutation.mutate()}
    />
  );
}

export function AccountScreen() {
  const user = useCurrentUser();
  const needsConfirmation = user.email !== null && !user.emailConfirmed;

  return (
    <Screen title={t`Account`}>
      <ScrollBody>
        <GroupedList title={t`Your details`}>
          <GroupedRow
            icon="person-outline"
            title={t`Name`}
            subtitle={user.displayName}
            onPress={() => router.push('/account/name')}
          />
          <GroupedRow
            icon="call-outline"
            title={t`Mobile number`}
            subtitle={formatPhone(user.phone)}
            onPress={() => router.push('/account/phone')}
          />
          <GroupedRow
            icon="mail-outline"
            title={user.email ? t`Email` : t`Add an email`}
            subtitle={user.email ?? undefined}
            badge={needsConfirmation ? { label: t`Confirm`, tone: 'warning' } : undefined}
            onPress={() => router.push('/account/email')}
          />
          {/* A password signs in only together with an email. */}
          {(user.email !== null || user.hasPassword) && (
            <GroupedRow
              icon="key-outline"
              title={user.hasPassword ? t`Change password` : t`Add a password`}
              onPress={() => router.push('/account/password')}
            />
          )}
        </GroupedList>
        <GroupedList title={t`Your data`}>
          {user.homeLat !== null && <ForgetLocationRow />}
          <GroupedRow
            icon="download-outline"
            title={t`Export your data`}
            onPress={() => router.push('/account/export')}
          />
          <GroupedRow
            icon="trash-outline"
            title={t`Delete account`}
            destructive
            onPress={() => router.push('/account/delete')}
          />
        </GroupedList>
        <SignOutGroup />
      </ScrollBody>
    </Screen>
  );
}
