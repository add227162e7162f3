import { zodResolver } from '@hookform/resolvers/zod';
import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { applyErrorToForm, type Schemas } from '@/api';
import { useCurrentUser } from '@/session';
import { ActionBar, Button, confirmAction, FormScreen, useDiscardGuard } from '@/ui';

import type { PreferenceSet, SetValues } from '../queries';
import { deleteSetWrite, errorMessages } from '../queuedWrites';
import { createSet, updateSet } from '../saveSet';
import { AlertsSection } from './AlertsSection';
import { AreaSection } from './AreaSection';
import { BasicsSection } from './BasicsSection';
import { LearningSection } from './LearningSection';
import { LifestyleSection } from './LifestyleSection';
import { MustHavesSection } from './MustHavesSection';
import { NameSection } from './NameSection';
import { createSetSchema } from './setForm';
import { useDraftPreview } from './useDraftPreview';

interface SetEditorProps {
  title: string;
  initialValues: SetValues;
  /** The set being edited; absent for a new one. */
  set?: PreferenceSet;
}

const TEXT_FIELDS = ['priceMin', 'priceMax', 'name'] as const;

function describePreview({ fitCount, areaCount }: Schemas['Preview']): string {
  if (areaCount === 0) return t`No homes are listed in this area right now`;
  if (fitCount === 0) return t`No homes fit yet. Loosen a filter, or save and we’ll watch.`;
  return plural(fitCount, { one: '# home fits right now', other: '# homes fit right now' });
}

export function SetEditor({ title, initialValues, set }: SetEditorProps) {
  const user = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(createSetSchema()),
    defaultValues: initialValues,
    shouldFocusError: false,
  });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;
  const { allowLeave } = useDiscardGuard(isDirty);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const placeText = useRef('');
  const { preview, hasPreviewFailed } = useDraftPreview(control, set?.id);

  function leaveEditor(): void {
    allowLeave();
    router.dismissTo('/home');
  }

  function showFirstError(fieldErrors: FieldErrors<SetValues>): void {
    const textField = TEXT_FIELDS.find((name) => fieldErrors[name]);
    // The area is the first section, and has no field that could take focus.
    if (fieldErrors.zips) scrollRef.current?.scrollTo({ y: 0 });
    else if (textField) form.setFocus(textField);
  }

  async function saveValues(values: SetValues): Promise<void> {
    try {
      await (set ? updateSet(set, values) : createSet(values, user.id));
      leaveEditor();
    } catch (error) {
      applyErrorToForm(error, form, errorMessages);
    }
  }

  function changePlaceText(text: string): void {
    placeText.current = text.trim();
    form.clearErrors('zips');
  }

  function submitForm(): void {
    if (placeText.current === '') return void form.handleSubmit(saveValues, showFirstError)();
    // Saving would drop a place that was typed but not chosen.
    form.setError('zips', { message: t`Choose a place from the list, or clear this field` });
    scrollRef.current?.scrollTo({ y: 0 });
  }

  async function confirmDeletion({ id, name }: PreferenceSet): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t`Delete “${name}”?`,
      message: t`Its matches and alerts go with it. Your saved homes stay.`,
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (!isConfirmed) return;
    leaveEditor();
    deleteSetWrite.enqueue({ id, name });
  }

  const footer = (
    <ActionBar
      caption={preview?.hasArea ? describePreview(preview) : undefined}
      error={errors.root?.message}
    >
      <Button
        label={t`Save and see matches`}
        loading={isSubmitting}
        className="flex-1"
        onPress={submitForm}
      />
    </ActionBar>
  );

  return (
    <FormScreen title={title} footer={footer} scrollRef={scrollRef}>
      <AreaSection
        form={form}
        hasNoListings={preview?.hasArea === true && preview.areaCount === 0}
        onPlaceTextChange={changePlaceText}
      />
      <LifestyleSection control={control} preview={preview} hasPreviewFailed={hasPreviewFailed} />
      <BasicsSection control={control} />
      <MustHavesSection control={control} />
      <NameSection control={control} />
      <AlertsSection control={control} />
      {set && (
        <>
          <LearningSection setId={set.id} />
          <Button
            label={t`Delete this set`}
            variant="dangerText"
            onPress={() => void confirmDeletion(set)}
          />
        </>
      )}
    </FormScreen>
  );
}
