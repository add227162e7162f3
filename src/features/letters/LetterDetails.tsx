import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { hasErrorCode } from '@/api';
import { NextStepLine } from '@/features/deals/DealCard';
import { formatDate, formatPrice } from '@/lib';
import { Badge, Button, Card, Divider, LoadingState, Notice, Skeleton, Text } from '@/ui';

import { letterStatuses } from './labels';
import { LetterPreview } from './LetterPreview';
import type { Letter, LetterSummary, useLetterImageQuery } from './queries';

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

interface StoredLetterImageProps {
  query: ReturnType<typeof useLetterImageQuery>;
  onOpen: (letter: Letter) => void;
}

export function StoredLetterImage({
  query: { data, error, refetch },
  onOpen,
}: StoredLetterImageProps) {
  const { t } = useLingui();
  if (data)
    return (
      <LetterPreview
        aspectClassName="aspect-[4/5]"
        imageData={data.imageData}
        onPress={() => onOpen(data)}
      />
    );
  if (!error) return <LoadingState skeleton={<Skeleton className="aspect-[4/5] rounded-lg" />} />;
  return (
    <Notice
      tone="neutral"
      icon="lock-closed"
      message={
        hasErrorCode(error, 'offline')
          ? t`Needs a connection. For privacy, the photo is never stored on this phone.`
          : t`We couldn’t load the photo.`
      }
    >
      <Button
        label={t`Try again`}
        variant="secondary"
        size="small"
        className="mt-1 self-start"
        onPress={refetch}
      />
    </Notice>
  );
}

export function LetterSkeleton() {
  return (
    <View className="gap-3">
      <Skeleton className="h-44 rounded-lg" />
      <Skeleton className="aspect-[4/5] rounded-lg" />
    </View>
  );
}
