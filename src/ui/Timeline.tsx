import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TimelineStep {
  title: string;
  subtitle?: string;
  state: 'done' | 'current' | 'upcoming' | 'failed';
}

const markers: Record<TimelineStep['state'], { className: string; icon?: IconName }> = {
  done: { className: 'bg-success', icon: 'checkmark' },
  current: { className: 'border-[7px] border-accent' },
  upcoming: { className: 'border-2 border-border-strong' },
  failed: { className: 'bg-danger', icon: 'close' },
};

export function Timeline({ steps }: { steps: readonly TimelineStep[] }) {
  return (
    <View>
      {steps.map(({ title, subtitle, state }, index) => {
        const { className, icon } = markers[state];
        const isLast = index === steps.length - 1;
        return (
          <View key={index} accessible className="flex-row gap-3">
            <View className="items-center">
              <View className={`h-6 w-6 items-center justify-center rounded-full ${className}`}>
                {icon && <Icon name={icon} size={15} color="onAccent" />}
              </View>
              {!isLast && (
                <View
                  className={`my-1 w-0.5 flex-1 rounded-full ${state === 'done' ? 'bg-success' : 'bg-border-strong'}`}
                />
              )}
            </View>
            <View className={`flex-1 ${isLast ? '' : 'pb-5'}`}>
              <Text
                weight={state === 'current' ? 'semibold' : 'regular'}
                color={state === 'upcoming' ? 'muted' : 'primary'}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="footnote" color="muted">
                  {subtitle}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
