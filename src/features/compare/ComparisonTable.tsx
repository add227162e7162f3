import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { formatStreet, openProperty } from '@/features/property-card';
import { CoverPhoto } from '@/features/property-card/CoverPhoto';
import {
  BarTextScale,
  Card,
  Divider,
  GroupedList,
  ScrollBody,
  Skeleton,
  Text,
  Touchable,
  useIsLargeText,
} from '@/ui';

import { buildComparisonRows, type ComparisonRow } from './comparisonRows';

type Property = Schemas['PropertySummary'];

const SKELETON_ROW_COUNT = 7;

function ColumnHeaders({ properties }: { properties: Property[] }) {
  return (
    <View className="flex-row gap-2 px-8 pb-3 pt-1">
      {properties.map((property) => (
        <Touchable
          key={property.id}
          feedback="card"
          accessibilityLabel={formatStreet(property)}
          onPress={() => openProperty(property.id)}
          className="flex-1 gap-1.5"
        >
          <CoverPhoto property={property} className="aspect-[3/2] rounded-md" />
          <BarTextScale>
            <Text variant="footnote" weight="semibold" numberOfLines={2}>
              {formatStreet(property)}
            </Text>
          </BarTextScale>
        </Touchable>
      ))}
    </View>
  );
}

/** `streets` names each column. Large text gets a line for each home instead of a column. */
function FactRow({ row, streets }: { row: ComparisonRow; streets: string[] }) {
  const { t } = useLingui();
  const isStacked = useIsLargeText();
  return (
    <View accessible className="gap-0.5 px-4 py-2.5">
      <Text variant={isStacked ? 'bodyStrong' : 'caption'} color={isStacked ? 'primary' : 'muted'}>
        {row.label}
      </Text>
      <View className={`gap-2 ${isStacked ? '' : 'flex-row'}`}>
        {row.cells.map(({ text, isBest }, index) => (
          <View key={index} className={isStacked ? '' : 'flex-1'}>
            {isStacked && (
              <Text variant="caption" color="muted" numberOfLines={1} aria-hidden>
                {streets[index]}
              </Text>
            )}
            <Text
              variant="subhead"
              weight={isBest ? 'bold' : 'regular'}
              color={isBest ? 'success' : 'primary'}
              accessibilityLabel={`${streets[index]}: ${text ?? t`Not listed`}`}
            >
              {text ?? '–'}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** The photos stay in place while the facts scroll beneath them. */
export function ComparisonTable({ properties }: { properties: Property[] }) {
  const { t } = useLingui();
  const streets = properties.map(formatStreet);
  return (
    <>
      <ColumnHeaders properties={properties} />
      <ScrollBody>
        <GroupedList footer={t`Bold marks the lowest cost, or the largest or newest home.`}>
          {buildComparisonRows(properties).map((row) => (
            <FactRow key={row.label} row={row} streets={streets} />
          ))}
        </GroupedList>
      </ScrollBody>
    </>
  );
}

export function ComparisonSkeleton({ columnCount }: { columnCount: number }) {
  function renderColumns(className: string) {
    return (
      <View className="flex-row gap-2 px-4">
        {Array.from({ length: columnCount }, (_, index) => (
          <View key={index} className="flex-1">
            <Skeleton className={className} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <View className="-mt-1 gap-2">
      {renderColumns('aspect-[3/2] rounded-md')}
      {renderColumns('h-4 w-4/5')}
      <Card padded={false} className="mt-3">
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} className="gap-2 pb-3">
            <Divider className={index === 0 ? 'opacity-0' : 'ml-4'} />
            <Skeleton className="ml-4 mt-1 h-3 w-20" />
            {renderColumns('h-4 w-3/5')}
          </View>
        ))}
      </Card>
    </View>
  );
}
