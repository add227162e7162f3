import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';

import { useTriageListQuery } from '@/features/triage/queries';
import { EmptyState, navigateBack, PlaceholderScreen, Screen, ScrollBody } from '@/ui';

import { ComparisonSkeleton, ComparisonTable } from './ComparisonTable';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from './limits';

export function CompareScreen() {
  const { t } = useLingui();
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const propertyIds = ids.split(',', MAX_COMPARED_COUNT);
  const queries = [
    useTriageListQuery('viewFirst'),
    useTriageListQuery('saved'),
    useTriageListQuery('dismissed'),
  ];
  const items = queries.flatMap((query) => query.items);
  const properties = propertyIds.flatMap(
    (id) => items.find((item) => item.property.id === id)?.property ?? [],
  );
  const unloadedQueries = queries.filter((query) => query.data === undefined);

  if (unloadedQueries[0] && properties.length < propertyIds.length) {
    const { error } = unloadedQueries[0];
    const refetch = () => unloadedQueries.forEach((query) => void query.refetch());
    return (
      <PlaceholderScreen
        title={t`Compare`}
        query={{ error, refetch }}
        skeleton={
          <ComparisonSkeleton columnCount={Math.max(propertyIds.length, MIN_COMPARED_COUNT)} />
        }
      />
    );
  }
  return (
    <Screen title={t`Compare`} backFallback="/saved">
      {properties.length >= MIN_COMPARED_COUNT ? (
        <ComparisonTable properties={properties} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="swap-horizontal"
            title={t`Choose homes to compare`}
            message={t`Pick two or three of your saved homes to see them side by side.`}
            action={{ label: t`Go to your homes`, onPress: () => navigateBack('/saved') }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
