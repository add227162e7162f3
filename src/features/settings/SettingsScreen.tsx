import { useLingui } from '@lingui/react/macro';

import { SettingsLayout } from './SettingsLayout';

export function SettingsScreen() {
  const { t } = useLingui();
  return <SettingsLayout title={t`Settings`} />;
}
