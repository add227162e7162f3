import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { formatStreet } from '@/features/property-card';
import { CoverPhoto } from '@/features/property-card/CoverPhoto';
import { propertyStatusLabels } from '@/features/property/labels';
import { Badge, Card, Divider, Text, useIsLargeText } from '@/ui';

import { NextStepLine } from './NextStepLine';
import type { NextStep, Property, StatusStyle } from './types';

interface DealCardProps extends PropsWithChildren {
  property: Property;
  status: StatusStyle;
  title: string;
  /** Set in a list that mixes an agent's clients. */
  buyerName?: string;
  detail?: string;
  nextStep: NextStep | null;
  onPress: () => void;
}

/** A showing or an offer in a list. Children are warnings. */
export function DealCard(props: DealCardProps) {
  const { property, status, title, buyerName, detail, nextStep, onPress, children } = props;
  const { t } = useLingui();
  const isLargeText = useIsLargeText();

  return (
    <Card padded={false} className="gap-3 p-3" onPress={onPress}>
      <View className="flex-row gap-3">
        {!isLargeText && (
          <CoverPhoto property={property} className="h-[88px] w-[88px] rounded-md" />
        )}
        <View className="flex-1 justify-center gap-0.5">
          <View className="mb-0.5 flex-row flex-wrap gap-1.5">
            <Badge label={t(status.label)} tone={status.tone} />
            {property.status !== 'active' && (
              <Badge label={t(propertyStatusLabels[property.status])} icon="home" tone="warning" />
            )}
          </View>
          <Text variant="bodyStrong">{title}</Text>
          {buyerName ? (
            <Text variant="subhead" weight="medium" numberOfLines={isLargeText ? 2 : 1}>
              {buyerName}
            </Text>
          ) : null}
          <Text variant="footnote" color="secondary" numberOfLines={isLargeText ? 2 : 1}>
            {formatStreet(property)}
          </Text>
          {detail ? (
            <Text variant="footnote" color="secondary">
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
      {nextStep && (
        <>
          <Divider />
          <NextStepLine step={nextStep} />
        </>
      )}
    </Card>
  );
}
