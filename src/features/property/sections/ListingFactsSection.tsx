import { useLingui } from '@lingui/react/macro';

import { formatDate, formatPrice, formatRelativeTime } from '@/lib';
import { GroupedList, GroupedRow, Section } from '@/ui';

import type { PropertyDetail } from '../queries';
import { isOnMarket } from '../status';
import { formatLotSize } from './KeyFacts';

export function ListingFactsSection({ detail }: { detail: PropertyDetail }) {
  const { t } = useLingui();
  const { lotSqft, hoaMonthly, taxAnnual, listOffice, timeZone } = detail;
  const [hoa, tax] = [formatPrice(hoaMonthly ?? 0), formatPrice(taxAnnual ?? 0)];

  return (
    <Section title={t`Listing details`}>
      <GroupedList>
        {lotSqft !== null && <GroupedRow title={t`Lot size`} value={formatLotSize(lotSqft)} />}
        {hoaMonthly !== null && (
          <GroupedRow title={t`HOA fee`} value={hoaMonthly > 0 ? t`${hoa} a month` : t`None`} />
        )}
        {taxAnnual !== null && <GroupedRow title={t`Property tax`} value={t`${tax} a year`} />}
        {isOnMarket(detail) && (
          <GroupedRow title={t`Listed on`} value={formatDate(detail.listedAt, timeZone)} />
        )}
        {listOffice !== null && <GroupedRow title={t`Listed by`} value={listOffice} />}
        <GroupedRow title={t`Last updated`} value={formatRelativeTime(detail.updatedAt)} />
      </GroupedList>
    </Section>
  );
}
