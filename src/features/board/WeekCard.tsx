import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { ANSWER_LABELS, formatSectors } from '@/core/copy/labels';
import { listDaySectors, type DayStatus } from '@/core/strikes/dayStatus';
import { SECTOR_ICONS } from '@/core/strikes/sectors';
import { formatDay, formatShortWeekday, getDayOfMonth } from '@/lib/days';
import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { formatWeekLine } from './boardText';

const MAX_ICON_COUNT = 2;
const ICON_SIZE = 14;
/** Seven columns leave no room for larger text. The day's label has the same information. */
const MAX_FONT_SCALE = 1.3;

function WeekDay({ status }: { status: DayStatus }) {
  const { day, answer } = status;
  const colors = useColors();
  const isStrike = answer === 'strike';
  const sectors = listDaySectors(status);
  const iconSectors = sectors.length > MAX_ICON_COUNT ? (['general'] as const) : sectors;
  const summary = isStrike ? `STRIKE, ${formatSectors(sectors)}` : ANSWER_LABELS[answer];
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${formatDay(day)}: ${summary}`}
      style={[styles.day, isStrike && { backgroundColor: colors.dangerContainer }]}
    >
      <Text
        variant="small"
        color={isStrike ? 'danger' : 'textMuted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatShortWeekday(day)}
      </Text>
      <Text
        variant="label"
        color={isStrike ? 'danger' : 'text'}
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {getDayOfMonth(day)}
      </Text>
      <View style={styles.icons}>
        {iconSectors.map((sector) => (
          <Icon key={sector} name={SECTOR_ICONS[sector]} size={ICON_SIZE} color="danger" />
        ))}
        {answer === 'unavailable' && <Icon name="help" size={ICON_SIZE} color="textMuted" />}
      </View>
    </View>
  );
}

export function WeekCard({ week }: { week: readonly DayStatus[] }) {
  return (
    <Card>
      <Text variant="label" role="heading">
        {formatWeekLine(week)}
      </Text>
      <View style={styles.strip}>
        {week.map((status) => (
          <WeekDay key={status.day} status={status} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.tile + 2,
  },
  icons: { flexDirection: 'row', height: ICON_SIZE + 2, alignItems: 'flex-end' },
});
