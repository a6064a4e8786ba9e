import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With less room than this for the message, the action moves to a line of its own. */
const MIN_MESSAGE_WIDTH = 170;

export interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, tone = 'warning', action }: BannerProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon} color={text} />
        <Text variant="action" color={text} role="alert" aria-live="polite" style={styles.message}>
          {message}
        </Text>
      </View>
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
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center', alignItems: 'flex-end' },
});
