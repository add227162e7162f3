import {
  createContext,
  use,
  useEffect,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, useBottomClearance, type ScreenProps } from './Screen';

interface FormScreenProps extends ScreenProps {
  /** An ActionBar, which rides on top of the keyboard. */
  footer?: ReactNode;
  scrollEnabled?: boolean;
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
}

/** Keeps the focused field's hint or error visible too. */
const FIELD_CLEARANCE = 48;

const SetClearanceContext = createContext<((height: number) => void) | null>(null);

/** While mounted in a FormScreen, keeps `height` points below the focused field visible. */
export function useFieldClearance(height: number): void {
  const setClearance = use(SetClearanceContext);
  useEffect(() => {
    setClearance?.(height);
    return () => setClearance?.(FIELD_CLEARANCE);
  }, [setClearance, height]);
}

/** A screen that scrolls the focused field above the keyboard and the footer. */
export function FormScreen({
  footer,
  scrollEnabled,
  scrollRef,
  children,
  ...screenProps
}: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomClearance();
  const [footerHeight, setFooterHeight] = useState(0);
  const [clearance, setClearance] = useState(FIELD_CLEARANCE);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + clearance}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={scrollEnabled}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        <View className="grow gap-2 px-4 pt-2">
          <SetClearanceContext value={setClearance}>{children}</SetClearanceContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
