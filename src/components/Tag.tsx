import { StyleSheet, View } from 'react-native';

import { radius, spacing, type ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Text } from './Text';

export const TONES = {
  neutral: { fill: 'surfaceRaised', text: 'textMuted' },
  danger: { fill: 'dangerContainer', text: 'danger' },
  success: { fill: 'successContainer', text: 'success' },
  warning: { fill: 'warningContainer', text: 'warning' },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type Tone = keyof typeof TONES;

export interface TagProps {
  label: string;
  tone?: Tone;
  hasDot?: boolean;
  /** A dashed outline marks what is uncertain. */
  isOutlined?: boolean;
}

export function Tag({ label, tone = 'neutral', hasDot = false, isOutlined = false }: TagProps) {
  const colors = useColors();
  const { fill, text } = TONES[tone];
  const look = isOutlined
    ? { borderColor: colors[text], borderStyle: 'dashed' as const }
    : { borderColor: colors[fill], backgroundColor: colors[fill] };
  return (
    <View style={[styles.tag, look]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[text] }]} />}
      <Text variant="chip" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
