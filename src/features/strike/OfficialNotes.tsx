import { Card } from '@/components/Card';
import { OfficialText } from '@/components/OfficialText';
import { Text } from '@/components/Text';
import { formatStaff } from '@/core/copy/entries';
import { getMainWindows } from '@/core/copy/hours';
import type { Entry } from '@/core/strikes/entries';
import { joinDetails } from '@/lib/text';

import { formatDatedHours } from './detailText';

export function OfficialNotes({ entry: { notices } }: { entry: Entry }) {
  const hasSeveral = notices.length > 1;
  return notices.map(({ strike, windows }, index) => (
    <Card key={strike.id}>
      <Text variant="overline" color="textMuted" role="heading">
        {hasSeveral ? `Notice ${index + 1} of ${notices.length}` : 'Official note · Italian'}
      </Text>
      {hasSeveral && (
        <>
          <Text variant="label">{joinDetails([strike.company, formatStaff(strike)])}</Text>
          {windows.length > 0 && (
            <Text variant="caption" color="textMuted">
              {formatDatedHours(getMainWindows(windows))}
            </Text>
          )}
          <Text variant="overline" color="textMuted">
            Official note · Italian
          </Text>
        </>
      )}
      <OfficialText>{strike.staffIt}</OfficialText>
      <OfficialText>{strike.hoursIt}</OfficialText>
      <OfficialText>{strike.noteIt}</OfficialText>
      {hasSeveral && <OfficialText>{strike.unions}</OfficialText>}
    </Card>
  ));
}
