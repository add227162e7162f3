import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { ClientLetterTab } from '@/features/letters/ClientLetterTab';
import { useOpenThread } from '@/features/messages';
import { useMarkNotificationsRead } from '@/features/notifications';
import { ClientOffersTab } from '@/features/offers/ClientOffersTab';
import { ClientShowingsTab } from '@/features/showings/ClientShowingsTab';
import { EmptyState, IconButton, PillTabs, QueryView, Screen, ScrollBody } from '@/ui';

import { PreferencesSkeleton } from '../PipelineSkeletons';
import { useClientQuery, type Client } from '../queries';
import { ActivityTab } from './ActivityTab';
import { ContactSheet } from './ContactSheet';
import { MatchedTab } from './MatchedTab';
import { PreferencesTab } from './PreferencesTab';
import { useClearBadgeMutation } from './queries';
import { SavedTab } from './SavedTab';

// The tabs that can carry a badge come first, where a small screen shows them.
const TABS = [
  { name: 'preferences', label: msg`Preferences`, Content: PreferencesTab },
  { name: 'showings', label: msg`Showings`, Content: ClientShowingsTab },
  { name: 'offers', label: msg`Offers`, Content: ClientOffersTab },
  { name: 'letter', label: msg`Approval letter`, Content: ClientLetterTab },
  { name: 'matched', label: msg`Matched`, Content: MatchedTab },
  { name: 'saved', label: msg`Saved`, Content: SavedTab },
  { name: 'activity', label: msg`Activity`, Content: ActivityTab },
] as const;

/** Clears the badge of the tab on screen, also when a new one arrives while it is open. */
function useClearSeenBadge(client: Client, tabName: string): void {
  const isFocused = useIsFocused();
  const { mutate } = useClearBadgeMutation(client.buyerId);
  const clearBadge = useEffectEvent(mutate);
  const seenBadge = isFocused ? client.badges.find((badge) => badge === tabName) : undefined;

  useEffect(() => {
    if (seenBadge) clearBadge(seenBadge);
  }, [seenBadge, client.lastActivityAt]);
}

function ClientTabs({ client, tabName }: { client: Client; tabName?: string }) {
  const { t } = useLingui();
  const openThread = useOpenThread();
  const [isContactVisible, setIsContactVisible] = useState(false);
  const { buyerId, displayName } = client;
  const tab = TABS.find(({ name }) => name === tabName) ?? TABS[0];
  useClearSeenBadge(client, tab.name);
  useMarkNotificationsRead('newClient', buyerId);

  return (
    <Screen
      title={displayName}
      backFallback="/pipeline"
      actions={
        <>
          <IconButton
            icon="call-outline"
            label={t`Contact details`}
            variant="surface"
            onPress={() => setIsContactVisible(true)}
          />
          <IconButton
            icon="chatbubble"
            label={t`Message ${displayName}`}
            variant="filled"
            onPress={() => openThread(buyerId)}
          />
        </>
      }
    >
      <PillTabs
        options={TABS.map(({ name, label }) => ({
          value: name,
          label: t(label),
          hasDot: name !== tab.name && client.badges.some((badge) => badge === name),
        }))}
        value={tab.name}
        onChange={(name) => router.setParams({ tab: name })}
        className="pb-1"
      />
      <tab.Content buyerId={buyerId} />
      <ContactSheet
        client={client}
        visible={isContactVisible}
        onClose={() => setIsContactVisible(false)}
      />
    </Screen>
  );
}

export function ClientScreen() {
  const { t } = useLingui();
  const { buyerId, tab } = useLocalSearchParams<{ buyerId: string; tab?: string }>();
  const clientQuery = useClientQuery(buyerId);
  if (clientQuery.data) return <ClientTabs client={clientQuery.data} tabName={tab} />;

  return (
    <Screen title={t`Client`} backFallback="/pipeline">
      <ScrollBody>
        <QueryView query={clientQuery} skeleton={<PreferencesSkeleton />}>
          {() => (
            <EmptyState
              icon="lock-closed-outline"
              tone="neutral"
              title={t`No longer your client`}
              message={t`You can see a buyer’s sets and homes only while they’re linked to you.`}
              action={{ label: t`Back to pipeline`, onPress: () => router.dismissTo('/pipeline') }}
            />
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
