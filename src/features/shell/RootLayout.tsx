import { useFonts } from 'expo-font';
import { router, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useRuntime, useStores } from '@/core/hooks';
import { FONT_ASSETS } from '@/theme/fontAssets';
import { createNavigationTheme, createPaperTheme } from '@/theme/libraryThemes';
import { radius } from '@/theme/tokens';
import { useIsDark } from '@/theme/useColors';

import { startForegroundSync } from './startForegroundSync';
import { TAB_BAR_HEIGHT } from './TabsLayout';

function MessageSnackbar() {
  const { session } = useStores();
  const message = useStore(session, (state) => state.message);
  if (message === null) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={Snackbar.DURATION_SHORT}
      onDismiss={() => session.setState({ message: null })}
      wrapperStyle={styles.snackbarWrapper}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

function RootStack() {
  const { services, stores } = useRuntime();
  const hasArea = useStore(stores.areas, ({ areas }) => areas.length > 0);

  useEffect(() => hideSplashScreen(), []);
  useEffect(() => services.push.onMessage(({ path }) => router.navigate(path)), [services]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasArea} redirectTo="/welcome">
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="areas/index" />
        <Stack.Screen name="areas/edit" />
        <Stack.Screen name="companies" />
        <Stack.Screen name="schools" />
        <Stack.Screen name="day/[day]" />
        <Stack.Screen name="upgrade" options={{ presentation: 'modal' }} />
      </Stack.Protected>
      <Stack.Protected guard={!hasArea} redirectTo="/">
        <Stack.Screen name="welcome" />
        <Stack.Screen name="onboarding/index" />
        <Stack.Screen name="onboarding/province" />
        <Stack.Screen name="onboarding/sectors" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout() {
  const runtime = useRuntime();
  const isDark = useIsDark();
  const paperTheme = useMemo(() => createPaperTheme(isDark), [isDark]);
  const navigationTheme = useMemo(() => createNavigationTheme(isDark), [isDark]);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoaded = useStore(runtime.stores.session, (session) => session.isLoaded);

  useEffect(() => startForegroundSync(runtime), [runtime]);

  if (!isLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={navigationTheme}>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="auto" />
          <RootStack />
          <MessageSnackbar />
        </PaperProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  snackbarWrapper: { bottom: TAB_BAR_HEIGHT },
  snackbar: { borderRadius: radius.button },
});
