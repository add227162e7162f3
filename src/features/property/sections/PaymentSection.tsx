import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { Trans, useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { formatNumber, formatPrice } from '@/lib';
import { Card, Divider, Section, SegmentedControl, Slider, Stepper, Text } from '@/ui';

import { estimatePayment, sumPayment, type PaymentPart } from '../payment';
import type { PropertyDetail } from '../queries';
import { useLoanTerms } from '../useLoanTerms';

const TERM_YEARS = [15, 20, 30];
const MAX_RATE_PERCENT = 15;

const PARTS: { key: PaymentPart; label: MessageDescriptor; className: string }[] = [
  { key: 'loan', label: msg`Principal and interest`, className: 'bg-accent' },
  { key: 'tax', label: msg`Property tax`, className: 'bg-amber' },
  { key: 'insurance', label: msg`Home insurance`, className: 'bg-success' },
  { key: 'hoa', label: msg`HOA fee`, className: 'bg-muted' },
  { key: 'mortgageInsurance', label: msg`Mortgage insurance`, className: 'bg-danger' },
];

function PaymentBreakdown({ amounts }: { amounts: Record<PaymentPart, number> }) {
  const { t } = useLingui();
  const parts = PARTS.filter(({ key }) => amounts[key] > 0);

  return (
    <>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="title1">{formatPrice(sumPayment(amounts))}</Text>
        <Text variant="callout" color="secondary">
          <Trans>a month</Trans>
        </Text>
      </View>
      <View className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {parts.map(({ key, className }) => (
          <View key={key} className={className} style={{ flex: amounts[key] }} />
        ))}
      </View>
      <View className="gap-2">
        {parts.map(({ key, label, className }) => (
          <View key={key} accessible className="flex-row flex-wrap justify-between gap-x-2">
            <View className="max-w-full flex-row items-center gap-2">
              <View className={`h-2.5 w-2.5 rounded-full ${className}`} />
              <Text variant="subhead" color="secondary" className="shrink">
                {t(label)}
              </Text>
            </View>
            <Text variant="subhead" weight="semibold">
              {formatPrice(amounts[key])}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

export function PaymentSection({ detail }: { detail: PropertyDetail }) {
  const { t } = useLingui();
  const [terms, changeTerms] = useLoanTerms();
  const { downPaymentPercent, ratePercent, termYears } = terms;
  const downPayment = formatPrice((detail.price * downPaymentPercent) / 100);
  const downPaymentText = t`${downPayment} (${downPaymentPercent}%)`;

  // The controls come first, so that a row which appears in the breakdown cannot move them.
  return (
    <Section title={t`Monthly payment`}>
      <Card className="gap-3">
        <View>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text>
              <Trans>Down payment</Trans>
            </Text>
            <Text variant="bodyStrong">{downPaymentText}</Text>
          </View>
          <Slider
            label={t`Down payment`}
            valueText={downPaymentText}
            value={downPaymentPercent}
            onChange={(percent) => changeTerms({ downPaymentPercent: percent })}
            min={0}
            max={100}
          />
          <Stepper
            label={t`Interest rate`}
            value={ratePercent}
            onChange={(percent) => changeTerms({ ratePercent: percent })}
            max={MAX_RATE_PERCENT}
            step={0.25}
            formatValue={(percent) => `${formatNumber(percent)}%`}
          />
        </View>
        <SegmentedControl
          options={TERM_YEARS.map((years) => ({ value: String(years), label: t`${years} years` }))}
          value={String(termYears)}
          onChange={(years) => changeTerms({ termYears: Number(years) })}
        />
        <Divider className="my-1" />
        <PaymentBreakdown amounts={estimatePayment(detail, terms)} />
        <Text variant="caption" color="muted">
          {detail.taxAnnual === null
            ? t`An estimate, not a loan offer. Tax and insurance are typical amounts.`
            : t`An estimate, not a loan offer. Insurance is a typical amount.`}
        </Text>
      </Card>
    </Section>
  );
}
