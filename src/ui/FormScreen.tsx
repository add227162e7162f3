import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, useBottomClearance, type ScreenProps } from './Screen';

interface FormScreenProps extends ScreenProps {
  /** An ActionBar, which rides on top of the keyboard. */
  footer?: ReactNode;
  scrollEnabled?: boolean;
}

/** Keeps the focused field's hint or error visible too. */
const FIELD_CLEARANCE = 48;

/** A screen that scrolls the focused field above the keyboard and the footer. */
export function FormScreen({ footer, scrollEnabled, children, ...screenProps }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomClearance();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={scrollEnabled}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        <View className="grow gap-2 px-4 pt-2">{children}</View>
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
