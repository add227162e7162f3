import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Avatar, IconButton, navigateBack, Text, useIsLargeText } from '@/ui';

import type { Thread } from './threadHistory';

interface ThreadHeaderProps {
  thread: Thread;
  onOpenActions: () => void;
}

export function ThreadHeader({ thread: { counterpart }, onOpenActions }: ThreadHeaderProps) {
  const { t } = useLingui();
  const isLargeText = useIsLargeText();
  return (
    <View className="min-h-14 flex-row items-center border-b border-border px-1 py-1.5">
      <IconButton icon="chevron-back" label={t`Back`} onPress={() => navigateBack('/messages')} />
      {!isLargeText && <Avatar name={counterpart.displayName} />}
      <View className={`flex-1 ${isLargeText ? '' : 'pl-3'}`}>
        <Text variant="title3" accessibilityRole="header" numberOfLines={1}>
          {counterpart.displayName}
        </Text>
        <Text variant="footnote" color="muted">
          {counterpart.role === 'agent' ? t`Your agent` : t`Your client`}
        </Text>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={t`Conversation options`}
        onPress={onOpenActions}
      />
    </View>
  );
}
