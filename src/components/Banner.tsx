import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, tone = 'warning', action }: BannerProps) {
  const colors = useColors();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={text} />
      <Text variant="action" color={text} role="alert" aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable accessibilityLabel={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="action" color={tone === 'neutral' ? 'accentText' : text}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center', alignItems: 'flex-end' },
});
