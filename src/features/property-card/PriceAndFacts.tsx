import type { Schemas } from '@/api';
import { formatPrice } from '@/lib';
import { Text } from '@/ui';

import { listPropertyFacts } from './propertyText';

/** The first two lines of every compact card. */
export function PriceAndFacts({ property }: { property: Schemas['PropertySummary'] }) {
  const facts = listPropertyFacts(property);
  return (
    <>
      <Text variant="title3" weight="bold">
        {formatPrice(property.price)}
      </Text>
      {facts.length > 0 && (
        <Text variant="footnote" weight="medium">
          {facts.join(' · ')}
        </Text>
      )}
    </>
  );
}
