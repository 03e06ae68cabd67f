import { useLocales } from 'expo-localization';
import { DefaultTheme, router, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { i18n } from '@/i18n/i18n';
import { languageOf } from '@/i18n/language';
import { FigureFontProvider } from '@/ui/figure-font';
import { useTheme } from '@/ui/theme';
import { ToastProvider } from '@/ui/toast';
import { I18nextProvider } from 'react-i18next';
import { SeatFlowProvider } from '../seat-flow/flow-provider';
import { ServicesProvider } from '../services/services-provider';
import { useSettings } from '../settings/use-settings';

export function RootLayout() {
  return (
    <I18nextProvider i18n={i18n}>
      <FigureFontProvider>
        <ToastProvider>
          <ServicesProvider>
            <FollowLanguage />
            {Platform.OS === 'web' && <SettleFirstHistoryEntry />}
            <SeatFlowProvider>
              <RootStack />
            </SeatFlowProvider>
          </ServicesProvider>
        </ToastProvider>
      </FigureFontProvider>
    </I18nextProvider>
  );
}

/** The device's language, unless Settings names another. */
function FollowLanguage() {
  const chosen = useSettings().settings.language;
  const locales = useLocales();
  const language = chosen === 'auto' ? languageOf(locales) : chosen;
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return null;
}

/**
 * The router records the first page in the browser's history with no route keys, so Back to it would remount
 * the whole app and lose what was typed. Any change of state records it again, with them.
 */
function SettleFirstHistoryEntry() {
  const { loaded } = useSettings();
  useEffect(() => {
    if (loaded) router.setParams({});
  }, [loaded]);
  return null;
}

function RootStack() {
  const { dark, colours } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colours.paper } }),
    [dark, colours],
  );
  useEffect(() => void setBackgroundColorAsync(colours.paper), [colours]);
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {/* iOS's back swipe would take drags meant for the map and the view. */}
        <Stack.Screen name="(seat)" options={{ gestureEnabled: false }} />
      </Stack>
    </ThemeProvider>
  );
}
