import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatEntryHours,
  formatEntryPlaces,
  formatEntryStaff,
  formatEntryTitle,
  formatNoticeCount,
} from '@/core/copy/entries';
import { SCOPE_LABELS, SECTOR_LABELS } from '@/core/copy/labels';
import type { Entry } from '@/core/strikes/entries';
import { SECTOR_ICONS } from '@/core/strikes/sectors';
import { getStrikePath } from '@/core/strikes/strike';
import { formatDay } from '@/lib/days';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/tokens';

import { DateBlock } from './DateBlock';
import { Icon } from './Icon';
import { Tag } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrowLayout } from './useIsNarrowLayout';
import { useStatusTag } from './useStatusTag';

interface Props {
  entry: Entry;
  /** Names the strike's place, for a list that spans several. */
  showsPlace: boolean;
  isForTrip?: boolean;
}

export const EntryRow = memo(function EntryRow({ entry, showsPlace, isForTrip = false }: Props) {
  const statusTag = useStatusTag(entry);
  const isNarrow = useIsNarrowLayout();
  const isCalledOff = entry.status !== 'active';
  const title = formatEntryTitle(entry);
  const hours = joinDetails([formatEntryHours(entry), formatNoticeCount(entry)]);
  const staff = formatEntryStaff(entry);
  const place = showsPlace ? formatEntryPlaces(entry) : null;
  const who = joinDetails([staff, place && !staff?.includes(place) && place]);
  const tagProps = statusTag ?? { label: SCOPE_LABELS[entry.scope] };
  const summary = [formatDay(entry.firstDay), SECTOR_LABELS[entry.sector], hours, who];
  const path = getStrikePath(entry.id);

  return (
    <Touchable
      accessibilityLabel={[title, tagProps.label, ...summary].filter(Boolean).join(', ')}
      onPress={() => router.push(isForTrip ? `${path}?for=trip` : path)}
      style={styles.row}
    >
      <DateBlock day={entry.firstDay} />
      <View style={[styles.body, !isNarrow && styles.wideBody]}>
        <View style={!isNarrow && styles.wideText}>
          <View style={styles.titleLine}>
            <Icon name={SECTOR_ICONS[entry.sector]} size={16} color="textMuted" />
            <Text
              variant="label"
              color={isCalledOff || entry.windows.length === 0 ? 'textMuted' : 'text'}
              isStruckThrough={isCalledOff}
              style={styles.title}
            >
              {title}
            </Text>
          </View>
          <Text variant="caption" color="textMuted" isStruckThrough={isCalledOff}>
            {hours}
          </Text>
          {who !== '' && (
            <Text variant="caption" color="textMuted">
              {who}
            </Text>
          )}
        </View>
        <Tag {...tagProps} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1, alignItems: 'flex-start', gap: 6 },
  wideBody: { flexDirection: 'row', alignItems: 'center' },
  wideText: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
