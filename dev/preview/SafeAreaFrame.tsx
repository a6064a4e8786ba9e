import type { ReactNode } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { useColors } from '@/theme/useColors';

/** Applies the browser's safe-area insets around the app, because expo-router ignores them. */
export function SafeAreaFrame({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <SafeAreaProvider>
      <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
        {children}
      </SafeAreaView>
    </SafeAreaProvider>
  );
}
