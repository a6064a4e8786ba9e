import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** A second name, such as the Italian one. Hidden when it equals `label`. */
  hint?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

export function OptionRow({ label, hint, isSelected, isDisabled, role = 'radio', onPress }: Props) {
  const hasHint = hint !== undefined && hint !== label;
  return (
    <Touchable
      role={role}
      accessibilityLabel={hasHint ? `${label}, ${hint}` : label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="option" style={styles.label}>
        {label}
        {hasHint && (
          <Text variant="caption" color="textMuted">
            {`  ${hint}`}
          </Text>
        )}
      </Text>
      {isSelected && <Icon name="check-circle" size={22} color="accentText" />}
      {!isSelected && role === 'checkbox' && (
        <Icon name="circle-outline" size={22} color="textMuted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  label: { flex: 1, paddingVertical: 1 },
});
