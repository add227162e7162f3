import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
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

  function shareCode() {
    void getDevice().shareText(
      t`Let’s find your home together on Dormer. In the app, open Profile, then Your agent, and enter my code: ${agentCode}`,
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
      <View className="flex-row gap-2">
        <Button
          label={t`Copy`}
          icon="copy-outline"
          variant="translucent"
          size="small"
          className="flex-1"
          onPress={() => copyCode(agentCode)}
        />
        <Button
          label={t`Share`}
          icon="share-outline"
          variant="light"
          size="small"
          className="flex-1"
          onPress={shareCode}
        />
      </View>
    </View>
  );
}
