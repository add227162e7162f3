import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { FormScreen, navigateBack, QueryView, Text } from '@/ui';

import { AgentCardSkeleton } from './AgentCardSkeleton';
import { AgentCodeForm } from './AgentCodeForm';
import { LinkConfirmationSheet, type LinkCandidate } from './LinkConfirmationSheet';
import { LinkedAgent } from './LinkedAgent';
import { PremiumAgents } from './PremiumAgents';
import { useAgentLinkQuery } from './queries';

/**
 * With `returnTo=back`, linking returns to the form that the screen was pushed over. `code` comes
 * from an agent's invitation link, and fills the code field.
 */
export function AgentLinkScreen() {
  const { t } = useLingui();
  const { returnTo, code } = useLocalSearchParams<{ returnTo?: string; code?: string }>();
  const linkQuery = useAgentLinkQuery();
  const [candidate, setCandidate] = useState<LinkCandidate | null>(null);

  function finishConfirmation(isLinked: boolean) {
    setCandidate(null);
    if (isLinked && returnTo === 'back') navigateBack('/profile');
  }

  return (
    <FormScreen title={t`Your agent`} backFallback="/profile">
      <QueryView query={linkQuery} skeleton={<AgentCardSkeleton />}>
        {(link) =>
          link ? (
            <LinkedAgent link={link} />
          ) : (
            <View className="gap-6">
              <Text color="secondary">
                {t`An agent books your showings, takes your offers to the seller and answers your questions here in Dormer.`}
              </Text>
              <AgentCodeForm key={code} initialCode={code} onFound={setCandidate} />
              <PremiumAgents onChoose={setCandidate} />
            </View>
          )
        }
      </QueryView>
      {candidate && <LinkConfirmationSheet candidate={candidate} onClosed={finishConfirmation} />}
    </FormScreen>
  );
}
