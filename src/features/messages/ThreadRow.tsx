import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { formatStreet } from '@/features/property-card';
import { formatRelativeTime } from '@/lib';
import { useWrites } from '@/offline';
import { shadows } from '@/theme';
import { Avatar, CountBadge, Text, Touchable, useIsLargeText } from '@/ui';

import { messageWrite } from './queuedWrites';
import type { Thread } from './threadHistory';
import { openThread } from './useOpenThread';

function usePreview({ id, lastMessage, counterpart }: Thread) {
  const { t } = useLingui();
  const writes = useWrites(messageWrite).filter(({ payload }) => payload.threadId === id);
  if (writes.some((write) => write.refusal)) {
    return { text: t`A message wasn’t sent`, hasFailed: true };
  }
  const pendingMessage = writes.at(-1)?.payload;
  const message = pendingMessage ?? lastMessage;
  if (!message) return { text: t`No messages yet. Say hello.` };

  const street = message.property ? formatStreet(message.property) : '';
  const content = message.text.replace(/\s+/g, ' ') || t`Shared ${street}`;
  if (pendingMessage) return { text: t`Sending: ${content}` };
  return { text: lastMessage?.senderId === counterpart.id ? content : t`You: ${content}` };
}

export function ThreadRow({ thread }: { thread: Thread }) {
  const { counterpart, lastMessage, unreadCount } = thread;
  const preview = usePreview(thread);
  const isLargeText = useIsLargeText();
  const isUnread = unreadCount > 0;
  const age = lastMessage && formatRelativeTime(lastMessage.sentAt);
  const unreadLabel =
    isUnread && plural(unreadCount, { one: '# unread message', other: '# unread messages' });
  const previewColor = isUnread ? 'primary' : 'secondary';

  return (
    <Touchable
      feedback="row"
      accessibilityLabel={[counterpart.displayName, unreadLabel, preview.text, age]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openThread(thread.id)}
      className="flex-row items-center gap-3 rounded-lg bg-surface p-3.5"
      style={shadows.card}
    >
      {!isLargeText && <Avatar name={counterpart.displayName} />}
      <View className="flex-1 gap-0.5">
        <View className={isLargeText ? '' : 'flex-row items-center gap-2'}>
          <Text
            weight={isUnread ? 'bold' : 'semibold'}
            numberOfLines={isLargeText ? 2 : 1}
            className="shrink grow"
          >
            {counterpart.displayName}
          </Text>
          <Text variant="caption" color={isUnread ? 'accentText' : 'muted'}>
            {age}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="subhead"
            color={preview.hasFailed ? 'danger' : previewColor}
            numberOfLines={2}
            className="flex-1"
          >
            {preview.text}
          </Text>
          {isUnread && <CountBadge count={unreadCount} />}
        </View>
      </View>
    </Touchable>
  );
}
