import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayTimeline, TimelineAxis } from '@/components/DayTimeline';
import { Icon } from '@/components/Icon';
import { SECTOR_LABELS } from '@/core/copy/labels';
import type { Place } from '@/core/geography';
import { getTimeline } from '@/core/guarantees/timeline';
import { useNow } from '@/core/hooks';
import { listDaySectors, type DayStatus } from '@/core/strikes/dayStatus';
import { selectWindows } from '@/core/strikes/matching';
import { SECTOR_ICONS } from '@/core/strikes/sectors';
import { spacing } from '@/theme/tokens';

const ICON_SIZE = 16;

/** One bar for each sector, since one sector's strike would cover another's guaranteed bands. */
export function TodayTimeline({ status, place }: { status: DayStatus; place: Place }) {
  const { minute } = useNow();
  const bars = useMemo(() => {
    const notices = status.entries.flatMap((entry) => entry.notices);
    return listDaySectors(status).map((sector) => {
      const sectorNotices = selectWindows(notices, (window) => window.sector === sector);
      return { sector, timeline: getTimeline(sectorNotices, status.day, [place]) };
    });
  }, [status, place]);
  const hasIcons = bars.length > 1;
  return (
    <View style={styles.bars}>
      {bars.map(({ sector, timeline }) => (
        <View key={sector} style={styles.bar}>
          {hasIcons && <Icon name={SECTOR_ICONS[sector]} size={ICON_SIZE} color="textMuted" />}
          <View style={styles.track}>
            <DayTimeline
              timeline={timeline}
              markerMinute={minute}
              subject={hasIcons ? SECTOR_LABELS[sector] : undefined}
            />
          </View>
        </View>
      ))}
      <View style={hasIcons && styles.indentedAxis}>
        <TimelineAxis />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 6 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1 },
  indentedAxis: { marginLeft: ICON_SIZE + spacing.sm },
});
