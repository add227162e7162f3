import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { propertyStatusLabels } from '@/features/property/labels';
import { formatCompactPrice } from '@/lib';
import { Badge } from '@/ui';

interface PropertyBadgesProps {
  property: Schemas['PropertySummary'];
  className?: string;
}

/** A status other than active or else a price cut, and the mark of a reported listing. */
export function PropertyBadges({ property, className = '' }: PropertyBadgesProps) {
  const { t } = useLingui();
  const { status, price, previousPrice, flaggedInaccurate } = property;
  const isActive = status === 'active';
  const hasPriceCut = isActive && previousPrice !== null && previousPrice > price;
  if (isActive && !hasPriceCut && !flaggedInaccurate) return null;

  const priceCut = formatCompactPrice((previousPrice ?? price) - price);
  return (
    <View className={`flex-row flex-wrap gap-1.5 ${className}`}>
      {!isActive && <Badge label={t(propertyStatusLabels[status])} tone="warning" />}
      {hasPriceCut && <Badge label={t`${priceCut} off`} tone="success" icon="arrow-down" />}
      {flaggedInaccurate && <Badge label={t`Inaccurate?`} tone="warning" icon="warning" />}
    </View>
  );
}
