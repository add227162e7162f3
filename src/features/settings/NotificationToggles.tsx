import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { Schemas } from '@/api';
import { usePushPermission } from '@/features/notifications/pushPermission';
import { useWrites } from '@/offline';
import { useCurrentUser, type User } from '@/session';
import { GroupedList, SwitchRow, toggleItem, type IconName } from '@/ui';

import { setMutedKinds } from './queuedWrites';

interface Toggle {
  kind: Schemas['NotificationKind'];
  label: MessageDescriptor;
  icon: IconName;
}

const sharedToggles: Toggle[] = [
  { kind: 'showing', label: msg`Showings`, icon: 'calendar-outline' },
  { kind: 'offer', label: msg`Offers`, icon: 'pricetag-outline' },
  { kind: 'letter', label: msg`Approval letters`, icon: 'document-text-outline' },
  { kind: 'message', label: msg`Messages`, icon: 'chatbubble-outline' },
];

const togglesByRole: Record<User['role'], Toggle[]> = {
  buyer: [
    { kind: 'newMatch', label: msg`New matches`, icon: 'sparkles-outline' },
    { kind: 'listingUpdate', label: msg`Changes to saved homes`, icon: 'heart-outline' },
    ...sharedToggles,
  ],
  agent: [
    { kind: 'newClient', label: msg`New clients`, icon: 'person-add-outline' },
    { kind: 'prefChange', label: msg`Preference changes`, icon: 'options-outline' },
    ...sharedToggles,
  ],
  operator: [{ kind: 'adminReview', label: msg`Items to review`, icon: 'flag-outline' }],
};

export function NotificationToggles() {
  const { t } = useLingui();
  const user = useCurrentUser();
  const permission = usePushPermission();
  const pendingWrites = useWrites(setMutedKinds).filter((write) => !write.refusal);
  const { mutedNotificationKinds: mutedKinds } = pendingWrites.at(-1)?.payload ?? user;

  return (
    <GroupedList
      title={t`Alerts`}
      footer={
        permission === 'granted'
          ? t`Whatever you turn off still appears in your inbox.`
          : t`These apply once alerts are on for this phone. Everything still appears in your inbox.`
      }
    >
      {togglesByRole[user.role].map(({ kind, label, icon }) => (
        <SwitchRow
          key={kind}
          icon={icon}
          title={t(label)}
          value={!mutedKinds.includes(kind)}
          onChange={() =>
            setMutedKinds.enqueue({ mutedNotificationKinds: toggleItem(mutedKinds, kind) })
          }
        />
      ))}
    </GroupedList>
  );
}
