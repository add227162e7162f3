import { useLingui } from '@lingui/react/macro';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { isOffline, type Schemas } from '@/api';
import { PropertyRow } from '@/features/property-card';
import { useCurrentUser } from '@/session';
import { Button, Sheet, showToast, TextField } from '@/ui';

import { MAX_MESSAGE_LENGTH } from './Composer';
import { formatThreadId, useThreadsQuery } from './queries';
import { messageWrite } from './queuedWrites';
import { RecipientPicker } from './RecipientPicker';
import type { Thread } from './threadHistory';
import { openThread } from './useOpenThread';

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
