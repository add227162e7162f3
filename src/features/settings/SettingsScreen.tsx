import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { AgentCodeCard } from '@/features/agent-onboarding/AgentCodeCard';
import { useAgentProfileQuery } from '@/features/agent-onboarding/queries';
import { useHasFailedDeliveries } from '@/features/crm/queries';
import { useCurrentUser } from '@/session';
import { GroupedList, GroupedRow } from '@/ui';

import { SettingsLayout } from './SettingsLayout';

function AgentSettings() {
  const { t } = useLingui();
  const { data: profile } = useAgentProfileQuery();
  const hasFailedDeliveries = useHasFailedDeliveries();

  return (
    <>
      <AgentCodeCard />
      <GroupedList title={t`Your business`}>
        <GroupedRow
          icon="id-card-outline"
          title={t`License and service area`}
          subtitle={profile?.brokerage}
          onPress={() => router.push('/agent-onboarding')}
        />
        <GroupedRow
          icon="sync-outline"
          title={t`CRM connection`}
          subtitle={
            hasFailedDeliveries
              ? t`Some updates didn’t arrive`
              : t`Send leads and updates to your CRM`
          }
          badge={hasFailedDeliveries ? { label: t`Failed`, tone: 'danger' } : undefined}
          onPress={() => router.push('/crm')}
        />
      </GroupedList>
    </>
  );
}

export function SettingsScreen() {
  const { t } = useLingui();
  const { role } = useCurrentUser();
  return (
    <SettingsLayout title={t`Settings`}>{role === 'agent' && <AgentSettings />}</SettingsLayout>
  );
}
