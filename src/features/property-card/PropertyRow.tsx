import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { shadows } from '@/theme';
import { Text, Touchable, useIsLargeText } from '@/ui';
import type { TouchableProps } from '@/ui/Touchable';

import { CoverPhoto } from './CoverPhoto';
import { openProperty, type PropertyContext } from './openProperty';
import { PriceAndFacts } from './PriceAndFacts';
import { PropertyBadges } from './PropertyBadges';
import { describeProperty, formatStreet } from './propertyText';
import { ScoreBadge } from './ScoreBadge';

interface PropertyRowProps extends PropertyContext, Omit<TouchableProps, 'children'> {
  property: Schemas['PropertySummary'];
  score?: number;
  caption?: string;
  /** Buttons. They stay outside the pressable area so that screen readers reach them. */
  trailing?: ReactNode;
  /** Drops the shadow, for a row inside another card. */
  flat?: boolean;
  showsPhoto?: boolean;
}

/** The compact card. A press opens the home unless `onPress` replaces that. */
export function PropertyRow({
  property,
  score,
  caption,
  trailing,
  flat = false,
  showsPhoto = true,
  setId,
  buyerId,
  ...touchableProps
}: PropertyRowProps) {
  const isStacked = useIsLargeText();
  return (
    <View className="flex-row items-center rounded-lg bg-surface" style={!flat && shadows.card}>
      <Touchable
        feedback="row"
        accessibilityLabel={describeProperty(property, score, caption)}
        {...touchableProps}
        onPress={touchableProps.onPress ?? (() => openProperty(property.id, { setId, buyerId }))}
        className={`flex-1 gap-3 p-2.5 ${isStacked ? '' : 'flex-row items-center'} ${trailing ? 'pr-0' : ''}`}
      >
        {showsPhoto && (
          <CoverPhoto
            property={property}
            className={`rounded-md ${isStacked ? 'h-28' : 'min-h-[88px] w-[88px] self-stretch'}`}
          >
            {score !== undefined && (
              <ScoreBadge score={score} compact className="absolute left-1 top-1" />
            )}
          </CoverPhoto>
        )}
        <View className={`gap-0.5 ${isStacked ? '' : 'flex-1'}`}>
          <PriceAndFacts property={property} />
          <Text variant="footnote" color="secondary" numberOfLines={isStacked ? 3 : 1}>
            {formatStreet(property)}
          </Text>
          {caption ? (
            <Text variant="caption" color="muted" numberOfLines={isStacked ? 4 : 2}>
              {caption}
            </Text>
          ) : null}
          <PropertyBadges property={property} className="mt-1" />
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}
