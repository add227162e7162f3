import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { View } from 'react-native';

import { getDevice } from '@/device';
import { Button, showToast, Text } from '@/ui';

import { useAgentProfileQuery } from './queries';

/** The code by which buyers link to the signed-in agent. */
export function AgentCodeCard() {
  const { t } = useLingui();
  const agentCode = useAgentProfileQuery().data?.agentCode;
  if (!agentCode) return null;

  async function copyCode(code: string) {
    await setStringAsync(code);
    showToast({ message: t`Code copied` });
  }

  function shareCode(code: string) {
    const url = createURL('agent-link', { queryParams: { code } });
    void getDevice().shareText(
      t`Let’s find your home together on Dormer. Once you have the app, open ${url} or enter my code under Profile, Your agent: ${code}`,
    );
  }

  return (
    <View className="gap-4 rounded-xl bg-night p-5">
      <View className="items-center gap-1">
        <Text variant="overline" color="amber">
          {t`Your agent code`}
        </Text>
        <Text
          variant="title1"
          color="white"
          selectable
          accessibilityLabel={[...agentCode].join(' ')}
          maxFontSizeMultiplier={1.3}
          style={{ letterSpacing: 4 }}
        >
          {agentCode}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t`Copy`}
          icon="copy-outline"
          variant="translucent"
          size="small"
          className="grow"
          onPress={() => copyCode(agentCode)}
        />
        <Button
          label={t`Share`}
          icon="share-outline"
          variant="light"
          size="small"
          className="grow"
          onPress={() => shareCode(agentCode)}
        />
      </View>
    </View>
  );
}
