import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { formatStreet, openProperty } from '@/features/property-card';
import { CoverPhoto } from '@/features/property-card/CoverPhoto';
import { useTriageListQuery } from '@/features/triage/queries';
import {
  Card,
  EmptyState,
  navigateBack,
  QueryView,
  Screen,
  ScrollBody,
  Text,
  Touchable,
} from '@/ui';

import { buildComparisonRows, type ComparisonRow } from './comparisonRows';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from './limits';

type Property = Schemas['PropertySummary'];

function ColumnHeaders({ properties }: { properties: Property[] }) {
  return (
    <View className="flex-row gap-2 px-7 pb-3 pt-1">
      {properties.map((property) => (
        <Touchable
          key={property.id}
          feedback="card"
          accessibilityLabel={formatStreet(property)}
          onPress={() => openProperty(property.id)}
          className="flex-1 gap-1.5"
        >
          <CoverPhoto property={property} className="aspect-[3/2] rounded-md" />
          <Text variant="footnote" weight="semibold" numberOfLines={2}>
            {formatStreet(property)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface FactRowProps {
  row: ComparisonRow;
  /** The street of each column. */
  streets: string[];
  isFirst: boolean;
}

function FactRow({ row, streets, isFirst }: FactRowProps) {
  const { t } = useLingui();
  return (
    <View accessible className={`gap-0.5 px-3 py-2.5 ${isFirst ? '' : 'border-t border-border'}`}>
      <Text variant="caption" color="muted">
        {row.label}
      </Text>
      <View className="flex-row gap-2">
        {row.cells.map(({ text, isBest }, index) => (
          <Text
            key={index}
            variant="callout"
            weight={isBest ? 'bold' : 'regular'}
            color={isBest ? 'success' : 'primary'}
            accessibilityLabel={`${streets[index]}: ${text ?? t`Not listed`}`}
            className="flex-1"
          >
            {text ?? '–'}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function CompareScreen() {
  const { t } = useLingui();
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const viewFirstQuery = useTriageListQuery('viewFirst');
  const items = [
    ...viewFirstQuery.items,
    ...useTriageListQuery('saved').items,
    ...useTriageListQuery('dismissed').items,
  ];
  const properties = ids
    .split(',', MAX_COMPARED_COUNT)
    .flatMap((id) => items.find((item) => item.property.id === id)?.property ?? []);

  if (properties.length < MIN_COMPARED_COUNT) {
    return (
      <Screen title={t`Compare`} backFallback="/saved">
        <ScrollBody>
          <QueryView query={viewFirstQuery}>
            {() => (
              <EmptyState
                icon="swap-horizontal"
                title={t`Choose homes to compare`}
                message={t`Pick two or three of your saved homes to see them side by side.`}
                action={{ label: t`Go to your homes`, onPress: () => navigateBack('/saved') }}
              />
            )}
          </QueryView>
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen title={t`Compare`} backFallback="/saved">
      <ColumnHeaders properties={properties} />
      <ScrollBody>
        <Text variant="footnote" color="muted" className="-mb-4 -mt-2 px-3">
          {t`Bold marks the lowest cost, or the largest or newest home.`}
        </Text>
        <Card padded={false}>
          {buildComparisonRows(properties).map((row, index) => (
            <FactRow
              key={row.label}
              row={row}
              streets={properties.map(formatStreet)}
              isFirst={index === 0}
            />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
