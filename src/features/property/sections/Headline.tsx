import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { formatLocality, formatStreet } from '@/features/property-card';
import { PropertyBadges } from '@/features/property-card/PropertyBadges';
import { formatPrice } from '@/lib';
import { Badge, Text } from '@/ui';

import { propertyStatusLabels, propertyTypeLabels } from '../labels';
import { estimatePayment, sumPayment } from '../payment';
import type { PropertyDetail, PropertySummary } from '../queries';
import { isOnMarket } from '../status';
import { useLoanTerms } from '../useLoanTerms';

interface HeadlineProps {
  property: PropertySummary;
  detail: PropertyDetail | undefined;
}

function MonthlyEstimate({ detail }: { detail: PropertyDetail }) {
  const { t } = useLingui();
  const [terms] = useLoanTerms();
  const amount = formatPrice(sumPayment(estimatePayment(detail, terms)));
  return (
    <Text variant="subhead" color="secondary">
      {t`Est. ${amount}/mo`}
    </Text>
  );
}

export function Headline({ property, detail }: HeadlineProps) {
  const { t } = useLingui();

  return (
    <View className="gap-1">
      <View className="mb-1.5 flex-row flex-wrap gap-1.5">
        {property.status === 'active' && (
          <Badge label={t(propertyStatusLabels.active)} tone="accent" />
        )}
        <PropertyBadges property={property} />
        <Badge label={t(propertyTypeLabels[property.type])} />
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="display" color={isOnMarket(property) ? 'primary' : 'secondary'}>
          {formatPrice(property.price)}
        </Text>
        {detail && isOnMarket(detail) && <MonthlyEstimate detail={detail} />}
      </View>
      <View>
        <Text variant="title3" accessibilityRole="header" selectable>
          {formatStreet(property)}
        </Text>
        <Text variant="callout" color="secondary" selectable>
          {formatLocality(property)}
        </Text>
      </View>
    </View>
  );
}
