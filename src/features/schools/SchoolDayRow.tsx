import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateBlock } from '@/components/DateBlock';
import { Icon } from '@/components/Icon';
import { OfficialText } from '@/components/OfficialText';
import { Tag, type TagProps } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { SchoolStrike } from '@/core/api/schemas';
import { SCOPE_LABELS } from '@/core/copy/labels';
import type { SchoolDay } from '@/core/schools';
import { formatDay, formatWeekday } from '@/lib/days';
import { formatCount, joinDetails } from '@/lib/text';
import { spacing } from '@/theme/tokens';

const STATUS_TAGS: Record<SchoolDay['status'], TagProps> = {
  strike: { label: 'Classes at risk', tone: 'danger' },
  noClassesAffected: { label: 'Classes not affected', isOutlined: true },
  cancelled: { label: 'Called off', tone: 'success' },
  removed: { label: 'Likely called off', tone: 'success', isOutlined: true },
};

function SchoolNotice({ notice }: { notice: SchoolStrike }) {
  const status = notice.status !== 'active' && STATUS_TAGS[notice.status].label;
  return (
    <View style={styles.notice}>
      <Text variant="overline" color="textMuted">
        Official note · Italian
      </Text>
      <OfficialText>{notice.noteIt}</OfficialText>
      <OfficialText>{notice.staffIt}</OfficialText>
      <Text variant="caption" color="textMuted">
        {joinDetails([
          status,
          SCOPE_LABELS[notice.scope],
          notice.unions && `Called by ${notice.unions}`,
        ])}
      </Text>
    </View>
  );
}

export function SchoolDayRow({ schoolDay: { day, notices, status } }: { schoolDay: SchoolDay }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const tag = STATUS_TAGS[status];
  const isCalledOff = status === 'cancelled' || status === 'removed';
  const noticeCount = formatCount(notices.length, 'notice');
  return (
    <>
      <Touchable
        accessibilityLabel={`${formatDay(day)}, ${tag.label}, ${noticeCount}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <DateBlock day={day} />
        <View style={styles.body}>
          <Text
            variant="label"
            color={status === 'strike' ? 'text' : 'textMuted'}
            isStruckThrough={isCalledOff}
          >
            {joinDetails([formatWeekday(day), notices.length > 1 && noticeCount])}
          </Text>
          <Tag {...tag} />
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
      </Touchable>
      {isExpanded && notices.map((notice) => <SchoolNotice key={notice.id} notice={notice} />)}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  notice: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
