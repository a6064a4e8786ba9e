import { useState } from 'react';

import { RowCard } from '@/components/Card';
import { ProvincePicker, RegionPicker } from '@/components/PlacePicker';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Screen';
import { ALL_ITALY, getPlaceName, getRegionName, type Place } from '@/core/geography';

interface Props {
  place: Place | null;
  onChange: (place: Place) => void;
}

export function PlaceField({ place, onChange }: Props) {
  const [openPicker, setOpenPicker] = useState<'region' | 'province' | null>(null);
  const closePicker = () => setOpenPicker(null);

  function selectPlace(selected: Place): void {
    onChange(selected);
    closePicker();
  }

  return (
    <>
      <RowCard>
        <Row
          icon="map-outline"
          title={place ? getRegionName(place.region) : 'Choose a region'}
          subtitle="Region"
          onPress={() => setOpenPicker('region')}
        />
        {place && place.region !== ALL_ITALY && (
          <Row
            icon="map-marker-outline"
            title={place.province ? getPlaceName(place) : 'All provinces'}
            subtitle="Province"
            onPress={() => setOpenPicker('province')}
          />
        )}
      </RowCard>
      <Sheet title="Region" isOpen={openPicker === 'region'} onClose={closePicker}>
        <RegionPicker selected={place} onSelect={selectPlace} />
      </Sheet>
      <Sheet title="Province" isOpen={openPicker === 'province'} onClose={closePicker}>
        {place && <ProvincePicker selected={place} onSelect={selectPlace} />}
      </Sheet>
    </>
  );
}
