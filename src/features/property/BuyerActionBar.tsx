import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '@/api';
import { ActionBar, Button } from '@/ui';

import type { PropertySummary } from './queries';
import { isOnMarket } from './status';

interface BuyerActionBarProps {
  property: PropertySummary;
  setId: string | undefined;
  /** Omitted where the window is too short for a second row. */
  triageButtons?: ReactNode;
}

export function BuyerActionBar({ property, setId, triageButtons }: BuyerActionBarProps) {
  const { t } = useLingui();
  const isOffline = useIsOffline();
  const [wasBlocked, setWasBlocked] = useState(false);
  if (!isOnMarket(property) && !triageButtons) return null;

  function openForm(pathname: '/showings/new' | '/offers/new') {
    router.push({ pathname, params: { propertyId: property.id, setId } });
  }

  function requestShowing() {
    setWasBlocked(isOffline);
    if (!isOffline) openForm('/showings/new');
  }

  return (
    <ActionBar error={wasBlocked && isOffline ? t`Needs a connection to request a showing.` : null}>
      <View className="flex-1">
        {triageButtons && <View className="-mx-2 -mt-2.5">{triageButtons}</View>}
        {isOnMarket(property) && (
          <View className="flex-row flex-wrap gap-2">
            {/* A draft can be saved offline. The form itself blocks submitting it. */}
            <Button
              label={t`Start offer`}
              variant="secondary"
              className="grow"
              onPress={() => openForm('/offers/new')}
            />
            <Button label={t`Request showing`} className="grow-[2]" onPress={requestShowing} />
          </View>
        )}
      </View>
    </ActionBar>
  );
}
