import { useLingui } from '@lingui/react/macro';
import type { Ref } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';

import { useCurrentUser } from '@/session';
import { useTheme } from '@/theme';
import { Button } from '@/ui';

import type { Bubble } from './bubbles';
import { MessageBubble } from './MessageBubble';
import { useOlderMessagesMutation } from './queries';
import type { Thread } from './threadHistory';

interface MessageListProps {
  thread: Thread;
  bubbles: Bubble[];
  olderCursor?: string | null;
  onOpenActions: (bubble: Bubble) => void;
  ref: Ref<FlatList<Bubble>>;
}

/** Within this distance of the newest message, the list follows new ones. */
const AUTOSCROLL_DISTANCE = 120;

// FlashList 2.0 has no inverted mode, which keeps the newest message above the keyboard.
export function MessageList({
  thread,
  bubbles,
  olderCursor,
  onOpenActions,
  ref,
}: MessageListProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { role } = useCurrentUser();
  const olderMessages = useOlderMessagesMutation(thread.id);

  function loadOlderMessages() {
    if (olderCursor) olderMessages.mutate(olderCursor);
  }

  const olderMessagesStatus = olderMessages.isError ? (
    <Button
      label={t`Couldn’t load earlier messages. Try again`}
      variant="text"
      size="small"
      onPress={loadOlderMessages}
    />
  ) : (
    <View className="py-4">
      <ActivityIndicator accessibilityLabel={t`Loading earlier messages`} color={colors.muted} />
    </View>
  );

  return (
    <FlatList
      ref={ref}
      inverted
      testID="message-list"
      data={bubbles}
      keyExtractor={(bubble) => bubble.id}
      renderItem={({ item }) => (
        <MessageBubble
          bubble={item}
          counterpartName={thread.counterpart.displayName}
          buyerId={role === 'agent' ? thread.buyerId : undefined}
          onOpenActions={onOpenActions}
        />
      )}
      initialNumToRender={15}
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: AUTOSCROLL_DISTANCE,
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={loadOlderMessages}
      ListFooterComponent={olderCursor ? olderMessagesStatus : null}
    />
  );
}
