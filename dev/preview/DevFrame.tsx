import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import type { Runtime } from '@/core/runtime';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import type { Controls } from './Controls';
import { DevPanel } from './DevPanel';

interface DevFrameProps {
  controls: Controls;
  runtime: Runtime;
  children: ReactNode;
}

/** Lays out the sample-data marker and the panel below the app, so that they cover nothing. */
export function DevFrame({ controls, runtime, children }: DevFrameProps) {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider>
      <View style={styles.app}>{children}</View>
      <SafeAreaView
        edges={['bottom']}
        style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      >
        <Pressable
          role="button"
          aria-expanded={isOpen}
          hitSlop={{ bottom: spacing.xl }}
          onPress={() => setIsOpen(!isOpen)}
        >
          {/* The system font, because this is drawn before the app has loaded its own. */}
          <Text style={[styles.marker, { color: colors.textMuted }]}>
            Sample data · {isOpen ? 'Close' : 'Open'} dev panel
          </Text>
        </Pressable>
        {isOpen && <DevPanel controls={controls} runtime={runtime} />}
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  marker: { padding: spacing.xs, fontSize: 12, lineHeight: 16, textAlign: 'center' },
});
