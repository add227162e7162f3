import { useLingui } from '@lingui/react/macro';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { propertyTypeLabels } from '@/features/property/labels';
import { FormChoiceField, FormMoneyField, FormMultiChoiceField, useIsLargeText } from '@/ui';

import type { SetValues } from '../queries';
import { EditorSection } from './EditorSection';

const BED_COUNTS = [1, 2, 3, 4, 5];
const BATH_COUNTS = [1, 1.5, 2, 3];

export function BasicsSection({ control }: { control: Control<SetValues> }) {
  const { t } = useLingui();
  const isStacked = useIsLargeText();
  const priceWidth = isStacked ? '' : 'flex-1';
  const createMinimumOptions = (counts: number[]) => [
    { value: null, label: t`Any` },
    ...counts.map((count) => ({ value: count, label: t`${count}+` })),
  ];
  const typeOptions = Object.entries(propertyTypeLabels).map(([type, label]) => ({
    value: type as Schemas['PropertyType'],
    label: t(label),
  }));

  return (
    <EditorSection title={t`The basics`}>
      <View className="-mb-4">
        <View className={isStacked ? '' : 'flex-row gap-3'}>
          <FormMoneyField
            control={control}
            name="priceMin"
            label={t`Min price`}
            placeholder={t`No min`}
            className={priceWidth}
          />
          <FormMoneyField
            control={control}
            name="priceMax"
            label={t`Max price`}
            placeholder={t`No max`}
            className={priceWidth}
          />
        </View>
        <FormChoiceField
          control={control}
          name="bedsMin"
          label={t`Bedrooms`}
          options={createMinimumOptions(BED_COUNTS)}
        />
        <FormChoiceField
          control={control}
          name="bathsMin"
          label={t`Bathrooms`}
          options={createMinimumOptions(BATH_COUNTS)}
        />
        <FormMultiChoiceField
          control={control}
          name="types"
          label={t`Home type`}
          options={typeOptions}
        />
      </View>
    </EditorSection>
  );
}
