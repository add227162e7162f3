import { useLingui } from '@lingui/react/macro';
import { useWindowDimensions, View } from 'react-native';

import { Avatar, Badge, Icon, Text } from '@/ui';

import type { AgentSummary } from './queries';

/** In a narrower window, a long name has no room beside the avatar and would break mid-word. */
const MIN_ROW_WIDTH = 360;

interface AgentIdentityProps {
  agent: AgentSummary;
  isVerified?: boolean;
}

export function AgentIdentity({ agent, isVerified = true }: AgentIdentityProps) {
  const { t } = useLingui();
  const { licenseState, licenseNo } = agent;
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_WIDTH;
  return (
    <View className={isRow ? 'flex-row items-center gap-3.5' : 'gap-2'}>
      <Avatar name={agent.displayName} size={isRow ? 64 : 44} />
      <View className={`gap-0.5 ${isRow ? 'flex-1' : ''}`}>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="title3" className="shrink">
            {agent.displayName}
          </Text>
          {agent.premium && <Badge label={t`Premium`} tone="warning" icon="star" />}
        </View>
        <Text variant="subhead" color="secondary">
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
