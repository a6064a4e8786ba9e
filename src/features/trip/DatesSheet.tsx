import { Button } from '@/components/Button';
import { Footnote, RowCard } from '@/components/Card';
import { ChipGroup, ChoiceChip } from '@/components/ChoiceChip';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Screen';
import { useServices, useToday } from '@/core/hooks';
import { addDays, clampDay, countDaysBetween, type IsoDay } from '@/lib/days';
import { formatCount } from '@/lib/text';

import { MAX_TRIP_DAYS } from './checkTrip';

interface DayRange {
  firstDay: IsoDay;
  lastDay: IsoDay;
}

const PRESETS = [
  { label: 'Today', firstOffset: 0, lastOffset: 0 },
  { label: 'Tomorrow', firstOffset: 1, lastOffset: 1 },
  { label: '7 days', firstOffset: 0, lastOffset: 6 },
  { label: `${MAX_TRIP_DAYS} days`, firstOffset: 0, lastOffset: MAX_TRIP_DAYS - 1 },
];

interface Props {
  isOpen: boolean;
  range: DayRange;
  onChange: (range: DayRange) => void;
  onClose: () => void;
}

export function DatesSheet({ isOpen, range, onChange, onClose }: Props) {
  const { DateTimeField } = useServices();
  const today = useToday();
  const getLatestLastDay = (firstDay: IsoDay) => addDays(firstDay, MAX_TRIP_DAYS - 1);
  const dayCount = countDaysBetween(range.firstDay, range.lastDay) + 1;

  function setRange(firstDay: IsoDay, lastDay: IsoDay): void {
    onChange({ firstDay, lastDay: clampDay(lastDay, firstDay, getLatestLastDay(firstDay)) });
  }

  return (
    <Sheet
      title="When?"
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ChipGroup>
        {PRESETS.map(({ label, firstOffset, lastOffset }) => {
          const firstDay = addDays(today, firstOffset);
          const lastDay = addDays(today, lastOffset);
          return (
            <ChoiceChip
              key={label}
              role="radio"
              label={label}
              isSelected={range.firstDay === firstDay && range.lastDay === lastDay}
              onPress={() => setRange(firstDay, lastDay)}
            />
          );
        })}
      </ChipGroup>
      <RowCard>
        <Row
          title="From"
          trailing={
            <DateTimeField
              mode="date"
              label="First day"
              value={range.firstDay}
              minimumDay={today}
              onChange={(firstDay) => setRange(firstDay, range.lastDay)}
            />
          }
        />
        <Row
          title="To"
          trailing={
            <DateTimeField
              mode="date"
              label="Last day"
              value={range.lastDay}
              minimumDay={range.firstDay}
              maximumDay={getLatestLastDay(range.firstDay)}
              onChange={(lastDay) => setRange(range.firstDay, lastDay)}
            />
          }
        />
      </RowCard>
      <Footnote>
        {`${formatCount(dayCount, 'day')}, of up to ${MAX_TRIP_DAYS}. Choose a single day to check a departure time.`}
      </Footnote>
    </Sheet>
  );
}
