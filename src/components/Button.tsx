import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { MIN_TARGET_SIZE, radius, spacing, type ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', text: 'onAccent' },
  secondary: { fill: 'surface', text: 'text' },
  raised: { fill: 'surfaceRaised', text: 'text' },
  danger: { fill: 'dangerContainer', text: 'danger' },
  disabled: { fill: 'outline', text: 'text' },
  plain: { fill: 'background', text: 'textMuted' },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  // Dimmed yellow reads as a rendering fault, so a disabled button is neutral.
  const { fill, text } = VARIANTS[isDisabled && variant === 'primary' ? 'disabled' : variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        variant !== 'plain' && styles.filled,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size={18} color={colors[text]} />}
      {icon && <Icon name={icon} color={text} />}
      <Text variant={variant === 'plain' ? 'option' : 'button'} color={text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function RoundButton({ icon, label, onPress }: RoundButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.round, { backgroundColor: colors.surface }]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

interface TextButtonProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'link';
}

export function TextButton({ label, onPress, role }: TextButtonProps) {
  return (
    <Touchable accessibilityLabel={label} role={role} onPress={onPress} style={styles.text}>
      <Text variant="action" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  filled: { minHeight: 52 },
  label: { flexShrink: 1, textAlign: 'center' },
  round: {
    width: MIN_TARGET_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { justifyContent: 'center', alignSelf: 'flex-start' },
});
