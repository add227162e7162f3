import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { SummaryCardSkeleton } from '@/features/deals/DealSkeletons';
import { NextStepLine } from '@/features/deals/NextStepLine';
import { formatDate, formatPrice } from '@/lib';
import { Badge, Card, Divider, Notice, Skeleton, Text } from '@/ui';

import { letterStatuses } from './labels';
import type { LetterSummary } from './queries';

export function LetterFacts({ letter, isAgent }: { letter: LetterSummary; isAgent: boolean }) {
  const { t } = useLingui();
  const { state, lender, rejectReason } = letter;
  const { label, tone } = letterStatuses[state];
  const date = formatDate(letter.expiresOn);
  const nextStep = {
    verified: null,
    uploaded: {
      text: isAgent
        ? t`Your turn: check it and verify`
        : t`Ready for offers. Your agent can verify it.`,
      isViewersTurn: isAgent,
    },
    rejected: {
      text: isAgent ? t`Waiting for a corrected letter` : t`Your turn: fix it or add a new one`,
      isViewersTurn: !isAgent,
    },
    expired: {
      text: isAgent ? t`Waiting for a current letter` : t`Your turn: ask your lender for a new one`,
      isViewersTurn: !isAgent,
    },
  }[state];

  return (
    <Card className="gap-3">
      <Badge label={t(label)} tone={tone} className="self-start" />
      <View accessible className="gap-0.5">
        <Text variant="display">{formatPrice(letter.amount)}</Text>
        <Text variant="bodyStrong">{lender}</Text>
        <Text variant="subhead" color="secondary">
          {state === 'expired' ? t`Was valid through ${date}` : t`Valid through ${date}`}
        </Text>
      </View>
      {rejectReason ? <Notice tone="danger" title={t`Reason`} message={rejectReason} /> : null}
      {nextStep && (
        <>
          <Divider />
          <NextStepLine step={nextStep} />
        </>
      )}
    </Card>
  );
}

export function LetterSkeleton() {
  return (
    <View className="gap-3">
      <SummaryCardSkeleton />
      <Skeleton className="aspect-[4/5] rounded-lg" />
    </View>
  );
}
