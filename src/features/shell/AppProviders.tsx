import { I18nProvider } from '@lingui/react';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { i18n } from '@/i18n';
import { palettes, ThemeScope } from '@/theme';
import { useAppliedColorScheme } from '@/theme/appearance';
import { DialogHost, ToastHost } from '@/ui';

const navigatorThemes = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.page } },
};

export function AppProviders({ children }: PropsWithChildren) {
  const scheme = useAppliedColorScheme();

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].page);
  }, [scheme]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nProvider i18n={i18n}>
          <ThemeProvider value={navigatorThemes[scheme]}>
            <ThemeScope scheme={scheme}>
              <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
              {/* First, so that they register as the outermost hosts. */}
              <ToastHost />
              <DialogHost />
              {children}
            </ThemeScope>
          </ThemeProvider>
        </I18nProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
