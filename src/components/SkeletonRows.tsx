import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { RowCard } from './Card';
import { ICON_TILE_SIZE } from './Icon';

const TITLE_WIDTHS = ['55%', '70%', '45%'] as const;

export function SkeletonRows() {
  const fill = { backgroundColor: useColors().surfaceRaised };
  return (
    <View accessible role="progressbar" accessibilityLabel="Loading">
      <RowCard>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, fill, { width }]} />
              <View style={[styles.line, fill]} />
            </View>
          </View>
        ))}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  tile: { width: ICON_TILE_SIZE, height: ICON_TILE_SIZE, borderRadius: radius.tile },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '30%', height: 12, borderRadius: radius.small },
});
