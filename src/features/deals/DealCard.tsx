import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { formatStreet } from '@/features/property-card';
import { CoverPhoto } from '@/features/property-card/CoverPhoto';
import { propertyStatusLabels } from '@/features/property/labels';
import { Badge, Card, Divider, Icon, Skeleton, Text } from '@/ui';

import type { NextStep, Property, StatusStyle } from './types';

interface DealCardProps extends PropsWithChildren {
  property: Property;
  status: StatusStyle;
  title: string;
  detail?: string;
  nextStep: NextStep | null;
  onPress: () => void;
}

export function NextStepLine({ step }: { step: NextStep }) {
  const color = step.isViewersTurn ? 'accentText' : 'secondary';
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon
        name={step.isViewersTurn ? 'arrow-forward-circle' : 'time-outline'}
        size={17}
        color={color}
      />
      <Text
        variant="subhead"
        weight={step.isViewersTurn ? 'semibold' : 'regular'}
        color={color}
        className="flex-1"
      >
        {step.text}
      </Text>
    </View>
  );
}

/** A showing or an offer in a list. Children are warnings. */
export function DealCard(props: DealCardProps) {
  const { property, status, title, detail, nextStep, onPress, children } = props;
  const { t } = useLingui();

  return (
    <Card padded={false} className="gap-3 p-3" onPress={onPress}>
      <View className="flex-row gap-3">
        <CoverPhoto property={property} className="h-[88px] w-[88px] rounded-md" />
        <View className="flex-1 justify-center gap-0.5">
          <View className="mb-0.5 flex-row flex-wrap gap-1.5">
            <Badge label={t(status.label)} tone={status.tone} />
            {property.status !== 'active' && (
              <Badge label={t(propertyStatusLabels[property.status])} icon="home" tone="warning" />
            )}
          </View>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="footnote" color="secondary" numberOfLines={1}>
            {formatStreet(property)}
          </Text>
          {detail ? (
            <Text variant="footnote" weight="medium" numberOfLines={2}>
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

export function DealCardSkeletons() {
  return (
    <View className="gap-3">
      <Skeleton className="my-1 h-5 w-28" />
      {[0, 1, 2].map((index) => (
        <Card key={index} padded={false} className="gap-4 p-3">
          <View className="flex-row gap-3">
            <Skeleton className="h-[88px] w-[88px] rounded-md" />
            <View className="flex-1 justify-center gap-2.5">
              <Skeleton className="h-5 w-24 rounded-full" />
              <Skeleton className="h-4 w-4/5" />
              <Skeleton className="h-3 w-1/2" />
            </View>
          </View>
          <Skeleton className="h-4 w-3/5" />
        </Card>
      ))}
    </View>
  );
}
