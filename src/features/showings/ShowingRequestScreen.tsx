import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api';
import { useAgentLinkQuery } from '@/features/agent-link/queries';
import { AvailabilityNotice } from '@/features/deals/AvailabilityNotice';
import { DealPlaceholder } from '@/features/deals/DealPlaceholder';
import { DealFormSkeleton } from '@/features/deals/DealSkeletons';
import { dealErrorMessages } from '@/features/deals/errorMessages';
import { promptForPrerequisite } from '@/features/deals/prerequisites';
import { SubmissionBar } from '@/features/deals/SubmissionBar';
import { MAX_NOTE_LENGTH, type Property } from '@/features/deals/types';
import { usePropertySummary } from '@/features/deals/usePropertySummary';
import { PropertyRow } from '@/features/property-card';
import { Button, FormScreen, Notice, showToast, TextField, useDiscardGuard } from '@/ui';

import { useRequestShowingMutation } from './queries';
import { SlotPicker } from './SlotPicker';

export function ShowingRequestScreen() {
  const { t } = useLingui();
  const { propertyId, setId } = useLocalSearchParams<{ propertyId: string; setId?: string }>();
  const query = usePropertySummary(propertyId);
  if (!query.data)
    return (
      <DealPlaceholder title={t`Request a showing`} query={query} skeleton={<DealFormSkeleton />} />
    );
  return <ShowingRequestForm property={query.data} setId={setId} />;
}

function ShowingRequestForm({ property, setId }: { property: Property; setId?: string }) {
  const { t } = useLingui();
  const [slots, setSlots] = useState<string[]>([]);
  const [note, setNote] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { allowLeave } = useDiscardGuard(slots.length > 0 || note !== '');
  const link = useAgentLinkQuery().data;
  const agentName = link?.agent.displayName;
  const mutation = useRequestShowingMutation();

  async function submitRequest() {
    setErrorMessage(slots.length === 0 ? t`Choose at least one time.` : undefined);
    if (slots.length === 0) return;
    try {
      await mutation.mutateAsync({
        propertyId: property.id,
        setId: setId || undefined,
        slots,
        note,
      });
    } catch (error) {
      if (!promptForPrerequisite(error)) setErrorMessage(getErrorMessage(error, dealErrorMessages));
      return;
    }
    allowLeave();
    showToast({ message: t`Showing requested` });
    router.dismissTo('/activity?tab=showings');
  }

  return (
    <FormScreen
      title={t`Request a showing`}
      footer={
        <SubmissionBar
          caption={
            link === null
              ? t`Showings go through an agent. You’ll link one next.`
              : agentName && t`Goes to ${agentName}`
          }
          error={errorMessage}
        >
          <Button
            label={t`Send request`}
            loading={mutation.isPending}
            className="flex-1"
            onPress={submitRequest}
          />
        </SubmissionBar>
      }
    >
      <AvailabilityNotice property={property} />
      <PropertyRow property={property} setId={setId} />
      <View className="py-4">
        <SlotPicker
          timeZone={property.timeZone}
          value={slots}
          onChange={(nextSlots) => {
            setSlots(nextSlots);
            setErrorMessage(undefined);
          }}
        />
      </View>
      <Notice
        className="mb-3"
        icon="document-text"
        message={t`Before you tour, you’ll need a written buyer agreement. Your agent will send you one.`}
      />
      <TextField
        label={t`Note to your agent (optional)`}
        placeholder={t`Anything you want to see or ask about?`}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </FormScreen>
  );
}
