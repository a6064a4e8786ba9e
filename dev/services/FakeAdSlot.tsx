import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const STANDARD_BANNER_HEIGHT = 50;

export function FakeAdSlot() {
  const colors = useColors();
  return (
    <View
      accessible
      accessibilityLabel="Advertisement"
      style={[styles.banner, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <Text variant="small" color="textMuted">
        Sample advertisement
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: STANDARD_BANNER_HEIGHT,
    padding: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
