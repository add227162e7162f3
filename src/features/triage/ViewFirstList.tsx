import { useLingui } from '@lingui/react/macro';
import * as Haptics from 'expo-haptics';
import { memo, useMemo, type ComponentProps } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import type { Schemas } from '@/api';
import { SCREEN_MARGIN } from '@/theme';
import { Icon, Text, useBottomClearance } from '@/ui';

import { moveViewFirstItem } from './actions';
import { areRowPropsEqual, TriageRow } from './TriageRow';

type RowProps = Pick<ComponentProps<typeof TriageRow>, 'selection' | 'onOpenMenu'>;

interface ViewFirstListProps extends RowProps {
  items: Schemas['TriageItem'][];
  onEndReached(): void;
}

interface DraggableRowProps extends RowProps {
  item: Schemas['TriageItem'];
  index: number;
  isLast: boolean;
  isTouchActive: SharedValue<boolean>;
}

const DraggableRow = memo(function DraggableRow({
  index,
  isLast,
  isTouchActive,
  ...props
}: DraggableRowProps) {
  const { t } = useLingui();
  const beginDrag = useReorderableDrag();
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t`Move up` }] : []),
    ...(isLast ? [] : [{ name: 'moveDown', label: t`Move down` }]),
  ];

  function startDrag(): void {
    // The press of a quick tap arrives after its release, and nothing would end that drag.
    if (!isTouchActive.get()) return;
    void Haptics.selectionAsync();
    beginDrag();
  }

  return (
    <View className="pb-3">
      <TriageRow
        {...props}
        position={index + 1}
        onLongPress={startDrag}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          moveViewFirstItem(props.item.property.id, actionName === 'moveUp' ? index - 1 : index + 1)
        }
        dragHandle={
          <Pressable
            aria-hidden
            testID="drag-handle"
            onPressIn={startDrag}
            className="h-11 w-11 items-center justify-center"
          >
            <Icon name="reorder-three" size={24} color="muted" />
          </Pressable>
        }
      />
    </View>
  );
}, areRowPropsEqual);

export function ViewFirstList({ items, onEndReached, ...rowProps }: ViewFirstListProps) {
  const { t } = useLingui();
  const paddingBottom = useBottomClearance();
  const isTouchActive = useSharedValue(false);
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .onTouchesDown(() => isTouchActive.set(true))
        .onTouchesUp(() => isTouchActive.set(false))
        .onTouchesCancelled(() => isTouchActive.set(false)),
    [isTouchActive],
  );

  return (
    <ReorderableList
      testID="view-first-list"
      data={items}
      panGesture={panGesture}
      keyExtractor={(item) => item.property.id}
      renderItem={({ item, index }) => (
        <DraggableRow
          item={item}
          index={index}
          isLast={index === items.length - 1}
          isTouchActive={isTouchActive}
          {...rowProps}
        />
      )}
      onReorder={({ from, to }) => moveViewFirstItem(items[from]!.property.id, to)}
      onEndReached={onEndReached}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom }}
      ListFooterComponent={
        items.length > 1 && !rowProps.selection ? (
          <Text variant="footnote" color="muted" className="py-2 text-center">
            {t`Drag homes into the order you’d like to see them.`}
          </Text>
        ) : null
      }
    />
  );
}
