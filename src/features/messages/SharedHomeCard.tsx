import { View } from 'react-native';

import type { Schemas } from '@/api';
import { formatStreet, openProperty } from '@/features/property-card';
import { CoverPhoto } from '@/features/property-card/CoverPhoto';
import { PriceAndFacts } from '@/features/property-card/PriceAndFacts';
import { PropertyBadges } from '@/features/property-card/PropertyBadges';
import { describeProperty } from '@/features/property-card/propertyText';
import { shadows } from '@/theme';
import { Text, Touchable, useIsLargeText } from '@/ui';

interface SharedHomeCardProps {
  property: Schemas['PropertySummary'];
  /** The client, when an agent is looking. */
  buyerId?: string;
  onLongPress?: () => void;
}

export function SharedHomeCard({ property, buyerId, onLongPress }: SharedHomeCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      feedback="card"
      accessibilityLabel={describeProperty(property)}
      onPress={() => openProperty(property.id, { buyerId })}
      onLongPress={onLongPress}
      className={`rounded-xl bg-surface ${isLargeText ? 'w-[90%]' : 'w-64 max-w-[80%]'}`}
      style={shadows.card}
    >
      <CoverPhoto property={property} className="aspect-[3/2] rounded-t-xl" />
      <View className="gap-0.5 p-3">
        <PriceAndFacts property={property} />
        <Text variant="footnote" color="secondary" numberOfLines={2}>
          {formatStreet(property)}
        </Text>
        <PropertyBadges property={property} className="mt-1" />
      </View>
    </Touchable>
  );
}
