import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { boardColors, darkColors, radius, spacing } from '@/theme/tokens';
import { ForceDarkContext } from '@/theme/useColors';

import { Text } from './Text';

/** The dark departure-board surface. Everything inside takes the dark theme's colours. */
export function BoardPanel({ children }: { children: ReactNode }) {
  return (
    <ForceDarkContext value>
      <View style={styles.panel}>{children}</View>
    </ForceDarkContext>
  );
}

export function PanelHeading({ title, detail }: { title: string; detail?: string }) {
  return (
    <View accessible style={styles.heading}>
      <Text variant="overline" color="accentText">
        {title}
      </Text>
      <Text variant="overline" color="textMuted">
        {detail}
      </Text>
    </View>
  );
}

export function PanelSection({ children }: { children: ReactNode }) {
  return <View style={styles.section}>{children}</View>;
}

export function PanelDivider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: boardColors.panel,
    borderRadius: radius.board,
    borderWidth: 1,
    borderColor: darkColors.outline,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  section: { padding: spacing.lg, gap: 10 },
  divider: { height: 1, backgroundColor: darkColors.outline },
});
