import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { formatDate, formatPrice } from '@/lib';
import { Notice } from '@/ui';

import type { PropertyDetail, PropertySummary } from '../queries';

interface TrustNoticesProps {
  property: PropertySummary;
  detail: PropertyDetail | undefined;
}

function StatusNotice({ property, detail }: TrustNoticesProps) {
  const { t } = useLingui();

  switch (property.status) {
    case 'active':
      return null;
    case 'pending':
      return (
        <Notice
          icon="hourglass-outline"
          title={t`Sale pending`}
          message={t`The seller has accepted an offer, and may still consider a backup.`}
        />
      );
    case 'sold': {
      const sale = detail?.priceHistory.at(-1);
      const [price, date] = sale ? [formatPrice(sale.price), formatDate(sale.occurredOn)] : [];
      return (
        <Notice
          tone="neutral"
          icon="key"
          title={t`This home has sold`}
          message={
            sale?.kind === 'sold'
              ? t`It sold for ${price} on ${date}.`
              : t`The price above is its last asking price.`
          }
        />
      );
    }
    case 'offMarket':
      return (
        <Notice
          tone="neutral"
          title={t`This home is off the market`}
          message={t`It isn’t for sale right now. These details are from its last listing.`}
        />
      );
    case 'hidden':
      return (
        <Notice
          tone="neutral"
          icon="eye-off"
          title={t`This listing is hidden`}
          message={t`Buyers and agents can’t find it or see its details.`}
        />
      );
  }
}

/** What a buyer should know before relying on the listing. */
export function TrustNotices({ property, detail }: TrustNoticesProps) {
  const { t } = useLingui();
  const reportCount = detail?.reportCount;

  return (
    <>
      <StatusNotice property={property} detail={detail} />
      {property.flaggedInaccurate && (
        <Notice
          tone="warning"
          title={
            reportCount
              ? plural(reportCount, { other: '# buyers reported this listing' })
              : t`Several buyers reported this listing`
          }
          message={t`Some details may be wrong. Check them with an agent while we review it.`}
        />
      )}
      {!property.geoVerified && (
        <Notice
          tone="warning"
          icon="location"
          title={t`Location not confirmed`}
          message={
            property.lat === null
              ? t`The listing gives no map position, so it has no pin and is left out of matches.`
              : t`We couldn’t match its pin to its ZIP code, so it is left out of matches.`
          }
        />
      )}
    </>
  );
}
