import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Avatar, Badge, Icon, Text } from '@/ui';

import type { AgentSummary } from './queries';

interface AgentIdentityProps {
  agent: AgentSummary;
  isVerified?: boolean;
}

export function AgentIdentity({ agent, isVerified = true }: AgentIdentityProps) {
  const { t } = useLingui();
  const { licenseState, licenseNo } = agent;
  return (
    <View className="flex-row items-center gap-3.5">
      <Avatar name={agent.displayName} size={64} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="title3" numberOfLines={2} className="shrink">
            {agent.displayName}
          </Text>
          {agent.premium && <Badge label={t`Premium`} tone="warning" icon="star" />}
        </View>
        <Text variant="subhead" color="secondary" numberOfLines={2}>
          {agent.brokerage}
        </Text>
        {isVerified && (
          <View className="flex-row items-center gap-1">
            <Icon name="shield-checkmark" size={13} color="success" />
            <Text variant="footnote" color="muted" className="flex-1">
              {t`${licenseState} license ${licenseNo}`}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
