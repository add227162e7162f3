import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatNumber } from '@/lib';
import { defineAccountValue } from '@/storage';
import { fontFamilies, textStyles, useTheme } from '@/theme';
import { IconButton, Text } from '@/ui';

export const MAX_MESSAGE_LENGTH = 2000;

function defineDraft(threadId: string) {
  return defineAccountValue<string>(`messageDraft.${threadId}`);
}

interface ComposerProps {
  threadId: string;
  onSend: (text: string) => void;
}

/** Unsent text is stored, so it is still there after leaving the thread or restarting. */
export function Composer({ threadId, onSend }: ComposerProps) {
  const { t } = useLingui();
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState(() => defineDraft(threadId).get() ?? '');
  const trimmedText = text.trim();
  // `maxLength` would silently cut a pasted text.
  const excessLength = [...trimmedText].length - MAX_MESSAGE_LENGTH;
  const excessCount = formatNumber(excessLength);

  function changeText(nextText: string) {
    setText(nextText);
    if (nextText) defineDraft(threadId).set(nextText);
    else defineDraft(threadId).remove();
  }

  function sendText() {
    onSend(trimmedText);
    changeText('');
  }

  return (
    <View
      className="gap-1 border-t border-border bg-surface pl-4 pr-3 pt-2"
      style={{ paddingBottom: insets.bottom + 8 }}
    >
      {excessLength > 0 && (
        <Text variant="footnote" color="danger" role="alert">
          {t`Too long to send. Shorten it by ${excessCount}.`}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          accessibilityLabel={t`Message`}
          placeholder={t`Message`}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          textAlignVertical="center"
          value={text}
          onChangeText={changeText}
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-xl border border-border bg-recessed px-4 py-2.5 outline-none"
          style={{
            color: colors.primary,
            fontFamily: fontFamilies.regular,
            fontSize: textStyles.body.fontSize,
          }}
        />
        <IconButton
          icon="arrow-up"
          label={t`Send`}
          variant="filled"
          disabled={!trimmedText || excessLength > 0}
          onPress={sendText}
        />
      </View>
    </View>
  );
}
