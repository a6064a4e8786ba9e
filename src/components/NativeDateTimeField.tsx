import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimeFieldProps } from '@/core/services/types';
import { formatDay, formatTime, parseTime, type IsoDay } from '@/lib/days';
import { radius, spacing } from '@/theme/tokens';
import { useColors, useIsDark } from '@/theme/useColors';

import { Text } from './Text';
import { Touchable } from './Touchable';

const MS_PER_MINUTE = 60_000;
const MONDAY = 1;

/** Android applies a picker's limits in the device's zone. Noon exists on every day of it. */
function toLocalNoon(day: IsoDay): Date {
  return new Date(`${day}T12:00:00`);
}

function getPickerProps({ mode, value, minimumDay, maximumDay, onChange }: DateTimeFieldProps) {
  if (mode === 'time') {
    // In UTC no time of day is skipped or repeated.
    return {
      mode,
      timeZoneName: 'UTC',
      value: new Date(Date.UTC(2001, 0, 1) + parseTime(value) * MS_PER_MINUTE),
      onValueChange: (_event: unknown, date: Date) =>
        onChange(formatTime(date.getUTCHours() * 60 + date.getUTCMinutes())),
    };
  }
  return {
    mode,
    value: toLocalNoon(value),
    minimumDate: minimumDay ? toLocalNoon(minimumDay) : undefined,
    maximumDate: maximumDay ? toLocalNoon(maximumDay) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(DateTime.fromJSDate(date).toISODate() ?? value),
  };
}

function IosField(props: DateTimeFieldProps) {
  const colors = useColors();
  const isDark = useIsDark();
  return (
    <DateTimePicker
      {...getPickerProps(props)}
      accessibilityLabel={props.label}
      display="compact"
      // The locale is the only way to select the 24-hour clock on iOS.
      locale="en_GB"
      accentColor={colors.accentText}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}

function AndroidField(props: DateTimeFieldProps) {
  const colors = useColors();
  const text = props.mode === 'time' ? props.value : formatDay(props.value);

  function openDialog() {
    DateTimePickerAndroid.open({
      ...getPickerProps(props),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
    });
  }

  return (
    <Touchable
      accessibilityLabel={`${props.label}, ${text}`}
      onPress={openDialog}
      style={[styles.pill, { backgroundColor: colors.surfaceRaised }]}
    >
      <Text variant="label" style={styles.value}>
        {text}
      </Text>
    </Touchable>
  );
}

export function NativeDateTimeField(props: DateTimeFieldProps) {
  return Platform.OS === 'ios' ? <IosField {...props} /> : <AndroidField {...props} />;
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
  },
  value: { fontVariant: ['tabular-nums'] },
});
