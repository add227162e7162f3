import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { useIsOffline } from '@/api';
import { AvailabilityNotice } from '@/features/deals/AvailabilityNotice';
import { MAX_NOTE_LENGTH } from '@/features/deals/types';
import { PropertyRow } from '@/features/property-card';
import { ActionBar, Button, FormScreen, FormTextField, IconButton, Notice } from '@/ui';

import { ContingencyFields, PriceFields, TermFields } from './OfferFields';
import { openOffer } from './OfferCard';
import { useOffersQuery } from './queries';
import { isOfferOpen } from './status';
import { useOfferEditor, type OfferEditorProps } from './useOfferEditor';

function OpenOfferNotice({ propertyId, offerId }: { propertyId: string; offerId: string }) {
  const { t } = useLingui();
  const otherOffer = useOffersQuery().items.find(
    (offer) => offer.propertyId === propertyId && offer.id !== offerId && isOfferOpen(offer),
  );
  if (!otherOffer) return null;
  return (
    <Notice message={t`You already have an offer in progress for this home.`}>
      <Button
        label={t`Open that offer`}
        variant="secondary"
        size="small"
        className="mt-1 self-start"
        onPress={() => openOffer(otherOffer.id)}
      />
    </Notice>
  );
}

export function OfferEditor(props: OfferEditorProps) {
  const { property, setId, draft } = props;
  const { t } = useLingui();
  const isOffline = useIsOffline();
  const editor = useOfferEditor(props);
  const { control, formState } = editor.form;
  const { root, ...fieldErrors } = formState.errors;

  const footer = (
    <ActionBar
      caption={
        isOffline
          ? t`Needs a connection to submit. You can still save a draft.`
          : t`This starts an offer with your agent. It isn’t a contract.`
      }
      error={root?.message ?? Object.values(fieldErrors)[0]?.message}
    >
      <Button
        label={t`Save draft`}
        variant="secondary"
        loading={editor.isSaving}
        className="shrink"
        onPress={editor.saveDraft}
      />
      <Button
        label={t`Submit to agent`}
        loading={editor.isSubmitting}
        className="shrink grow"
        onPress={editor.submitOffer}
      />
    </ActionBar>
  );

  return (
    <FormScreen
      title={draft ? t`Your draft offer` : t`Start an offer`}
      actions={
        draft && (
          <IconButton
            icon="trash-outline"
            label={t`Discard draft`}
            onPress={() => editor.discardDraft(draft)}
          />
        )
      }
      footer={footer}
    >
      <AvailabilityNotice property={property} />
      <OpenOfferNotice propertyId={property.id} offerId={editor.offerId} />
      <PropertyRow property={property} setId={setId} />
      <View className="gap-6 pt-3">
        <PriceFields control={control} listPrice={property.price} />
        <TermFields control={control} />
      </View>
      <View className="gap-6">
        <ContingencyFields control={control} />
        <FormTextField
          control={control}
          name="note"
          label={t`Note to your agent (optional)`}
          placeholder={t`Anything the offer should include?`}
          hint={t`Your agent can see your drafts. The seller can’t.`}
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
      </View>
    </FormScreen>
  );
}
