import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { propertyTypeLabels } from '@/features/property/labels';
import { formatPrice } from '@/lib';
import { shadows } from '@/theme';
import { BarTextScale, Icon, Text, Touchable, useIsLargeText } from '@/ui';

import { CoverPhoto } from './CoverPhoto';
import { openProperty, type PropertyContext } from './openProperty';
import { PropertyBadges } from './PropertyBadges';
import { PropertyFacts } from './PropertyFacts';
import { describeProperty, formatStreet } from './propertyText';
import { ScoreBadge } from './ScoreBadge';

interface PropertyCardProps extends PropertyContext {
  property: Schemas['PropertySummary'];
  score?: number;
  reason?: string;
  /** Says what learning lifted this home for. */
  learnedNote?: string;
  /** Buttons. They stay outside the pressable area so that screen readers reach them. */
  footer?: ReactNode;
}

function PhotoCounter({ count }: { count: number }) {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-black/60 px-2 py-1">
      <Icon name="images-outline" size={12} color="white" />
      <Text variant="caption" weight="medium" color="white">
        {count}
      </Text>
    </View>
  );
}

export function PropertyCard({
  property,
  score,
  reason,
  learnedNote,
  footer,
  ...context
}: PropertyCardProps) {
  const { t } = useLingui();
  const isLargeText = useIsLargeText();

  return (
    <View className="rounded-xl bg-surface" style={shadows.card}>
      <Touchable
        feedback="card"
        accessibilityLabel={describeProperty(property, score, reason)}
        onPress={() => openProperty(property.id, context)}
      >
        <CoverPhoto property={property} className="aspect-[3/2] rounded-t-xl">
          <BarTextScale>
            {score !== undefined && <ScoreBadge score={score} className="absolute left-3 top-3" />}
            <View className="absolute inset-x-3 bottom-3 flex-row items-end gap-2">
              <View className="flex-1">
                <PropertyBadges property={property} />
              </View>
              {property.photoCount > 1 && <PhotoCounter count={property.photoCount} />}
            </View>
          </BarTextScale>
        </CoverPhoto>
        <View className="gap-1.5 px-4 py-3.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="title2" weight="bold">
              {formatPrice(property.price)}
            </Text>
            <Text variant="footnote" color="muted">
              {t(propertyTypeLabels[property.type])}
            </Text>
          </View>
          <PropertyFacts property={property} />
          <Text variant="subhead" color="secondary" numberOfLines={isLargeText ? 3 : 1}>
            {[formatStreet(property), property.city].filter(Boolean).join(', ')}
          </Text>
          {reason ? (
            <View className="mt-1 flex-row gap-2 rounded-md bg-accent-tint px-3 py-2">
              <Icon name="checkmark-circle" size={17} color="accentText" />
              <Text variant="footnote" numberOfLines={isLargeText ? 5 : 2} className="flex-1">
                {reason}
              </Text>
            </View>
          ) : null}
          {learnedNote ? (
            <View className="flex-row items-center gap-1.5">
              <Icon name="trending-up" size={15} color="success" />
              <Text variant="footnote" weight="medium" color="success" className="flex-1">
                {learnedNote}
              </Text>
            </View>
          ) : null}
          {property.listOffice ? (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {property.listOffice}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {footer && <View className="border-t border-border">{footer}</View>}
    </View>
  );
}
