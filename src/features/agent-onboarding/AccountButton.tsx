import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { IconButton } from '@/ui';

/** Leads to sign-out and account deletion while the agent has no Settings tab. */
export function AccountButton() {
  const { t } = useLingui();
  return (
    <IconButton
      icon="person-circle-outline"
      label={t`Account`}
      onPress={() => router.push('/account')}
    />
  );
}
