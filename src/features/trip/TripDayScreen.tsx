import { Redirect, useLocalSearchParams } from 'expo-router';

import { AnswerFlaps } from '@/components/AnswerFlaps';
import { BoardPanel, PanelHeading, PanelSection } from '@/components/BoardPanel';
import { RowCard } from '@/components/Card';
import { DayTimeline, TimelineAxis, TimelineLegend } from '@/components/DayTimeline';
import { EntryRow } from '@/components/EntryRow';
import { ListStatusBanner } from '@/components/ListStatusBanner';
import { BackBar, Screen, ScreenTitle } from '@/components/Screen';
import { SourceFooter } from '@/components/SourceFooter';
import { Text } from '@/components/Text';
import { joinPlaceNames } from '@/core/geography';
import { getWindowsOnDay } from '@/core/strikes/windows';
import { formatDay } from '@/lib/days';

import { formatTripSentence } from './tripText';
import { useTrip } from './useTrip';

export function TripDayScreen() {
  const { day } = useLocalSearchParams<{ day: string }>();
  const { check, status } = useTrip();
  const tripDay = check?.days.find((candidate) => candidate.day === day);
  if (!check || !tripDay) return <Redirect href="/trip" />;

  // Called-off strikes and those without windows are listed too, although they stop nothing.
  const entries = check.entries.filter(({ windows, firstDay, lastDay }) =>
    windows.length > 0
      ? getWindowsOnDay(windows, day).length > 0
      : firstDay <= day && day <= lastDay,
  );
  const dayCheck = { ...check, days: [tripDay], answer: tripDay.answer };
  return (
    <Screen header={<BackBar />}>
      <ScreenTitle>{formatDay(day)}</ScreenTitle>
      <ListStatusBanner status={status} />
      <BoardPanel>
        <PanelSection>
          <PanelHeading title={joinPlaceNames(check.places)} />
          <AnswerFlaps subject={formatDay(day)} answer={tripDay.answer} />
          <Text>{formatTripSentence(dayCheck, status.snapshot)}</Text>
          {tripDay.answer === 'strike' && (
            <>
              <DayTimeline timeline={tripDay.timeline} />
              <TimelineAxis />
              <TimelineLegend timelines={[tripDay.timeline]} />
            </>
          )}
        </PanelSection>
      </BoardPanel>
      <RowCard>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} showsPlace isForTrip />
        ))}
      </RowCard>
      <SourceFooter snapshot={status.snapshot} />
    </Screen>
  );
}
