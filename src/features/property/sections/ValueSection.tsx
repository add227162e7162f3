import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { formatPrice } from '@/lib';
import { Card, Section, Text } from '@/ui';

import type { PropertyDetail } from '../queries';

/** A smaller difference is noise, given how few homes some ZIPs have. */
const MIN_NOTABLE_PERCENT = 3;

interface ComparisonBarProps {
  label: string;
  value: number;
  maxValue: number;
  className: string;
}

function ComparisonBar({ label, value, maxValue, className }: ComparisonBarProps) {
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="subhead" color="secondary" className="flex-1">
          {label}
        </Text>
        <Text variant="subhead" weight="semibold">
          {formatPrice(value)}
        </Text>
      </View>
      <View
        className={`h-2.5 rounded-full ${className}`}
        style={{ width: `${(100 * value) / maxValue}%` }}
      />
    </View>
  );
}

function describeDifference(pricePerSqft: number, median: number, zip: string): string {
  const percent = Math.round(Math.abs(pricePerSqft / median - 1) * 100);
  if (percent < MIN_NOTABLE_PERCENT) return t`In line with homes for sale in ${zip}`;
  return pricePerSqft < median
    ? t`${percent}% below homes for sale in ${zip}`
    : t`${percent}% above homes for sale in ${zip}`;
}

export function ValueSection({ detail }: { detail: PropertyDetail }) {
  const { price, sqft, zip, type, zipMedianPricePerSqft: median } = detail;
  if (!sqft || !median || type === 'land') return null;
  const pricePerSqft = price / sqft;
  const maxValue = Math.max(pricePerSqft, median);

  return (
    <Section title={t`Price per square foot`}>
      <Card className="gap-3.5">
        <Text variant="callout" weight="semibold">
          {describeDifference(pricePerSqft, median, zip)}
        </Text>
        <ComparisonBar
          label={t`This home`}
          value={pricePerSqft}
          maxValue={maxValue}
          className="bg-accent"
        />
        <ComparisonBar
          label={t`Median in ${zip}`}
          value={median}
          maxValue={maxValue}
          className="bg-border-strong"
        />
      </Card>
    </Section>
  );
}
