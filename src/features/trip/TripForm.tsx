import { useState } from 'react';

import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { SectorField } from '@/components/SectorField';
import { SwitchRow } from '@/components/SwitchRow';
import { getRegionName } from '@/core/geography';
import { useServices } from '@/core/hooks';
import type { Trip } from '@/core/stores/schemas';
import { formatDayRange } from '@/lib/days';
import { joinWords } from '@/lib/text';

import { TRIP_SECTORS } from './checkTrip';
import { DatesSheet } from './DatesSheet';
import { RegionsSheet } from './RegionsSheet';

const DEFAULT_DEPARTURE_TIME = '09:00';

interface Props {
  trip: Trip;
  onChange: (fields: Partial<Trip>) => void;
}

export function TripForm({ trip, onChange }: Props) {
  const { DateTimeField } = useServices();
  const [openSheet, setOpenSheet] = useState<'regions' | 'dates' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isOneDay = trip.firstDay === trip.lastDay;
  return (
    <>
      <RowCard>
        <Row
          icon="map-marker-outline"
          color={trip.regions.length === 0 ? 'accentText' : 'text'}
          title={joinWords(trip.regions.map(getRegionName)) || 'Choose regions'}
          subtitle="Where"
          onPress={() => setOpenSheet('regions')}
        />
        <Row
          icon="calendar-range"
          title={formatDayRange(trip.firstDay, trip.lastDay)}
          subtitle="When"
          onPress={() => setOpenSheet('dates')}
        />
        {isOneDay && (
          <SwitchRow
            icon="clock-outline"
            title="Check a departure time"
            isOn={trip.departureTime !== null}
            onChange={(isOn) => onChange({ departureTime: isOn ? DEFAULT_DEPARTURE_TIME : null })}
          />
        )}
        {isOneDay && trip.departureTime !== null && (
          <Row
            icon="clock-start"
            title="Leaving at"
            trailing={
              <DateTimeField
                mode="time"
                label="Departure time"
                value={trip.departureTime}
                onChange={(departureTime) => onChange({ departureTime })}
              />
            }
          />
        )}
      </RowCard>
      <SectorField
        options={TRIP_SECTORS}
        selected={trip.sectors}
        onChange={(sectors) => onChange({ sectors })}
      />

      <RegionsSheet
        isOpen={openSheet === 'regions'}
        selected={trip.regions}
        onChange={(regions) => onChange({ regions })}
        onClose={closeSheet}
      />
      <DatesSheet
        isOpen={openSheet === 'dates'}
        range={trip}
        onChange={onChange}
        onClose={closeSheet}
      />
    </>
  );
}
