import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { useTheme } from '@/theme';

import { Badge } from './Badge';
import { Card, Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';
import type { Tone } from './tones';
import { useIsLargeText } from './useIsLargeText';

interface GroupedListProps extends PropsWithChildren {
  title?: string;
  footer?: string;
  /** For a list on a card or a sheet, where a shadow would not show its edge. */
  outlined?: boolean;
}

export function GroupedList({ title, footer, outlined = false, children }: GroupedListProps) {
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="overline" color="muted" accessibilityRole="header" className="px-4">
          {title}
        </Text>
      ) : null}
      <Card padded={false} className={`overflow-hidden ${outlined ? 'border border-border' : ''}`}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider className="ml-4" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="footnote" color="muted" className="px-4">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
}

interface GroupedRowProps extends RowProps {
  value?: string;
  badge?: { label: string; tone: Tone };
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

/** A longer value goes below the title, where it has the row's whole width. */
const MAX_INLINE_VALUE_LENGTH = 16;

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 px-4 py-3';

/** Text without spaces, such as an email address, is shortened instead of split. */
function getWrappingProps(text: string): TextProps {
  return text.includes(' ') ? {} : { numberOfLines: 1, ellipsizeMode: 'middle' };
}

export function GroupedRow({
  title,
  subtitle,
  icon,
  value,
  badge,
  destructive = false,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="muted" />,
}: GroupedRowProps) {
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText || (value?.length ?? 0) > MAX_INLINE_VALUE_LENGTH;
  const details = (
    <>
      {value ? (
        <Text variant="callout" color="secondary" {...getWrappingProps(value)}>
          {value}
        </Text>
      ) : null}
      {badge && <Badge {...badge} className={isStacked ? 'mt-1 self-start' : ''} />}
    </>
  );
  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} color={destructive ? 'danger' : 'secondary'} />}
      <View className="flex-1">
        <Text color={destructive ? 'danger' : 'primary'}>{title}</Text>
        {subtitle ? (
          <Text variant="footnote" color="muted" {...getWrappingProps(subtitle)}>
            {subtitle}
          </Text>
        ) : null}
        {isStacked && details}
      </View>
      {!isStacked && details}
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASS_NAME} active:bg-track`}>
      {content}
    </Pressable>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <GroupedRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={10}
          trackColor={{ false: colors.borderStrong, true: colors.accent }}
          thumbColor={colors.white}
        />
      }
    />
  );
}
