import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { LETTER_HREF } from '@/features/deals/prerequisites';
import { formatIsoDate, formatNumber } from '@/lib';
import { fontFamilies } from '@/theme';
import {
  Card,
  Checkbox,
  Chip,
  FormChoiceField,
  FormDateField,
  FormMoneyField,
  GroupedList,
  GroupedRow,
  Section,
  toggleItem,
} from '@/ui';

import { compareWithListPrice } from './comparisons';
import { contingencyLabels, financingLabels } from './labels';
import { LetterCoverageRow } from './LetterCoverageRow';
import { isApplicable, roundToHundreds, type OfferTerms, type OfferValues } from './offerForm';

interface OfferFieldsProps {
  control: Control<OfferValues, unknown, OfferTerms>;
}

const PRICE_STEP_PERCENTS = [-5, -2, 0, 2];

export function PriceFields({ control, listPrice }: OfferFieldsProps & { listPrice: number }) {
  const { t } = useLingui();
  const { field } = useController({ control, name: 'price' });
  const financing = useWatch({ control, name: 'financing' });
  const price = field.value || listPrice;

  return (
    <View>
      <FormMoneyField
        control={control}
        name="price"
        label={t`Offer price`}

        // Any larger, and a seven-digit price is wider than a small phone.
        maxFontSizeMultiplier={1.35}
        style={{ fontSize: 28, fontFamily: fontFamilies.bold }}
      />
      <View className="mb-3 flex-row flex-wrap gap-x-2">
        {PRICE_STEP_PERCENTS.map((percent) => {
          const amount = percent ? roundToHundreds(listPrice * (1 + percent / 100)) : listPrice;
          return (
            <Chip
              key={percent}
              accessibilityRole="radio"
              label={percent ? `${percent > 0 ? '+' : '−'}${Math.abs(percent)}%` : t`List`}
              accessibilityLabel={compareWithListPrice(amount, listPrice)}
              selected={amount === field.value}
              className="grow"
              onPress={() => field.onChange(amount)}
            />
          );
        })}
      </View>
      <GroupedList>
        <GroupedRow
          title={
            price === listPrice
              ? t`You’re offering the list price`
              : compareWithListPrice(price, listPrice)
          }
        />
        {financing !== 'cash' && (
          <LetterCoverageRow price={price} onPress={() => router.push(LETTER_HREF)} />
        )}
      </GroupedList>
    </View>
  );
}

export function TermFields({ control }: OfferFieldsProps) {
  const { t } = useLingui();
  const [price, earnest] = useWatch({ control, name: ['price', 'earnest'] });
  const percent = price && earnest ? formatNumber(Math.round((earnest / price) * 1000) / 10) : '0';

  return (
    <Section title={t`Terms`}>
      <View className="gap-2">
        <FormChoiceField
          control={control}
          name="financing"
          label={t`Financing`}
          options={Object.entries(financingLabels).map(([value, label]) => ({
            value,
            label: t(label),
          }))}
        />
        <FormMoneyField
          control={control}
          name="earnest"
          label={t`Earnest money`}
          hint={t`Your good-faith deposit: ${percent}% of the price. Most are 1% to 3%.`}
        />
        <FormDateField
          control={control}
          name="closingDate"
          label={t`Desired closing date`}
          minimumDate={formatIsoDate(new Date())}
        />
      </View>
    </Section>
  );
}

export function ContingencyFields({ control }: OfferFieldsProps) {
  const { t } = useLingui();
  const { field } = useController({ control, name: 'contingencies' });
  const financing = useWatch({ control, name: 'financing' });
  const contingencies = Object.keys(contingencyLabels) as Schemas['Contingency'][];

  return (
    <Section title={t`Contingencies`} subtitle={t`Ask for the right to back out if:`}>
      <Card padded={false} className="px-4 py-2">
        {contingencies
          .filter((contingency) => isApplicable(contingency, financing))
          .map((contingency) => (
            <Checkbox
              key={contingency}
              label={t(contingencyLabels[contingency].name)}
              subtitle={t(contingencyLabels[contingency].description)}
              value={field.value.includes(contingency)}
              onChange={() => field.onChange(toggleItem(field.value, contingency))}
            />
          ))}
      </Card>
    </Section>
  );
}
