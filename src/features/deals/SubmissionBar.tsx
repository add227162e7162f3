import { useLingui } from '@lingui/react/macro';
import type { ComponentProps } from 'react';

import { useIsOffline } from '@/api';
import { ActionBar } from '@/ui';

/** An action bar that says ahead of the tap when its action cannot be sent. */
export function SubmissionBar({ caption, ...props }: ComponentProps<typeof ActionBar>) {
  const { t } = useLingui();
  const isOffline = useIsOffline();
  return <ActionBar {...props} caption={isOffline ? t`Needs a connection.` : caption} />;
}
