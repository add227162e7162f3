import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';

import { DealPlaceholder } from '@/features/deals/DealPlaceholder';
import { DealFormSkeleton } from '@/features/deals/DealSkeletons';
import { usePropertySummary } from '@/features/deals/usePropertySummary';

import { OfferEditor } from './OfferEditor';

export function NewOfferScreen() {
  const { t } = useLingui();
  const { propertyId, setId } = useLocalSearchParams<{ propertyId: string; setId?: string }>();
  const query = usePropertySummary(propertyId);
  if (!query.data)
    return (
      <DealPlaceholder title={t`Start an offer`} query={query} skeleton={<DealFormSkeleton />} />
    );
  return <OfferEditor property={query.data} setId={setId} />;
}
