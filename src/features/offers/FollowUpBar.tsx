import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import type { Offer } from '@/features/deals/types';
import { useOpenThread } from '@/features/messages';
import { isOnMarket } from '@/features/property/status';
import { ActionBar, Button, navigateToTab } from '@/ui';

/** The buyer's next step once an offer has ended. */
export function FollowUpBar({ offer: { state, property } }: { offer: Offer }) {
  const { t } = useLingui();
  const openThread = useOpenThread();

  function getAction() {
    if (state === 'accepted') return { label: t`Ask what’s next`, onPress: () => openThread() };
    if (!isOnMarket(property))
      return { label: t`Browse homes`, onPress: () => navigateToTab('/home') };
    return {
      label: t`Start a new offer`,
      onPress: () => router.push({ pathname: '/offers/new', params: { propertyId: property.id } }),
    };
  }

  return (
    <ActionBar>
      <Button {...getAction()} className="flex-1" />
    </ActionBar>
  );
}
