import { useLingui } from '@lingui/react/macro';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { FormChoiceField, FormTextField } from '@/ui';

import { purposeIcons, purposeLabels } from '../labels';
import type { SetValues } from '../queries';
import { EditorSection } from './EditorSection';
import { MAX_NAME_LENGTH } from './setForm';

const PURPOSES = Object.keys(purposeLabels) as Schemas['Purpose'][];

export function NameSection({ control }: { control: Control<SetValues> }) {
  const { t } = useLingui();
  const options = PURPOSES.map((purpose) => ({
    value: purpose,
    label: t(purposeLabels[purpose]),
    icon: purposeIcons[purpose],
  }));

  return (
    <EditorSection title={t`This set`}>
      <View className="-mb-4">
        <FormTextField
          control={control}
          name="name"
          label={t`Name`}
          placeholder={t`Lake house`}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="sentences"
        />
        <FormChoiceField control={control} name="purpose" label={t`Purpose`} options={options} />
      </View>
    </EditorSection>
  );
}
