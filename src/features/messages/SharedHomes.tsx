import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { PropertyRow } from '@/features/property-card';
import { Section } from '@/ui';

import { useHistoryQuery } from './queries';
import type { Message, Thread } from './threadHistory';

const MAX_HOME_COUNT = 10;

function listLatestShares(messages: Message[]) {
  const shares = messages.flatMap(({ property, senderId }) =>
    property ? [{ property, senderId }] : [],
  );
  return shares
    .filter(
      (share, index) =>
        index === shares.findIndex(({ property }) => property.id === share.property.id),
    )
    .slice(0, MAX_HOME_COUNT);
}

/** The homes most recently shared in a thread. */
export function SharedHomes({ thread }: { thread: Thread }) {
  const { t } = useLingui();
  const shares = listLatestShares(useHistoryQuery(thread.id).data?.items ?? []);
  const { id: counterpartId, displayName: name } = thread.counterpart;
  if (shares.length === 0) return null;

  return (
    <View className="pt-7">
      <Section title={t`Recently shared`}>
        {shares.map(({ property, senderId }) => (
          <PropertyRow
            key={property.id}
            property={property}
            caption={senderId === counterpartId ? t`From ${name}` : t`You shared this`}
          />
        ))}
      </Section>
    </View>
  );
}
