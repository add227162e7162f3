import { Pressable, useWindowDimensions, View } from 'react-native';

import { shadows } from '@/theme';

import { UnreadDot } from './Badge';
import type { IconName } from './Icon';
import { BarTextScale, Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  hasDot?: boolean;
}

export interface TabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

const MIN_WIDTH_FOR_EQUAL_SEGMENTS = 360;

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  className = '',
}: TabsProps<Value>) {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_EQUAL_SEGMENTS && options.length > 2;
  // Where labels may not fit equal shares of the width, each segment starts at its label's width.
  const segmentSizing = useIsLargeText() || isNarrow ? 'grow' : 'flex-1';
  return (
    <View role="tablist" className={`flex-row flex-wrap rounded-lg bg-track px-1 ${className}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 py-1 active:opacity-70 ${segmentSizing}`}
          >
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-md px-1 ${isSelected ? 'bg-thumb' : ''}`}
              style={isSelected && shadows.thumb}
            >
              <BarTextScale>
                <Text
                  variant="subhead"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'primary' : 'secondary'}
                  className="shrink text-center"
                >
                  {option.label}
                </Text>
              </BarTextScale>
              {option.hasDot && <UnreadDot />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
