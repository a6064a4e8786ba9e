import { Footnote, RowCard } from '@/components/Card';
import { LinkRow } from '@/components/Row';
import { TimelineLegend } from '@/components/DayTimeline';
import type { Trip } from '@/core/stores/schemas';
import { formatDayRange, listDayRanges, parseTime } from '@/lib/days';
import { joinWords } from '@/lib/text';

import type { TripCheck } from './checkTrip';
import { findNoStrikeDays } from './noStrikePeriods';
import { TripDayRow } from './TripDayRow';
import { NOTICE_SENTENCE } from './tripText';

export function TripDays({ trip, check: { days, answer } }: { trip: Trip; check: TripCheck }) {
  const { departureTime } = trip;
  const markerMinute = days.length === 1 && departureTime ? parseTime(departureTime) : undefined;
  const noStrikePeriods = findNoStrikeDays(
    days.map(({ day }) => day),
    trip.sectors,
  );
  return (
    <>
      <RowCard>
        {days.map((tripDay) => (
          <TripDayRow key={tripDay.day} tripDay={tripDay} markerMinute={markerMinute} />
        ))}
      </RowCard>
      {answer === 'strike' && <TimelineLegend timelines={days.map(({ timeline }) => timeline)} />}
      {answer === 'strike' && days.some((tripDay) => tripDay.answer === 'noneYet') && (
        <Footnote>{NOTICE_SENTENCE}</Footnote>
      )}
      {noStrikePeriods.length > 0 && (
        <RowCard>
          {noStrikePeriods.map(({ rule, days: periodDays }) => {
            const ranges = listDayRanges(periodDays).map((range) => formatDayRange(...range));
            return (
              <LinkRow
                key={rule.sector}
                icon="calendar-star"
                title={`${rule.name} strikes are not normally allowed`}
                subtitle={`${joinWords(ranges)}. Source: ${rule.sourceName}.`}
                url={rule.url}
              />
            );
          })}
        </RowCard>
      )}
    </>
  );
}
