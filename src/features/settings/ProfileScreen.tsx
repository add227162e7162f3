import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { useAgentLinkQuery } from '@/features/agent-link/queries';
import { LetterRow } from '@/features/letters/LetterRow';
import { GroupedList, GroupedRow } from '@/ui';

import { SettingsLayout } from './SettingsLayout';

function AgentRow() {
  const { t } = useLingui();
  const link = useAgentLinkQuery().data;
  return (
    <GroupedRow
      icon="people-outline"
      title={t`Your agent`}
      subtitle={
        link === null ? t`Enter their code, or get matched with one` : link?.agent.displayName
      }
      onPress={() => router.push('/agent-link')}
    />
  );
}

export function ProfileScreen() {
  const { t } = useLingui();
  return (
    <SettingsLayout title={t`Profile`}>
      <GroupedList title={t`Buying`}>
        <AgentRow />
        <LetterRow />
      </GroupedList>
    </SettingsLayout>
  );
}
