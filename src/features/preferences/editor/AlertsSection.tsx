import { useLingui } from '@lingui/react/macro';
import { useController, type Control } from 'react-hook-form';

import { PushPermissionCard } from '@/features/notifications';
import { GroupedList, SwitchRow } from '@/ui';

import type { SetValues } from '../queries';

export function AlertsSection({ control }: { control: Control<SetValues> }) {
  const { t } = useLingui();
  const { value, onChange } = useController({ control, name: 'alertsOn' }).field;
  return (
    <>
      <GroupedList>
        <SwitchRow
          icon="notifications-outline"
          title={t`Alert me about new matches`}
          subtitle={t`At most once an hour`}
          value={value}
          onChange={onChange}
        />
      </GroupedList>
      {value && <PushPermissionCard />}
    </>
  );
}
