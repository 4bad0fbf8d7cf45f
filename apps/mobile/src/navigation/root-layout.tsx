import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';

import { CareBackground } from '@/components/care/care-background';
import { ToastHost } from '@/components/controls/toast-host';
import { usePalette, useScheme } from '@/design/use-palette';

import { GestureRoot } from './gesture-root';
import { BACKGROUND_TASKS, prepareFirstScreen } from './launch';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const { brand, page, card, text, border, error } = usePalette();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const stops = BACKGROUND_TASKS.map((start) => start());
    void prepareFirstScreen().then(() => {
      setReady(true);
      SplashScreen.hide();
    });
    return () => stops.forEach((stop) => stop());
  }, []);

  if (!ready) return null;
  return (
    <GestureRoot>
      <ThemeProvider
        value={{
          ...base,
          colors: { primary: brand, background: page, card, text, border, notification: error },
        }}
      >
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="sign-in" options={{ presentation: 'modal' }} />
        </Stack>
        <ToastHost />
        <CareBackground />
      </ThemeProvider>
    </GestureRoot>
  );
}
