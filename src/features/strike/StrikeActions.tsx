import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BannerProps } from '@/components/Banner';
import { Button } from '@/components/Button';
import { OutcomeBanner } from '@/components/OutcomeBanner';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import type { Snapshot } from '@/core/api/schemas';
import { useServices } from '@/core/hooks';
import type { CalendarResult } from '@/core/services/types';
import { spacing } from '@/theme/tokens';

import { createCalendarEvent } from './createCalendarEvent';
import type { StrikeDetail } from './findStrikeDetail';

type Outcome = CalendarResult | 'failed';

const OUTCOME_BANNERS: Record<Outcome, BannerProps> = {
  saved: { tone: 'success', icon: 'calendar-check', message: 'Added to your calendar.' },
  cancelled: { tone: 'neutral', icon: 'calendar-remove', message: 'Nothing was added.' },
  unconfirmed: {
    tone: 'neutral',
    icon: 'calendar-arrow-right',
    message: 'If you saved the event, it is now in your calendar.',
  },
  denied: {
    icon: 'calendar-lock',
    message:
      'Paletta isn’t allowed to add to your calendar. Allow it in your phone’s settings, or share the strike instead.',
  },
  failed: {
    icon: 'calendar-alert',
    message: 'Couldn’t open your calendar. You can share the strike instead.',
  },
};

interface Props {
  detail: StrikeDetail;
  snapshot: Snapshot | null;
  onShare: () => void;
}

export function StrikeActions({ detail, snapshot, onShare }: Props) {
  const { calendar } = useServices();
  const isNarrow = useIsNarrowLayout();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const canAdd = detail.entry.status === 'active' && detail.entry.windows.length > 0;

  async function addToCalendar(): Promise<void> {
    setIsAdding(true);
    const event = createCalendarEvent(detail, snapshot);
    setOutcome(await calendar.addEvent(event).catch((): Outcome => 'failed'));
    setIsAdding(false);
  }

  return (
    <>
      <View style={[styles.buttons, canAdd && !isNarrow && styles.sideBySide]}>
        {canAdd && (
          <Button
            label="Add to calendar"
            icon={isAdding ? undefined : 'calendar-plus'}
            isBusy={isAdding}
            onPress={() => void addToCalendar()}
            style={styles.grow}
          />
        )}
        <Button variant="secondary" label="Share" icon="export-variant" onPress={onShare} />
      </View>
      {outcome && <OutcomeBanner {...OUTCOME_BANNERS[outcome]} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  grow: { flexGrow: 1 },
});
