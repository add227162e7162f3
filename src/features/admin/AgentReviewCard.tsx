import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { formatPhone, formatRelativeTime } from '@/lib';
import {
  Avatar,
  Button,
  Card,
  Divider,
  Icon,
  Notice,
  showToast,
  SwitchRow,
  Text,
  type IconName,
} from '@/ui';

import type { NoteRequest } from './NoteSheet';
import { showActionError, useUpdateAgentMutation, type AdminAgent } from './queries';

interface AgentReviewCardProps {
  agent: AdminAgent;
  onRequestNote: (request: NoteRequest) => void;
}

function AgentFact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-2.5">
      <Icon name={icon} size={17} color="muted" />
      <Text variant="subhead" selectable className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function AgentFacts({ agent }: { agent: AdminAgent }) {
  const { t } = useLingui();
  const { licenseState, licenseNo, clientCount } = agent;
  const zipCount = agent.serviceZips.length;
  const zips = plural(zipCount, { one: '# ZIP code', other: '# ZIP codes' });
  const clients = plural(clientCount, { one: '# client', other: '# clients' });
  return (
    <View className="gap-2">
      <AgentFact icon="ribbon-outline" text={t`${licenseState} license ${licenseNo}`} />
      <AgentFact icon="call-outline" text={formatPhone(agent.phone)} />
      {agent.email ? <AgentFact icon="mail-outline" text={agent.email} /> : null}
      <AgentFact
        icon="location-outline"
        text={agent.status === 'approved' ? `${zips} · ${clients}` : zips}
      />
    </View>
  );
}

function useReviewActions({ agent, onRequestNote }: AgentReviewCardProps) {
  const { t } = useLingui();
  const { mutateAsync, isPending, variables } = useUpdateAgentMutation(agent);
  const name = agent.displayName;

  function approveAgent() {
    mutateAsync({ status: 'approved' }).then(
      () => showToast({ message: t`${name} is approved` }),
      showActionError,
    );
  }

  function rejectAgent() {
    const isApproved = agent.status === 'approved';
    onRequestNote({
      title: isApproved ? t`Revoke ${name}’s approval?` : t`Reject ${name}?`,
      subtitle: isApproved
        ? t`They lose access to their clients at once, and see your reason.`
        : t`They see your reason, and can correct their details and resubmit.`,
      label: t`Reason`,
      submitLabel: isApproved ? t`Revoke approval` : t`Reject agent`,
      destructive: true,
      suggestions: [
        { label: t`Not found`, text: t`We couldn’t find this number in the state’s registry.` },
        { label: t`Expired`, text: t`The state’s registry shows this license as expired.` },
        { label: t`Name differs`, text: t`The name on this license differs from your account’s.` },
      ],
      submit: async (rejectReason) => {
        await mutateAsync({ status: 'rejected', rejectReason });
        showToast({ message: t`${name} has been told` });
      },
    });
  }

  function setPremium(premium: boolean) {
    mutateAsync({ premium }).catch(showActionError);
  }

  return { approveAgent, rejectAgent, setPremium, pendingChanges: isPending ? variables : {} };
}

export function AgentReviewCard(props: AgentReviewCardProps) {
  const { t } = useLingui();
  const { agent } = props;
  const { approveAgent, rejectAgent, setPremium, pendingChanges } = useReviewActions(props);
  const name = agent.displayName;

  return (
    <Card padded={false}>
      <View className="gap-4 p-4">
        <View className="flex-row items-center gap-3">
          <Avatar name={name} />
          <View className="flex-1">
            <Text variant="bodyStrong" accessibilityRole="header">
              {name}
            </Text>
            <Text variant="subhead" color="secondary">
              {`${agent.brokerage} · ${formatRelativeTime(agent.submittedAt)}`}
            </Text>
          </View>
        </View>
        <AgentFacts agent={agent} />
        {agent.isLicenseShared && (
          <Notice tone="warning" message={t`Another account claims the same license.`} />
        )}
        {agent.rejectReason ? (
          <Notice tone="neutral" title={t`Reason given`} message={agent.rejectReason} />
        ) : null}
        {agent.status !== 'approved' && (
          <View className="flex-row gap-2">
            {agent.status === 'pending' && (
              <Button
                label={t`Reject`}
                accessibilityLabel={t`Reject ${name}`}
                variant="secondary"
                size="small"
                className="flex-1"
                onPress={rejectAgent}
              />
            )}
            <Button
              label={t`Approve`}
              accessibilityLabel={t`Approve ${name}`}
              variant={agent.status === 'pending' ? 'primary' : 'secondary'}
              size="small"
              loading={pendingChanges.status === 'approved'}
              className="flex-1"
              onPress={approveAgent}
            />
          </View>
        )}
      </View>
      {agent.status === 'approved' && (
        <>
          <Divider />
          <SwitchRow
            title={t`Premium`}
            subtitle={t`Offered to buyers who have no agent`}
            icon="star-outline"
            value={pendingChanges.premium ?? agent.premium}
            onChange={setPremium}
          />
          <Divider />
          <Button
            label={t`Revoke approval`}
            accessibilityLabel={t`Revoke ${name}’s approval`}
            variant="dangerText"
            size="small"
            onPress={rejectAgent}
          />
        </>
      )}
    </Card>
  );
}
