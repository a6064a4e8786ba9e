import { type ReactNode, useReducer } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Runtime } from '@/core/runtime';
import { formatTime, MS_PER_DAY } from '@/lib/days';
import { toEpochMs, toRomeTime } from '@/lib/romeTime';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { type Controls, DATA_SOURCES } from './Controls';
import { BILLING_OUTCOMES } from './presets';

export function DevPanel({ controls, runtime }: { controls: Controls; runtime: Runtime }) {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const { DateTimeField } = runtime.services;
  const { epochMs, day, minute } = toRomeTime(controls.clock.getTime());
  const time = formatTime(minute);

  function applyChange(change: () => void) {
    change();
    rerender();
    void runtime.runSync();
  }
  const setTime = (newEpochMs: number) => applyChange(() => controls.clock.setTime(newEpochMs));

  return (
    <View style={styles.panel}>
      <Section title="Clock in Rome">
        <DateTimeField
          mode="date"
          label="Clock date"
          value={day}
          onChange={(newDay) => setTime(toEpochMs(newDay, time))}
        />
        <DateTimeField
          mode="time"
          label="Clock time"
          value={time}
          onChange={(newTime) => setTime(toEpochMs(day, newTime))}
        />
        <Option label="+1 day" onPress={() => setTime(epochMs + MS_PER_DAY)} />
        <Option label="Now" onPress={() => setTime(Date.now())} />
      </Section>
      <Section title="Billing outcome">
        {BILLING_OUTCOMES.map((outcome) => (
          <Option
            key={outcome}
            label={outcome}
            isSelected={outcome === controls.billing.purchaseOutcome}
            onPress={() => applyChange(() => controls.setBillingOutcome(outcome))}
          />
        ))}
      </Section>
      <Section title="Server or fixture">
        {DATA_SOURCES.map((dataSource) => (
          <Option
            key={dataSource}
            label={dataSource === 'ok' ? 'fixture' : dataSource}
            isSelected={dataSource === controls.dataSource}
            onPress={() => applyChange(() => controls.setDataSource(dataSource))}
          />
        ))}
      </Section>
    </View>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <Text variant="overline" color="textMuted" style={styles.title}>
        {title}
      </Text>
      <ScrollView horizontal contentContainerStyle={styles.options}>
        {children}
      </ScrollView>
    </View>
  );
}

function Option(props: { label: string; isSelected?: boolean; onPress: () => void }) {
  const { label, isSelected = false, onPress } = props;
  const colors = useColors();
  const backgroundColor = isSelected ? colors.accent : colors.surfaceRaised;
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.option, { backgroundColor }]}
    >
      <Text variant="chip" color={isSelected ? 'onAccent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingVertical: spacing.sm },
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  options: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  option: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
