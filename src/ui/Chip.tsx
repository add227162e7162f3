import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** The pill is 36 points high inside a 44-point target, so rows of chips need no vertical gap. */
export function Chip({ label, selected, icon, trailingIcon, className = '', ...props }: ChipProps) {
  const color = selected ? 'accentText' : 'primary';
  const selectionProps: TouchableProps =
    selected === undefined ? {} : { accessibilityRole: 'checkbox', 'aria-checked': selected };

  return (
    <Touchable
      accessibilityLabel={label}
      className={`max-w-full py-1 ${className}`}
      {...selectionProps}
      {...props}
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-2xl border px-3.5 py-1 ${
          selected ? 'border-accent bg-accent-tint' : 'border-border-strong bg-surface'
        }`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="subhead" weight="medium" color={color} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
