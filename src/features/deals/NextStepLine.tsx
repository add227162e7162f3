import { View } from 'react-native';

import { Icon, Text } from '@/ui';

import type { NextStep } from './types';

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
