import { useLingui } from '@lingui/react/macro';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { View, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWrites } from '@/offline';
import { useCurrentUser } from '@/session';
import { EmptyState, navigateBack, QueryView, Screen, ScrollBody, Skeleton } from '@/ui';

import { listBubbles, type Bubble } from './bubbles';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useHistoryQuery, useThreadsQuery } from './queries';
import { messageWrite } from './queuedWrites';
import { ThreadActions } from './ThreadActions';
import { ThreadHeader } from './ThreadHeader';
import type { Thread } from './threadHistory';
import { useReadReceipt } from './useReadReceipt';

function BubbleSkeletons() {
  return (
    <View className="gap-3 pt-4">
      <Skeleton className="h-11 w-3/5 rounded-xl" />
      <Skeleton className="h-16 w-2/3 self-end rounded-xl" />
      <Skeleton className="h-40 w-3/5 rounded-xl" />
      <Skeleton className="h-11 w-2/5 self-end rounded-xl" />
    </View>
  );
}

function ClosedThread() {
  const { t } = useLingui();
  return (
    <Screen backFallback="/messages">
      <EmptyState
        icon="chatbubbles-outline"
        tone="neutral"
        title={t`This conversation is closed`}
        message={t`Messages are open only while a buyer and an agent are linked.`}
        action={{ label: t`Go back`, onPress: () => navigateBack('/messages') }}
      />
    </Screen>
  );
}

function FirstMessagePrompt({ thread }: { thread: Thread }) {
  const { t } = useLingui();
  const { displayName: name, role } = thread.counterpart;
  return (
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title={t`Say hello to ${name}`}
      message={
        role === 'agent'
          ? t`Ask a question, or open any home and share it here.`
          : t`Introduce yourself, or open one of their matches and share it here.`
      }
    />
  );
}

export function ThreadScreen() {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  const user = useCurrentUser();
  const insets = useSafeAreaInsets();
  const historyQuery = useHistoryQuery(threadId);
  const listedThread = useThreadsQuery().items.find(({ id }) => id === threadId);
  const writes = useWrites(messageWrite).filter(({ payload }) => payload.threadId === threadId);
  const list = useRef<FlatList<Bubble>>(null);
  const [actions, setActions] = useState<{ visible: boolean; bubble?: Bubble }>({ visible: false });

  const history = historyQuery.data;
  useReadReceipt(history?.thread);
  if (history === null) return <ClosedThread />;

  // With the list's copy, a thread that was never opened can still be written to offline.
  const thread = history?.thread ?? listedThread;
  const bubbles = listBubbles({
    userId: user.id,
    messages: history?.items ?? [],
    writes,
    receiptSequence: thread?.receiptSequence ?? 0,
  });

  function sendText(text: string) {
    messageWrite.enqueue({ id: randomUUID(), threadId, text });
    list.current?.scrollToOffset({ offset: 0 });
  }

  function openActions(bubble?: Bubble) {
    const hasActions = !bubble || bubble.text || bubble.state === 'received';
    if (hasActions) setActions({ visible: true, bubble });
  }

  return (
    <Screen
      backFallback="/messages"
      header={thread && <ThreadHeader thread={thread} onOpenActions={() => openActions()} />}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        {thread && bubbles.length > 0 ? (
          <MessageList
            ref={list}
            thread={thread}
            bubbles={bubbles}
            olderCursor={history?.nextCursor}
            onOpenActions={openActions}
          />
        ) : (
          <ScrollBody>
            <QueryView query={historyQuery} skeleton={<BubbleSkeletons />}>
              {() => thread && <FirstMessagePrompt thread={thread} />}
            </QueryView>
          </ScrollBody>
        )}
        {thread && <Composer key={threadId} threadId={threadId} onSend={sendText} />}
      </KeyboardAvoidingView>
      {thread && (
        <ThreadActions
          thread={thread}
          {...actions}
          onClose={() => setActions({ ...actions, visible: false })}
        />
      )}
    </Screen>
  );
}
