import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Redirect, router } from 'expo-router';
import { View } from 'react-native';

import { PushPermissionCard } from '@/features/notifications';
import { formatDate } from '@/lib';
import {
  ActionBar,
  Button,
  Card,
  GroupedList,
  GroupedRow,
  IconCircle,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  Skeleton,
  Text,
} from '@/ui';

import { AccountButton } from './AccountButton';
import { AgentCodeCard } from './AgentCodeCard';
import { useAgentProfileQuery, type AgentProfile } from './queries';

const APPEARANCES = {
  pending: {
    icon: 'hourglass-outline',
    tone: 'accent',
    title: msg`We’re checking your license`,
    message: msg`There’s nothing more to do. We’ll notify you as soon as it’s been reviewed.`,
  },
  rejected: {
    icon: 'alert-circle-outline',
    tone: 'warning',
    title: msg`We couldn’t verify your license`,
    message: msg`Correct your details and send them again.`,
  },
  approved: {
    icon: 'shield-checkmark',
    tone: 'success',
    title: msg`You’re approved`,
    message: msg`Share your agent code, and buyers who enter it appear in your pipeline.`,
  },
} as const;

function StatusCard({ profile }: { profile: AgentProfile }) {
  const { t } = useLingui();
  const { icon, tone, title, message } = APPEARANCES[profile.status];
  return (
    <Card aria-live="polite" className="gap-5 py-8">
      <View className="items-center gap-2">
        <IconCircle name={icon} size={72} tone={tone} />
        <Text variant="title2" accessibilityRole="header" className="mt-3 text-center">
          {t(title)}
        </Text>
        <Text variant="callout" color="secondary" className="max-w-72 text-center">
          {t(message)}
        </Text>
      </View>
      {profile.status === 'approved' && profile.premium && (
        <Notice
          icon="star"
          title={t`You’re a premium agent`}
          message={t`Buyers in your service area who have no agent can choose you.`}
        />
      )}
      {profile.rejectReason ? (
        <Notice tone="warning" title={t`What to correct`} message={profile.rejectReason} />
      ) : null}
    </Card>
  );
}

function StatusCardSkeleton() {
  return (
    <Card className="items-center gap-3 py-8">
      <Skeleton className="mb-3 h-[72px] w-[72px] rounded-full" />
      <Skeleton className="h-6 w-4/5" />
      <Skeleton className="h-4 w-3/4" />
      <Skeleton className="h-4 w-1/2" />
    </Card>
  );
}

function SubmittedDetails({ profile }: { profile: AgentProfile }) {
  const { t } = useLingui();
  const date = formatDate(profile.submittedAt);
  const zipCount = profile.serviceZips.length;
  return (
    <GroupedList title={t`Sent ${date}`}>
      <GroupedRow title={t`License`} value={`${profile.licenseState} ${profile.licenseNo}`} />
      <GroupedRow title={t`Brokerage`} value={profile.brokerage} />
      <GroupedRow
        title={t`Service area`}
        value={plural(zipCount, { one: '# ZIP code', other: '# ZIP codes' })}
      />
    </GroupedList>
  );
}

function NextStepButton({ status }: Pick<AgentProfile, 'status'>) {
  const { t } = useLingui();
  if (status === 'approved') {
    return (
      <Button
        label={t`Open your pipeline`}
        className="flex-1"
        onPress={() => router.dismissTo('/pipeline')}
      />
    );
  }
  return (
    <Button
      label={status === 'rejected' ? t`Correct and resubmit` : t`Edit details`}
      variant={status === 'rejected' ? 'primary' : 'secondary'}
      className="flex-1"
      onPress={() => router.push('/agent-onboarding')}
    />
  );
}

export function AgentStatusScreen() {
  const { t } = useLingui();
  const profileQuery = useAgentProfileQuery();
  const profile = profileQuery.data;
  if (profile === null) return <Redirect href="/agent-onboarding" />;

  return (
    <Screen title={t`Your license`} showBack={false} actions={<AccountButton />}>
      <ScrollBody>
        <QueryView query={{ ...profileQuery, data: profile }} skeleton={<StatusCardSkeleton />}>
          {(loadedProfile) => (
            <>
              <StatusCard profile={loadedProfile} />
              {loadedProfile.status === 'approved' && <AgentCodeCard />}
              <SubmittedDetails profile={loadedProfile} />
              {loadedProfile.status === 'pending' && <PushPermissionCard />}
            </>
          )}
        </QueryView>
      </ScrollBody>
      {profile && (
        <ActionBar>
          <NextStepButton status={profile.status} />
        </ActionBar>
      )}
    </Screen>
  );
}
