import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DayTimeline, TimelineAxis, TimelineLegend } from '@/components/DayTimeline';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatOpenDayHours } from '@/core/copy/hours';
import { getRegionName, type Place } from '@/core/geography';
import { getTimeline } from '@/core/guarantees/timeline';
import { useNow } from '@/core/hooks';
import { SECTOR_ICONS } from '@/core/strikes/sectors';
import { listWindowDays } from '@/core/strikes/windows';
import { getUnique } from '@/lib/collections';
import { formatDay, formatShortDay, type IsoDay } from '@/lib/days';
import { joinWords } from '@/lib/text';
import { spacing } from '@/theme/tokens';

import { listSectorParts, type SectorPart } from './detailText';
import type { StrikeDetail } from './findStrikeDetail';

const MAX_DAYS_PER_SECTOR = 7;

/** A long strike shows a week of days, from today when it has started. */
function listDayRows(part: SectorPart, places: readonly Place[], today: IsoDay) {
  const days = listWindowDays(part.windows);
  const remainingDays =
    days.length > MAX_DAYS_PER_SECTOR ? days.filter((day) => day >= today) : days;
  return remainingDays
    .slice(0, MAX_DAYS_PER_SECTOR)
    .map((day) => ({ day, timeline: getTimeline(part.notices, day, places) }));
}

function formatPartNote({ windows }: SectorPart, lastShownDay: IsoDay | undefined): string {
  const lastDay = listWindowDays(windows).at(-1);
  const regions = getUnique(windows.flatMap((window) => window.regions ?? []));
  return [
    regions.length > 0 && `In ${joinWords(regions.map(getRegionName).sort())}.`,
    lastDay && lastDay !== lastShownDay && `Continues until ${formatDay(lastDay)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function TimelineCard({ detail: { entry, places } }: { detail: StrikeDetail }) {
  const now = useNow();
  const sections = listSectorParts(entry).map((part) => {
    const rows = listDayRows(part, places, now.day);
    return { part, rows, note: formatPartNote(part, rows.at(-1)?.day) };
  });
  return (
    <Card style={styles.card}>
      {sections.map(({ part, rows, note }) => (
        <View key={part.label} style={styles.section}>
          <View style={styles.title}>
            <Icon name={part.isLocalRailOnly ? 'tram' : SECTOR_ICONS[part.sector]} size={18} />
            <Text variant="label" role="heading">
              {part.label}
            </Text>
          </View>
          {note !== '' && (
            <Text variant="caption" color="textMuted">
              {note}
            </Text>
          )}
          {rows.map(({ day, timeline }) => (
            <View key={day} style={styles.day}>
              <View accessible style={styles.dayLabels}>
                <Text variant="caption" color="textMuted">
                  {formatShortDay(day)}
                </Text>
                <Text variant="caption" color="textMuted">
                  {formatOpenDayHours(part.windows, day)}
                </Text>
              </View>
              <DayTimeline
                timeline={timeline}
                markerMinute={day === now.day ? now.minute : undefined}
              />
            </View>
          ))}
        </View>
      ))}
      <TimelineAxis />
      <TimelineLegend timelines={sections.flatMap(({ rows }) => rows.map((row) => row.timeline))} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  section: { gap: 6 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  day: { gap: spacing.xs },
  dayLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
