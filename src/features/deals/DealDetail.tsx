import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { hasErrorStatus } from '@/api';
import { useOpenThread } from '@/features/messages';
import { PropertyRow } from '@/features/property-card';
import { useCurrentUser } from '@/session';
import {
  Badge,
  Card,
  EmptyState,
  IconButton,
  PlaceholderScreen,
  Screen,
  ScrollBody,
  Section,
  Skeleton,
  Text,
  Timeline,
  type TimelineStep,
} from '@/ui';

import { AvailabilityNotice } from './AvailabilityNotice';
import { NextStepLine } from './DealCard';
import type { Deal, NextStep, StatusStyle } from './types';

interface DealPlaceholderProps {
  title: string;
  query: { error: unknown; refetch: () => unknown };
}

/** The screen of a showing, an offer or their forms while it loads or cannot. */
export function DealPlaceholder({ title, query }: DealPlaceholderProps) {
  const { t } = useLingui();
  if (hasErrorStatus(query.error, 403, 404)) {
    return (
      <Screen title={title}>
        <ScrollBody>
          <EmptyState
            icon="eye-off-outline"
            tone="neutral"
            title={t`No longer available`}
            message={t`It was removed, or it isn’t shared with you anymore.`}
          />
        </ScrollBody>
      </Screen>
    );
  }

  const skeleton = (
    <View className="gap-4">
      <Skeleton className="h-36 rounded-lg" />
      <Skeleton className="h-28 rounded-lg" />
      <Skeleton className="h-52 rounded-lg" />
    </View>
  );
  return <PlaceholderScreen title={title} query={query} skeleton={skeleton} />;
}

interface DealDetailProps extends PropsWithChildren {
  deal: Deal;
  title: string;
  status: StatusStyle;
  /** The main fact: the time, or the price. */
  summary: ReactNode;
  nextStep: NextStep | null;
  steps: TimelineStep[];
  footer: ReactNode;
}

export function DealDetail(props: DealDetailProps) {
  const { deal, title, status, summary, nextStep, steps, footer, children } = props;
  const { t } = useLingui();
  const openThread = useOpenThread();
  const isAgent = useCurrentUser().role === 'agent';
  const { buyerName, agentName } = deal;
  const agentLine = agentName ? t`With ${agentName}` : undefined;

  return (
    <Screen
      title={title}
      subtitle={isAgent ? t`For ${buyerName}` : agentLine}
      actions={
        <IconButton
          icon="chatbubble-outline"
          variant="surface"
          label={isAgent ? t`Message ${buyerName}` : t`Message your agent`}
          onPress={() => openThread(isAgent ? deal.buyerId : undefined)}
        />
      }
    >
      <ScrollBody>
        <View className="gap-3">
          <AvailabilityNotice property={deal.property} />
          <Card className="gap-3">
            <Badge label={t(status.label)} tone={status.tone} className="self-start" />
            {nextStep?.isViewersTurn && <NextStepLine step={nextStep} />}
            {summary}
            {nextStep && !nextStep.isViewersTurn && <NextStepLine step={nextStep} />}
          </Card>
          <PropertyRow property={deal.property} buyerId={isAgent ? deal.buyerId : undefined} />
        </View>
        {children}
        {deal.note ? (
          <Section title={isAgent ? t`Client’s note` : t`Your note`}>
            <Card>
              <Text variant="callout" selectable>
                {deal.note}
              </Text>
            </Card>
          </Section>
        ) : null}
        <Section title={t`Progress`}>
          <Card>
            <Timeline steps={steps} />
          </Card>
        </Section>
      </ScrollBody>
      {footer}
    </Screen>
  );
}
