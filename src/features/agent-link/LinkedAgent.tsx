import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { useOpenThread } from '@/features/messages';
import { formatDate } from '@/lib';
import { Button, Card, Notice, Text } from '@/ui';

import { AgentIdentity } from './AgentIdentity';
import { ContactButtons } from './ContactButtons';
import type { AgentLink } from './queries';
import { SharedDataList } from './SharedDataList';
import { useUnlinkAgent } from './useUnlinkAgent';

export function LinkedAgent({ link }: { link: AgentLink }) {
  const { t } = useLingui();
  const { agent, isPaused } = link;
  const openThread = useOpenThread();
  const { unlinkAgent, isPending } = useUnlinkAgent(agent.displayName);
  const date = formatDate(link.since);

  return (
    <View className="gap-4">
      {isPaused && (
        <Notice
          tone="warning"
          title={t`Sharing is paused`}
          message={t`Your agent’s license isn’t verified right now, so they can’t see your sets or take requests. You can wait, or unlink and choose someone else.`}
        />
      )}
      <Card className="gap-4">
        <AgentIdentity agent={agent} isVerified={!isPaused} />
        {!isPaused && (
          <View className="flex-row flex-wrap items-center gap-2">
            <Button
              label={t`Message`}
              icon="chatbubble-outline"
              className="grow"
              onPress={() => openThread()}
            />
            <ContactButtons name={agent.displayName} phone={agent.phone} email={agent.email} />
          </View>
        )}
      </Card>
      {!isPaused && (
        <Card>
          <SharedDataList title={t`What your agent sees`} />
        </Card>
      )}
      <View>
        <Button
          label={t`Unlink agent`}
          variant="dangerText"
          loading={isPending}
          onPress={unlinkAgent}
        />
        <Text variant="footnote" color="muted" className="text-center">
          {t`Linked since ${date}`}
        </Text>
      </View>
    </View>
  );
}
