import { useLingui } from '@lingui/react/macro';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { formatStreet, PropertyRow } from '@/features/property-card';
import { CountBadge, Icon, IconButton } from '@/ui';
import type { TouchableProps } from '@/ui/Touchable';

/** The homes chosen for comparison; null outside selection mode. */
export interface Selection {
  propertyIds: string[];
  toggleProperty(propertyId: string): void;
}

interface TriageRowProps extends Omit<TouchableProps, 'children'> {
  item: Schemas['TriageItem'];
  selection: Selection | null;
  onOpenMenu(item: Schemas['TriageItem']): void;
  /** The home's position in View first, from 1. */
  position?: number;
  dragHandle?: ReactNode;
}

/**
 * The `memo` comparator of a row. It compares by value, because the query cache shares objects by
 * index, so an insertion gives every later item a new identity.
 */
export function areRowPropsEqual(previousProps: object, nextProps: object): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}

export const TriageRow = memo(function TriageRow({
  item,
  selection,
  onOpenMenu,
  position,
  dragHandle,
  ...props
}: TriageRowProps) {
  const { t } = useLingui();
  const { property } = item;
  const street = formatStreet(property);

  if (selection) {
    const isSelected = selection.propertyIds.includes(property.id);
    return (
      <View>
        <PropertyRow
          property={property}
          caption={property.city ?? undefined}
          accessibilityRole="checkbox"
          aria-checked={isSelected}
          onPress={() => selection.toggleProperty(property.id)}
        />
        <View className="pointer-events-none absolute right-2.5 top-2.5 rounded-full bg-surface">
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'accent' : 'muted'}
          />
        </View>
      </View>
    );
  }
  return (
    <View>
      <PropertyRow
        property={property}
        caption={property.city ?? undefined}
        {...props}
        trailing={
          <View className="justify-between self-stretch py-1">
            <IconButton
              icon="ellipsis-horizontal"
              color="secondary"
              label={t`Move ${street}`}
              onPress={() => onOpenMenu(item)}
            />
            {dragHandle}
          </View>
        }
      />
      {position !== undefined && (
        <CountBadge count={position} className="absolute left-1.5 top-1.5" />
      )}
    </View>
  );
}, areRowPropsEqual);
