import { shadows } from '@/theme';
import { BarTextScale, Icon, Text, Touchable, type IconName } from '@/ui';

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 rounded-full bg-primary px-4"
      style={shadows.floating}
    >
      <Icon name={icon} size={17} color="surface" />
      <BarTextScale>
        <Text variant="subhead" weight="semibold" color="surface">
          {label}
        </Text>
      </BarTextScale>
    </Touchable>
  );
}
