import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Text } from './Text';

export function Card({ style, ...props }: ViewProps) {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

interface CardSliceProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row's share of a card, so that a virtualized list can look like one. */
export function CardSlice({ index, count, children }: CardSliceProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.slice,
        { backgroundColor: colors.surface },
        index === 0 && styles.firstSlice,
        index === count - 1 && styles.lastSlice,
      ]}
    >
      {index > 0 && <Divider bold />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSlice index={index} count={rows.length}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text variant="overline" color="textMuted" role="heading" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

export function Footnote({ children }: { children: ReactNode }) {
  return (
    <Text variant="caption" color="textMuted" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.sm },
  slice: { paddingHorizontal: spacing.lg },
  firstSlice: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastSlice: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  sectionTitle: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs },
});
