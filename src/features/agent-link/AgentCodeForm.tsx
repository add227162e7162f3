import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { getErrorMessage } from '@/api';
import { Button, Card, Text, TextField } from '@/ui';

import type { LinkCandidate } from './LinkConfirmationSheet';
import { errorMessages, useCodeLookupMutation } from './queries';

const AGENT_CODE_LENGTH = 8;

interface AgentCodeFormProps {
  initialCode?: string;
  onFound: (candidate: LinkCandidate) => void;
}

export function AgentCodeForm({ initialCode = '', onFound }: AgentCodeFormProps) {
  const { t } = useLingui();
  const [text, setText] = useState(initialCode);
  const [error, setError] = useState<string>();
  const lookUpCode = useCodeLookupMutation();

  function submitCode() {
    const agentCode = text.replace(/[\s-]/g, '');
    if (agentCode.length !== AGENT_CODE_LENGTH) {
      return setError(t`An agent code has ${AGENT_CODE_LENGTH} letters and digits.`);
    }
    lookUpCode.mutate(agentCode, {
      onSuccess: (agent) => {
        Keyboard.dismiss();
        onFound({ agent, request: { agentCode } });
      },
      onError: (lookupError) => setError(getErrorMessage(lookupError, errorMessages)),
    });
  }

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="title3" accessibilityRole="header">
          {t`Already have an agent?`}
        </Text>
        <Text variant="subhead" color="secondary">
          {t`Enter the code they gave you.`}
        </Text>
      </View>
      <TextField
        label={t`Agent code`}
        hideLabel
        placeholder={t`Agent code`}
        icon="key-outline"
        value={text}
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={submitCode}
      />
      <Button label={t`Find my agent`} loading={lookUpCode.isPending} onPress={submitCode} />
    </Card>
  );
}
