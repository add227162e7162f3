import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { formatDate, formatTime } from '@/lib';
import {
  Card,
  EmptyState,
  IconCircle,
  PagedList,
  Text,
  type IconName,
  type Tone,
  useIsLargeText,
} from '@/ui';

import { useActionLogQuery } from './queries';

const appearances: Record<
  Schemas['AdminActionKind'],
  { icon: IconName; tone: Tone; describe: (name: string) => MessageDescriptor }
> = {
  agentApproved: { icon: 'checkmark', tone: 'success', describe: (name) => msg`Approved ${name}` },
  agentRejected: { icon: 'close', tone: 'danger', describe: (name) => msg`Rejected ${name}` },
  agentSetPending: {
    icon: 'hourglass-outline',
    tone: 'neutral',
    describe: (name) => msg`Returned ${name} to review`,
  },
  premiumGranted: { icon: 'star', tone: 'warning', describe: (name) => msg`Made ${name} premium` },
  premiumRevoked: {
    icon: 'star-outline',
    tone: 'neutral',
    describe: (name) => msg`Ended premium for ${name}`,
  },
  listingHidden: { icon: 'eye-off', tone: 'danger', describe: (name) => msg`Hid ${name}` },
  listingCleared: { icon: 'checkmark', tone: 'success', describe: (name) => msg`Cleared ${name}` },
  listingRestored: { icon: 'eye', tone: 'accent', describe: (name) => msg`Restored ${name}` },
  conductReportResolved: {
    icon: 'flag',
    tone: 'accent',
    describe: (name) => msg`Closed a report about ${name}`,
  },
};

function ActionCard({ action }: { action: Schemas['AdminActionResponse'] }) {
  const { t } = useLingui();
  const { icon, tone, describe } = appearances[action.kind];
  const isLargeText = useIsLargeText();
  const isAboutListing = action.kind.startsWith('listing');
  const name = action.subjectName ?? (isAboutListing ? t`a listing` : t`a deleted account`);
  return (
    <Card className="flex-row gap-3">
      {!isLargeText && <IconCircle name={icon} tone={tone} size={36} />}
      <View className="flex-1 gap-0.5">
        <Text variant="callout" weight="semibold">
          {t(describe(name))}
        </Text>
        {action.note ? <Text variant="subhead" color="secondary">{`“${action.note}”`}</Text> : null}
        <Text variant="footnote" color="muted">
          {`${action.operatorName} · ${formatDate(action.at)}, ${formatTime(action.at)}`}
        </Text>
      </View>
    </Card>
  );
}

export function HistoryTab() {
  const { t } = useLingui();
  const actionsQuery = useActionLogQuery();
  return (
    <PagedList
      query={actionsQuery}
      gap={8}
      keyExtractor={(action) => action.id}
      renderItem={({ item }) => <ActionCard action={item} />}
      empty={
        <EmptyState
          icon="time-outline"
          tone="neutral"
          title={t`No decisions yet`}
          message={t`Every decision is recorded here, with who made it and when.`}
        />
      }
    />
  );
}
