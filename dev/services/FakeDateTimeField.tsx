import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { z } from 'zod';

import type { DateTimeFieldProps } from '@/core/services/types';
import { MIN_TARGET_SIZE, radius, typography } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const MODES = {
  date: { schema: z.iso.date(), placeholder: 'YYYY-MM-DD', width: 122 },
  time: { schema: z.iso.time({ precision: -1 }), placeholder: 'HH:MM', width: 80 },
};

/** A text field in place of the native picker. Like the picker, it reports valid values only. */
export function FakeDateTimeField(props: DateTimeFieldProps) {
  const { mode, label, value, minimumDay, maximumDay, onChange } = props;
  const { schema, placeholder, width } = MODES[mode];
  const colors = useColors();
  const [invalidText, setInvalidText] = useState<string | null>(null);

  function handleChangeText(text: string) {
    const isInRange =
      mode === 'time' || (text >= (minimumDay ?? text) && text <= (maximumDay ?? text));
    const isValid = isInRange && schema.safeParse(text).success;
    setInvalidText(isValid ? null : text);
    if (isValid) onChange(text);
  }

  const color = invalidText === null ? colors.text : colors.danger;
  return (
    <TextInput
      accessibilityLabel={label}
      value={invalidText ?? value}
      placeholder={placeholder}
      placeholderTextColor={colors.textMuted}
      onChangeText={handleChangeText}
      onBlur={() => setInvalidText(null)}
      style={[styles.field, { width, color, backgroundColor: colors.surfaceRaised }]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    ...typography.label,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radius.pill,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
