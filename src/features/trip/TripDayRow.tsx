import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { DayTimeline } from '@/components/DayTimeline';
import { Tag, type TagProps } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { formatDay, formatShortDay } from '@/lib/days';
import { spacing } from '@/theme/tokens';

import type { TripAnswer, TripDay } from './checkTrip';
import { formatTripDayStatus } from './tripText';

const TAG_LOOKS: Record<TripAnswer, Omit<TagProps, 'label'>> = {
  strike: { tone: 'danger' },
  noStrike: { tone: 'success' },
  noneYet: { isOutlined: true },
  unavailable: { tone: 'neutral' },
};

export function TripDayRow({ tripDay, markerMinute }: { tripDay: TripDay; markerMinute?: number }) {
  const isNarrow = useIsNarrowLayout();
  const { day, answer, timeline } = tripDay;
  const status = formatTripDayStatus(tripDay);
  // An empty bar would suggest a clear day, which an unavailable list cannot show.
  const hasBar = answer !== 'unavailable';
  const bar = hasBar && <DayTimeline timeline={timeline} markerMinute={markerMinute} />;
  return (
    <Touchable
      accessibilityLabel={`${formatDay(day)}: ${answer === 'strike' ? `strike, ${status}` : status}`}
      onPress={() => router.push(`/day/${day}`)}
      style={styles.row}
    >
      <View style={styles.line}>
        <Text variant="label" isTabular style={styles.day}>
          {formatShortDay(day)}
        </Text>
        {!isNarrow && <View style={styles.inlineBar}>{bar}</View>}
        <View style={[styles.status, !isNarrow && hasBar && styles.statusColumn]}>
          <Tag label={status} {...TAG_LOOKS[answer]} />
        </View>
      </View>
      {isNarrow && answer === 'strike' && bar}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: 14 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  day: { minWidth: 62 },
  inlineBar: { flex: 1 },
  status: { flexShrink: 1, alignItems: 'flex-end' },
  statusColumn: { width: 108 },
});
