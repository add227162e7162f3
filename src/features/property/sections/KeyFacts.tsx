import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';

import { formatNumber } from '@/lib';
import { Card, Icon, Text, useIsLargeText, type IconName } from '@/ui';

import type { PropertySummary } from '../queries';

const SQFT_PER_ACRE = 43_560;
const MAX_FACT_COUNT = 4;

interface KeyFact {
  icon: IconName;
  value: string;
  label: string;
}

export function formatLotSize(lotSqft: number): string {
  const [acres, sqft] = [formatNumber(lotSqft / SQFT_PER_ACRE), formatNumber(lotSqft)];
  return lotSqft >= SQFT_PER_ACRE / 4 ? t`${acres} ac` : t`${sqft} sq ft`;
}

/** Leaves out what the listing does not state. */
function listKeyFacts({ beds, baths, sqft, yearBuilt, lotSqft, type }: PropertySummary): KeyFact[] {
  const facts: KeyFact[] = [];
  if (beds !== null && type !== 'land') {
    const label = plural(beds, { one: 'Bed', other: 'Beds' });
    facts.push(
      beds === 0
        ? { icon: 'bed-outline', value: t`Studio`, label: t`Layout` }
        : { icon: 'bed-outline', value: formatNumber(beds), label },
    );
  }
  if (baths) {
    const label = plural(baths, { one: 'Bath', other: 'Baths' });
    facts.push({ icon: 'water-outline', value: formatNumber(baths), label });
  }
  if (sqft) {
    facts.push({ icon: 'resize-outline', value: formatNumber(sqft), label: t`Sq ft` });
  }
  if (yearBuilt !== null) {
    facts.push({ icon: 'hammer-outline', value: String(yearBuilt), label: t`Built` });
  }
  if (lotSqft !== null) {
    facts.push({ icon: 'leaf-outline', value: formatLotSize(lotSqft), label: t`Lot` });
  }
  return facts.slice(0, MAX_FACT_COUNT);
}

export function KeyFacts({ property }: { property: PropertySummary }) {
  const isLargeText = useIsLargeText();
  const facts = listKeyFacts(property);
  if (facts.length === 0) return null;
  const columnCount = isLargeText ? 2 : facts.length;

  return (
    <Card padded={false} className="flex-row flex-wrap gap-y-4 py-3.5">
      {facts.map(({ icon, value, label }, index) => (
        <View
          key={icon}
          accessible
          className={`items-center px-1 ${index % columnCount > 0 ? 'border-l border-border' : ''}`}
          style={{ width: `${Math.floor(100 / columnCount)}%`, flexGrow: 1 }}
        >
          <Icon name={icon} size={19} color="accentText" />
          <Text variant="bodyStrong" className="mt-1 text-center">
            {value}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
