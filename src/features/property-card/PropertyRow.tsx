import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { shadows } from '@/theme';
import { Text, Touchable } from '@/ui';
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
}

/** The compact card. A press opens the home unless `onPress` replaces that. */
export function PropertyRow({
  property,
  score,
  caption,
  trailing,
  flat = false,
  setId,
  buyerId,
  ...touchableProps
}: PropertyRowProps) {
  return (
    <View className="flex-row items-center rounded-lg bg-surface" style={!flat && shadows.card}>
      <Touchable
        feedback="row"
        accessibilityLabel={describeProperty(property, score, caption)}
        {...touchableProps}
        onPress={touchableProps.onPress ?? (() => openProperty(property.id, { setId, buyerId }))}
        className={`flex-1 flex-row items-center gap-3 p-2.5 ${trailing ? 'pr-0' : ''}`}
      >
        <CoverPhoto property={property} className="h-[88px] w-[88px] rounded-md">
          {score !== undefined && (
            <ScoreBadge score={score} compact className="absolute left-1 top-1" />
          )}
        </CoverPhoto>
        <View className="flex-1 gap-0.5">
          <PriceAndFacts property={property} />
          <Text variant="footnote" color="secondary" numberOfLines={1}>
            {formatStreet(property)}
          </Text>
          {caption ? (
            <Text variant="caption" color="muted" numberOfLines={2}>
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
