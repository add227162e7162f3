import { useLingui } from '@lingui/react/macro';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { useAttributeLabel } from '@/features/ranking';
import { Button, Chip, ChipRow, FormTextField, Notice, Text } from '@/ui';

import type { SetValues } from '../queries';
import { EditorSection } from './EditorSection';
import { MAX_NOTE_LENGTH } from './setForm';

interface LifestyleSectionProps {
  control: Control<SetValues>;
  preview: Schemas['Preview'] | undefined;
  hasPreviewFailed: boolean;
}

export function LifestyleSection({ control, preview, hasPreviewFailed }: LifestyleSectionProps) {
  const { t } = useLingui();
  const getAttributeLabel = useAttributeLabel();
  const { value: removedKeys, onChange: setRemovedKeys } = useController({
    control,
    name: 'removedAttributes',
  }).field;
  const attributes = preview?.attributes.filter(({ key }) => !removedKeys.includes(key)) ?? [];
  const removedCount = removedKeys.length;
  const hasNote = useWatch({ control, name: 'lifestyle', compute: (note) => note.trim() !== '' });

  return (
    <EditorSection
      title={t`How you live`}
      subtitle={t`Say it your way. We read every listing and rank the ones that fit.`}
    >
      <FormTextField
        control={control}
        name="lifestyle"
        label={t`Lifestyle notes`}
        hideLabel
        placeholder={t`We both work from home, cook a lot and have a big dog. No fixer-uppers.`}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      {hasNote && hasPreviewFailed && (
        <Notice
          tone="neutral"
          message={t`We can’t show what we’ll look for right now. Your notes still count when you save.`}
        />
      )}
      {attributes.length > 0 && (
        <View className="gap-1">
          <Text variant="footnote" weight="medium" color="secondary">
            {t`What we’ll look for`}
          </Text>
          <ChipRow>
            {attributes.map(({ key, sign, label: serverLabel, strength }) => {
              const label = getAttributeLabel(key, sign, serverLabel);
              return (
                <Chip
                  key={key}
                  selected
                  accessibilityRole="button"
                  aria-checked={undefined}
                  accessibilityLabel={t`Remove ${label}`}
                  label={label}
                  icon={strength === 'essential' ? 'star' : undefined}
                  trailingIcon="close"
                  onPress={() => setRemovedKeys([...removedKeys, key])}
                />
              );
            })}
          </ChipRow>
        </View>
      )}
      {removedCount > 0 && (
        <Button
          label={t`Restore ${removedCount} removed`}
          variant="text"
          size="small"
          className="-ml-3 self-start"
          onPress={() => setRemovedKeys([])}
        />
      )}
      {preview?.hasIgnoredText && (
        <Notice
          tone="neutral"
          message={t`We match on the home and its surroundings, never on who lives nearby, so that part of your note wasn’t used. Everything about your own needs still counts.`}
        />
      )}
    </EditorSection>
  );
}
