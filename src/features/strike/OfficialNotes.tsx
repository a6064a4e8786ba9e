import { StyleSheet, View } from 'react-native';

import { RowCard, SectionTitle } from '@/components/Card';
import { OfficialText } from '@/components/OfficialText';
import { Text } from '@/components/Text';
import { formatStaff } from '@/core/copy/entries';
import { getMainWindows } from '@/core/copy/hours';
import type { Entry } from '@/core/strikes/entries';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/tokens';

import { formatDatedHours } from './detailText';

export function OfficialNotes({ entry: { notices } }: { entry: Entry }) {
  const hasSeveral = notices.length > 1;
  return (
    <>
      <SectionTitle>{`Official ${hasSeveral ? 'notes' : 'note'} · Italian`}</SectionTitle>
      <RowCard>
        {notices.map(({ strike, windows }, index) => (
          <View key={strike.id} style={styles.notice}>
            {hasSeveral && (
              <View accessible>
                <Text variant="label">{joinDetails([strike.company, formatStaff(strike)])}</Text>
                <Text variant="caption" color="textMuted">
                  {joinDetails([
                    `Notice ${index + 1} of ${notices.length}`,
                    windows.length > 0 && formatDatedHours(getMainWindows(windows)),
                  ])}
                </Text>
              </View>
            )}
            <OfficialText>{strike.staffIt}</OfficialText>
            <OfficialText>{strike.hoursIt}</OfficialText>
            <OfficialText>{strike.noteIt}</OfficialText>
            {hasSeveral && <OfficialText>{strike.unions}</OfficialText>}
          </View>
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ notice: { gap: 6, paddingVertical: spacing.lg } });
