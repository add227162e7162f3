import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { ReasonRequest } from '@/features/reason-sheet/ReasonSheet';
import { formatPhone, formatRelativeTime } from '@/lib';
import {
  Button,
  Card,
  Divider,
  Icon,
  Notice,
  SwitchRow,
  Text,
  type IconName,
  type TextProps,
} from '@/ui';

import { PersonHeader } from './PersonHeader';
import type { AdminAgent } from './queries';
import { useReviewActions } from './useReviewActions';

interface AgentReviewCardProps {
  agent: AdminAgent;
  onRequestReason: (request: ReasonRequest) => void;
}

function AgentFact({ icon, text, ...textProps }: { icon: IconName; text: string } & TextProps) {
  return (
    <View className="flex-row gap-2.5">
      <Icon name={icon} size={17} color="muted" />
      <Text variant="subhead" selectable className="flex-1" {...textProps}>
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
      {agent.email ? (
        <AgentFact
          icon="mail-outline"
          text={agent.email}
          numberOfLines={1}
          ellipsizeMode="middle"
        />
      ) : null}
      <AgentFact
        icon="location-outline"
        text={agent.status === 'approved' ? `${zips} · ${clients}` : zips}
      />
    </View>
  );
}

export function AgentReviewCard({ agent, onRequestReason }: AgentReviewCardProps) {
  const { t } = useLingui();
  const { approveAgent, rejectAgent, setPremium, pendingChanges } = useReviewActions(
    agent,
    onRequestReason,
  );
  const name = agent.displayName;

  return (
    <Card padded={false}>
      <View className="gap-4 p-4">
        <PersonHeader
          name={name}
          detail={`${agent.brokerage} · ${formatRelativeTime(agent.submittedAt)}`}
        />
        <AgentFacts agent={agent} />
        {agent.isLicenseShared && (
          <Notice tone="warning" message={t`Another account claims the same license.`} />
        )}
        {agent.rejectReason ? (
          <Notice tone="neutral" title={t`Reason given`} message={agent.rejectReason} />
        ) : null}
        {agent.status !== 'approved' && (
          <View className="flex-row flex-wrap gap-2">
            {agent.status === 'pending' && (
              <Button
                label={t`Reject`}
                accessibilityLabel={t`Reject ${name}`}
                variant="secondary"
                size="small"
                className="grow"
                onPress={rejectAgent}
              />
            )}
            <Button
              label={t`Approve`}
              accessibilityLabel={t`Approve ${name}`}
              variant={agent.status === 'pending' ? 'primary' : 'secondary'}
              size="small"
              loading={pendingChanges.status === 'approved'}
              className="grow"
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
