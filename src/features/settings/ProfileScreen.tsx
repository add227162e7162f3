import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { useAgentLinkQuery } from '@/features/agent-link/queries';
import { letterStatuses } from '@/features/letters/labels';
import { useApprovalLetterQuery } from '@/features/letters/queries';
import { formatPrice } from '@/lib';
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

function LetterRow() {
  const { t } = useLingui();
  const { data: letter } = useApprovalLetterQuery();
  const status = letter ? letterStatuses[letter.state] : undefined;
  return (
    <GroupedRow
      icon="document-text-outline"
      title={t`Approval letter`}
      subtitle={
        letter === null ? t`Add one to make a financed offer` : letter && formatPrice(letter.amount)
      }
      badge={status && { label: t(status.label), tone: status.tone }}
      onPress={() => router.push('/approval-letter')}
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
