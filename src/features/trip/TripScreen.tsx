import { AnswerFlaps, getFlapAnswer } from '@/components/AnswerFlaps';
import { BoardPanel, PanelDivider, PanelHeading, PanelSection } from '@/components/BoardPanel';
import { RoundButton } from '@/components/Button';
import { ListStatusBanner } from '@/components/ListStatusBanner';
import { Screen, TitleBar } from '@/components/Screen';
import { SkeletonRows } from '@/components/SkeletonRows';
import { SourceFooter } from '@/components/SourceFooter';
import { Text } from '@/components/Text';
import { TimeZoneNote } from '@/components/TimeZoneNote';
import { LOADING_SENTENCE } from '@/core/copy/source';
import { useShareText } from '@/core/useSystemActions';
import { formatCount } from '@/lib/text';
import type { ColorName } from '@/theme/tokens';

import type { DepartureCheck, Verdict } from './checkDeparture';
import { TripDays } from './TripDays';
import { TripForm } from './TripForm';
import {
  formatDepartureSentence,
  formatTripSentence,
  formatTripShareText,
  VERDICT_LABELS,
} from './tripText';
import { useTrip } from './useTrip';

const VERDICT_COLORS: Record<Verdict, ColorName> = {
  atRisk: 'danger',
  hoursUnknown: 'warning',
  guaranteed: 'success',
  outside: 'success',
};

function DepartureSection({ time, departure }: { time: string; departure: DepartureCheck }) {
  return (
    <>
      <PanelDivider />
      <PanelSection>
        <PanelHeading title="Your departure" detail={time} />
        <Text variant="figure" color={VERDICT_COLORS[departure.verdict]}>
          {VERDICT_LABELS[departure.verdict]}
        </Text>
        <Text>{formatDepartureSentence(departure)}</Text>
      </PanelSection>
    </>
  );
}

export function TripScreen() {
  const shareText = useShareText();
  const { trip, check, departure, status, updateTrip } = useTrip();
  const answer = check ? getFlapAnswer(check.answer, status.isLoading) : 'blank';

  function getSentence(): string {
    if (!check) return 'Choose where, when and how you travel, and we’ll check each day.';
    return answer === 'loading' ? LOADING_SENTENCE : formatTripSentence(check, status.snapshot);
  }

  const header = (
    <TitleBar title="Check a trip">
      {check && (
        <RoundButton
          icon="export-variant"
          label="Share the answer"
          onPress={() => shareText(formatTripShareText(trip, check, departure, status))}
        />
      )}
    </TitleBar>
  );
  return (
    <Screen isTab header={header}>
      <ListStatusBanner status={status} />
      <TripForm trip={trip} onChange={updateTrip} />
      <TimeZoneNote />
      <BoardPanel>
        <PanelSection>
          <PanelHeading
            title="Your trip"
            detail={check ? formatCount(check.days.length, 'day') : undefined}
          />
          <AnswerFlaps subject="Your trip" answer={answer} />
          <Text>{getSentence()}</Text>
        </PanelSection>
        {departure && trip.departureTime && (
          <DepartureSection time={trip.departureTime} departure={departure} />
        )}
      </BoardPanel>
      {answer === 'loading' ? <SkeletonRows /> : check && <TripDays trip={trip} check={check} />}
      {check && <SourceFooter snapshot={status.snapshot} />}
    </Screen>
  );
}
