import { useLingui } from '@lingui/react/macro';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { isOffline, type Schemas } from '@/api';
import { PropertyRow } from '@/features/property-card';
import { useCurrentUser } from '@/session';
import {
  Avatar,
  Button,
  QueryView,
  SearchField,
  Sheet,
  showToast,
  Text,
  TextField,
  Touchable,
} from '@/ui';

import { MAX_MESSAGE_LENGTH } from './Composer';
import { NoThreads } from './NoThreads';
import { formatThreadId, useThreadsQuery } from './queries';
import { messageWrite } from './queuedWrites';
import type { Thread } from './threadHistory';
import { openThread } from './useOpenThread';
import { useThreadSearch } from './useThreadSearch';

function RecipientPicker({
  onSelect,
  onLinkAgent,
}: {
  onSelect: (thread: Thread) => void;
  onLinkAgent: () => void;
}) {
  const { t } = useLingui();
  const isAgent = useCurrentUser().role === 'agent';
  const { searchText, setSearchText, search, query } = useThreadSearch();

  return (
    <View>
      {isAgent && (
        <SearchField label={t`Search clients`} value={searchText} onChange={setSearchText} />
      )}
      <QueryView query={query}>
        {() => query.items.length === 0 && <NoThreads search={search} onLinkAgent={onLinkAgent} />}
      </QueryView>
      {query.items.map((thread) => (
        <Touchable
          key={thread.id}
          feedback="row"
          accessibilityLabel={thread.counterpart.displayName}
          onPress={() => onSelect(thread)}
          className="flex-row items-center gap-3 py-2"
        >
          <Avatar name={thread.counterpart.displayName} />
          <Text weight="medium" className="flex-1">
            {thread.counterpart.displayName}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface ShareHomeSheetProps {
  property: Schemas['PropertySummary'];
  /** An agent's recipient. Without it, the agent picks a client. */
  buyerId?: string;
  visible: boolean;
  onClose: () => void;
}

/** Sends a home's card, with an optional note, to the buyer's agent or to an agent's client. */
export function ShareHomeSheet({ property, buyerId, visible, onClose }: ShareHomeSheetProps) {
  const { t } = useLingui();
  const user = useCurrentUser();
  const threads = useThreadsQuery().items;
  const [pickedThread, setPickedThread] = useState<Thread>();
  // The note outlives the sheet, so that closing it by accident loses nothing.
  const [note, setNote] = useState('');

  const isBuyer = user.role === 'buyer';
  const clientThreadId = buyerId ? formatThreadId(buyerId, user.id) : pickedThread?.id;
  const threadId = isBuyer ? threads[0]?.id : clientThreadId;
  const name = (pickedThread ?? threads.find(({ id }) => id === threadId))?.counterpart.displayName;

  function sendHome(recipientThreadId: string) {
    if (!visible) return;
    messageWrite.enqueue({
      id: randomUUID(),
      threadId: recipientThreadId,
      text: note.trim(),
      property,
    });
    setNote('');
    onClose();
    showToast({
      message: isOffline() ? t`It will be shared when you’re back online` : t`Home shared`,
      action: { label: t`View`, onPress: () => openThread(recipientThreadId) },
    });
  }

  function linkAgent() {
    onClose();
    router.push('/agent-link?returnTo=back');
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onClosed={() => setPickedThread(undefined)}
      title={name ? t`Share with ${name}` : t`Share this home`}
      footer={
        threadId && <Button label={t`Send`} icon="paper-plane" onPress={() => sendHome(threadId)} />
      }
    >
      {threadId ? (
        <>
          <View pointerEvents="none" className="rounded-lg border border-border">
            <PropertyRow property={property} accessibilityRole="summary" onPress={() => {}} />
          </View>
          <TextField
            multiline
            label={t`Note (optional)`}
            placeholder={t`What do you think of this one?`}
            maxLength={MAX_MESSAGE_LENGTH}
            value={note}
            onChangeText={setNote}
          />
        </>
      ) : (
        <RecipientPicker onSelect={setPickedThread} onLinkAgent={linkAgent} />
      )}
    </Sheet>
  );
}
