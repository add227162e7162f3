import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { formatDate, formatPrice } from '@/lib';
import { Button, Card, Divider, Section, Text, useIsLargeText } from '@/ui';

import { PriceChart } from './PriceChart';

type PriceEntry = Schemas['PriceHistoryEntry'];

const COLLAPSED_ROW_COUNT = 3;

function describeEntry({ kind }: PriceEntry, change: number): string {
  if (kind === 'sold') return t`Sold`;
  if (kind === 'listed') return t`Listed for sale`;
  if (change === 0) return t`Price changed`;
  return change < 0 ? t`Price cut` : t`Price raised`;
}

function PriceRow({ entry, previous }: { entry: PriceEntry; previous: PriceEntry | undefined }) {
  const change = entry.kind === 'priceChange' && previous ? entry.price - previous.price : 0;
  const isStacked = useIsLargeText();
  return (
    <View accessible className={isStacked ? '' : 'flex-row items-center justify-between gap-3'}>
      <View>
        <Text variant="callout" weight="medium">
          {describeEntry(entry, change)}
        </Text>
        <Text variant="footnote" color="muted">
          {formatDate(entry.occurredOn)}
        </Text>
      </View>
      <View className={isStacked ? '' : 'items-end'}>
        <Text variant="callout" weight="semibold">
          {formatPrice(entry.price)}
        </Text>
        {change !== 0 && (
          <Text variant="footnote" color={change < 0 ? 'success' : 'muted'}>
            {`${change < 0 ? '−' : '+'}${formatPrice(Math.abs(change))}`}
          </Text>
        )}
      </View>
    </View>
  );
}

export function PriceHistorySection({ history }: { history: PriceEntry[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (history.length === 0) return null;
  const rows = history
    .map((entry, index) => <PriceRow key={index} entry={entry} previous={history[index - 1]} />)
    .reverse();

  return (
    <Section title={t`Price history`}>
      <Card className="gap-3">
        {history.length > 1 && (
          <>
            <PriceChart history={history} />
            <Divider />
          </>
        )}
        {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
        {rows.length > COLLAPSED_ROW_COUNT && (
          <Button
            variant="text"
            size="small"
            label={isExpanded ? t`Show less` : t`Show full history`}
            className="-mb-3 -ml-3 -mt-2 self-start"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Card>
    </Section>
  );
}
