import { View } from 'react-native';

import type { Schemas } from '@/api';
import { Card, Text, useIsLargeText } from '@/ui';

import { CoverPhoto } from './CoverPhoto';
import { openProperty, type PropertyContext } from './openProperty';
import { PriceAndFacts } from './PriceAndFacts';
import { PropertyBadges } from './PropertyBadges';
import { describeProperty, formatStreet } from './propertyText';

interface PropertyTileProps extends PropertyContext {
  property: Schemas['PropertySummary'];
  note: string;
}

/** The narrow card of a horizontal row. */
export function PropertyTile({ property, note, ...context }: PropertyTileProps) {
  const width = useIsLargeText() ? 'w-72' : 'w-60';
  return (
    <Card
      padded={false}
      accessibilityLabel={describeProperty(property, undefined, note)}
      onPress={() => openProperty(property.id, context)}
      className={width}
    >
      <CoverPhoto property={property} className="aspect-[3/2] rounded-t-lg">
        <PropertyBadges property={property} className="absolute inset-x-2 bottom-2" />
      </CoverPhoto>
      <View className="gap-0.5 p-3">
        <PriceAndFacts property={property} />
        <Text variant="footnote" color="secondary" numberOfLines={1}>
          {formatStreet(property)}
        </Text>
        <Text variant="footnote" weight="semibold" color="warning" className="mt-1">
          {note}
        </Text>
      </View>
    </Card>
  );
}
