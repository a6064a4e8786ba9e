import { useState } from 'react';

import {
  ALL_ITALY,
  findRegion,
  searchProvinces,
  searchRegions,
  type Place,
} from '@/core/geography';
import { matchesQuery } from '@/lib/text';

import { RowCard } from './Card';
import { EmptyState } from './EmptyState';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';

export const PLACE_SEARCH_LABEL = 'Search a region or city';

export function NoPlaceFound() {
  return (
    <EmptyState
      icon="map-search-outline"
      title="No match"
      message="Try the name of the region, or of the nearest large city."
    />
  );
}

interface Props<Selected> {
  selected: Selected;
  onSelect: (place: Place) => void;
}

/** Lists the regions. A search also finds provinces, by name or by capital. */
export function RegionPicker({ selected, onSelect }: Props<Place | null>) {
  const [query, setQuery] = useState('');
  const options = [
    ...(matchesQuery(['All Italy', 'Italia'], query)
      ? [{ label: 'All Italy', hint: undefined, region: ALL_ITALY, province: null }]
      : []),
    ...searchRegions(query).map(({ name, italianName, code }) => ({
      label: name,
      hint: italianName,
      region: code,
      province: null,
    })),
    ...(query.trim() ? searchProvinces(query) : []).map(({ region, province }) => ({
      label: province.name,
      hint: region.name,
      region: region.code,
      province: province.code,
    })),
  ];
  const hasSelectedProvince = options.some(({ province }) => province === selected?.province);
  const selectedProvince = hasSelectedProvince ? selected?.province : null;
  return (
    <>
      <SearchField label={PLACE_SEARCH_LABEL} value={query} onChange={setQuery} />
      {options.length === 0 && <NoPlaceFound />}
      <RowCard>
        {options.map(({ label, hint, region, province }) => (
          <OptionRow
            key={province ?? region}
            label={label}
            hint={hint}
            isSelected={region === selected?.region && province === selectedProvince}
            onPress={() => onSelect({ region, province })}
          />
        ))}
      </RowCard>
    </>
  );
}

export function ProvincePicker({ selected, onSelect }: Props<Place>) {
  const region = findRegion(selected.region);
  const options = [
    { code: null, name: 'All provinces', italianName: undefined },
    ...(region?.provinces ?? []),
  ];
  return (
    <RowCard>
      {options.map(({ code, name, italianName }) => (
        <OptionRow
          key={name}
          label={name}
          hint={italianName}
          isSelected={code === selected.province}
          onPress={() => onSelect({ region: selected.region, province: code })}
        />
      ))}
    </RowCard>
  );
}
