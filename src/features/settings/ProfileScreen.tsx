import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { GroupedList, GroupedRow } from '@/ui';

import { SettingsLayout } from './SettingsLayout';

export function ProfileScreen() {
  const { t } = useLingui();

  return (
    <SettingsLayout title={t`Profile`}>
      <GroupedList title={t`Buying`}>
        <GroupedRow
          icon="people-outline"
          title={t`Your agent`}
          onPress={() => router.push('/agent-link')}
        />
        <GroupedRow
          icon="document-text-outline"
          title={t`Approval letter`}
          onPress={() => router.push('/approval-letter')}
        />
      </GroupedList>
    </SettingsLayout>
  );
}
