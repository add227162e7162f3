import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { usePreferenceSetsQuery } from '@/features/preferences/queries';
import { Button, Card, Notice, PillTabs, QueryView, Section } from '@/ui';

import { AgentCardSkeleton } from './AgentCardSkeleton';
import { AgentIdentity } from './AgentIdentity';
import type { LinkCandidate } from './LinkConfirmationSheet';
import { usePremiumAgentsQuery } from './queries';

interface PremiumAgentsProps {
  onChoose: (candidate: LinkCandidate) => void;
}

function PremiumAgentCards({ setId, onChoose }: PremiumAgentsProps & { setId?: string }) {
  const { t } = useLingui();
  const agentsQuery = usePremiumAgentsQuery(setId);
  return (
    <QueryView query={agentsQuery} skeleton={<AgentCardSkeleton />}>
      {({ items }) => (
        <View className="gap-3">
          {items.length === 0 && (
            <Notice
              icon="map-outline"
              tone="neutral"
              title={t`No premium agent serves this area yet.`}
              message={t`Any licensed agent can join Dormer and give you their code.`}
            />
          )}
          {items.map((agent) => {
            const agentName = agent.displayName;
            return (
              <Card key={agent.userId} className="gap-4">
                <AgentIdentity agent={agent} />
                <Button
                  label={t`Choose`}
                  accessibilityLabel={t`Choose ${agentName}`}
                  variant="tinted"
                  onPress={() => onChoose({ agent, request: { agentId: agent.userId } })}
                />
              </Card>
            );
          })}
        </View>
      )}
    </QueryView>
  );
}

export function PremiumAgents({ onChoose }: PremiumAgentsProps) {
  const { t } = useLingui();
  const sets = usePreferenceSetsQuery().data ?? [];
  const [isRequested, setIsRequested] = useState(false);
  const [selectedSetId, setSelectedSetId] = useState<string>();
  const setId = selectedSetId ?? sets[0]?.id;

  return (
    <Section
      title={t`Looking for one?`}
      subtitle={t`Meet up to three licensed agents who work where you’re searching. They see nothing about you until you choose.`}
    >
      {isRequested && setId && sets.length > 1 && (
        <PillTabs
          options={sets.map((set) => ({ value: set.id, label: set.name }))}
          value={setId}
          onChange={setSelectedSetId}
          className="-mx-4"
        />
      )}
      {isRequested ? (
        <PremiumAgentCards setId={setId} onChoose={onChoose} />
      ) : (
        <Button
          label={t`Match me with a premium agent`}
          icon="star-outline"
          variant="secondary"
          onPress={() => setIsRequested(true)}
        />
      )}
    </Section>
  );
}
