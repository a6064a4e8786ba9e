import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getPrimaryArea } from '@/core/areas';
import { useNow, useStores } from '@/core/hooks';
import { SECTOR_ICONS } from '@/core/strikes/sectors';
import { getWidgetDays } from '@/core/widgetTimeline';
import { spacing } from '@/theme/tokens';

import { AnswerFlaps } from '@/components/AnswerFlaps';
import { BoardPanel, PanelHeading } from '@/components/BoardPanel';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

/** Shows what the medium home-screen widget would show now. */
export function WidgetPreview() {
  const stores = useStores();
  const now = useNow();
  const cache = useStore(stores.strikes);
  const area = useStore(stores.areas, getPrimaryArea);
  const followed = useStore(stores.followed).companies;
  const [entry] = useMemo(
    () => getWidgetDays({ cache, area, followed }, now, [now.day]),
    [cache, area, followed, now],
  );
  if (!entry || entry.status === 'locked') return null;

  const { nextStrike } = entry;
  return (
    <BoardPanel>
      <View style={styles.columns}>
        <View style={styles.today}>
          <PanelHeading title={entry.areaLabel} detail="Today" />
          <AnswerFlaps subject="Widget preview" answer={entry.status} isCompact />
          <Text variant="caption" color="textMuted">
            {entry.footer}
          </Text>
        </View>
        <View accessible style={styles.next}>
          <Text variant="overline" color="textMuted">
            Next strike
          </Text>
          <Text variant="heading" color={nextStrike ? 'danger' : 'text'}>
            {nextStrike?.dayLabel ?? entry.nextStrikePlaceholder}
          </Text>
          {nextStrike && (
            <>
              <View style={styles.titleLine}>
                <Icon name={SECTOR_ICONS[nextStrike.sector]} size={16} />
                <Text variant="action" numberOfLines={2} style={styles.title}>
                  {nextStrike.title}
                </Text>
              </View>
              <Text variant="caption" color="textMuted">
                {nextStrike.hours}
              </Text>
            </>
          )}
        </View>
      </View>
    </BoardPanel>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', padding: spacing.lg, gap: spacing.lg },
  today: { flex: 6, gap: spacing.sm, justifyContent: 'space-between' },
  next: { flex: 5, gap: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
