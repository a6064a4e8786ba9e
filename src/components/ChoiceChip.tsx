import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  role?: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceChip({ label, icon, role = 'checkbox', isSelected, onPress }: Props) {
  const colors = useColors();
  const color = isSelected ? 'background' : 'textMuted';

  function selectChip(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={selectChip}
      style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="choice" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
