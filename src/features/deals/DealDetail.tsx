import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenThread } from '@/features/messages';
import { PropertyRow } from '@/features/property-card';
import { useCurrentUser } from '@/session';
import {
  Badge,
  Card,
  IconButton,
  Screen,
  ScrollBody,
  Section,
  Text,
  Timeline,
  type TimelineStep,
} from '@/ui';

import { AvailabilityNotice } from './AvailabilityNotice';
import { NextStepLine } from './NextStepLine';
import type { Deal, NextStep, StatusStyle } from './types';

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
        {deal.note ? (
          <Section title={isAgent ? t`Client’s note` : t`Your note`}>
            <Card>
              <Text variant="callout" selectable>
                {deal.note}
              </Text>
            </Card>
          </Section>
        ) : null}
        {children}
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
