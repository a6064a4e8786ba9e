import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useStatusTag } from '@/components/useStatusTag';
import {
  formatEntryDayHours,
  formatEntryDaySectors,
  formatEntryPlaces,
  formatEntryStaff,
  formatEntryTitle,
  formatNoticeCount,
} from '@/core/copy/entries';
import { summarizeGuarantees } from '@/core/copy/guarantees';
import { ALL_DAY } from '@/core/copy/hours';
import { SECTOR_LABELS } from '@/core/copy/labels';
import type { Place } from '@/core/geography';
import type { Entry } from '@/core/strikes/entries';
import { SECTOR_ICONS } from '@/core/strikes/sectors';
import { getStrikePath } from '@/core/strikes/strike';
import type { IsoDay } from '@/lib/days';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/tokens';

function GuaranteeLine({ text }: { text: string }) {
  const hasHours = /\d/.test(text);
  const color = hasHours ? 'success' : 'textMuted';
  return (
    <View style={styles.guarantee}>
      <View style={styles.guaranteeIcon}>
        <Icon name={hasHours ? 'shield-check' : 'shield-outline'} size={14} color={color} />
      </View>
      <Text variant="caption" color={color} style={styles.shrink}>
        {text}
      </Text>
    </View>
  );
}

interface Props {
  entry: Entry;
  day: IsoDay;
  isToday: boolean;
  place: Place;
}

export const TileEntry = memo(function TileEntry({ entry, day, isToday, place }: Props) {
  const liveTag = useStatusTag(entry);
  const statusTag = isToday ? liveTag : null;
  const title = formatEntryTitle(entry);
  const hours = formatEntryDayHours(entry, day);
  const details = [
    joinDetails([
      !hours.startsWith(SECTOR_LABELS.train) && formatEntryDaySectors(entry, day),
      hours === ALL_DAY && !isToday ? 'From 00:00' : hours,
      formatNoticeCount(entry),
    ]),
    formatEntryStaff(entry) ?? (place.province ? null : formatEntryPlaces(entry)),
  ].filter((detail) => detail !== null);
  const guarantees = summarizeGuarantees(entry, day, [place]);

  return (
    <Touchable
      accessibilityLabel={[title, statusTag?.label, ...details, ...guarantees]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(getStrikePath(entry.id))}
      style={styles.row}
    >
      <IconTile name={SECTOR_ICONS[entry.sector]} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="label" style={styles.shrink}>
            {title}
          </Text>
          {statusTag && <Tag {...statusTag} />}
        </View>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="textMuted">
            {detail}
          </Text>
        ))}
        {guarantees.map((text) => (
          <GuaranteeLine key={text} text={text} />
        ))}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  body: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrink: { flexShrink: 1 },
  guarantee: { flexDirection: 'row', gap: spacing.xs },
  guaranteeIcon: { paddingTop: 2 },
});
