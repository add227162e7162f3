import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { hasErrorStatus } from '@/api';
import { formatStreet } from '@/features/property-card';
import { setTriageState, useTriageState } from '@/features/triage';
import { useCurrentUser } from '@/session';
import { Button, EmptyState, navigateBack, PlaceholderScreen, Screen, ScrollBody } from '@/ui';

import { PropertyLoadingScreen } from './PropertySkeleton';
import { PropertyView } from './PropertyView';
import { useCachedSummary, usePropertyQuery, type PropertySummary } from './queries';
import { recordOpen } from './queuedWrites';

function RemoveFromBoardButton({ property }: { property: PropertySummary }) {
  const { t } = useLingui();
  const state = useTriageState(property.id);
  if (state === null) return null;
  return (
    <Button
      variant="text"
      label={t`Remove from my homes`}
      className="mt-2"
      onPress={() => setTriageState(property, null, { previousState: state })}
    />
  );
}

/** `property` is undefined when the server does not know the id. */
function RemovedListing({ property }: { property: PropertySummary | undefined }) {
  const { t } = useLingui();
  const { role } = useCurrentUser();
  const street = property?.address && formatStreet(property);

  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon="eye-off-outline"
          tone="neutral"
          title={t`This listing is no longer available`}
          message={
            street
              ? t`${street} was removed from Dormer, so we can’t show its details.`
              : t`It was removed from Dormer, so we can’t show its details.`
          }
          action={{ label: t`Go back`, onPress: () => navigateBack() }}
        >
          {property && role === 'buyer' && <RemoveFromBoardButton property={property} />}
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}

export function PropertyScreen() {
  const { propertyId, setId, buyerId } = useLocalSearchParams<{
    propertyId: string;
    setId?: string;
    buyerId?: string;
  }>();
  const { role } = useCurrentUser();
  const query = usePropertyQuery(propertyId);
  const summary = useCachedSummary(propertyId);
  const property = query.data ?? summary;

  useEffect(() => {
    if (role === 'buyer') recordOpen.enqueue({ propertyId, setId });
  }, [role, propertyId, setId]);

  // A malformed id in a link is a 422.
  if (hasErrorStatus(query.error, 404, 422)) return <RemovedListing property={undefined} />;
  if (!property)
    return query.error ? <PlaceholderScreen query={query} /> : <PropertyLoadingScreen />;
  if (property.status === 'hidden' && role !== 'operator') {
    return <RemovedListing property={property} />;
  }
  return <PropertyView property={property} query={query} setId={setId} buyerId={buyerId} />;
}
