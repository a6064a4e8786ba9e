import { useState } from 'react';

import {
  ALL_ITALY,
  findRegion,
  searchProvinces,
  searchRegions,
  type Place,
} from '@/core/geography';
import { matchesQuery, rankByQuery } from '@/lib/text';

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

interface PlaceOption extends Place {
  label: string;
  hint?: string;
  names: string[];
}

const ALL_ITALY_OPTION: PlaceOption = {
  label: 'All Italy',
  names: ['All Italy', 'Italia'],
  region: ALL_ITALY,
  province: null,
};

function listRegionOptions(query: string): PlaceOption[] {
  const country = matchesQuery(ALL_ITALY_OPTION.names, query) ? [ALL_ITALY_OPTION] : [];
  const regions = searchRegions(query).map(({ name, italianName, code }) => ({
    label: name,
    hint: italianName,
    names: [name, italianName],
    region: code,
    province: null,
  }));
  const provinces = (query.trim() ? searchProvinces(query) : []).map(({ region, province }) => ({
    label: province.name,
    hint: region.name,
    names: province.capitals,
    region: region.code,
    province: province.code,
  }));
  return rankByQuery<PlaceOption>([...country, ...regions, ...provinces], query);
}

/** Lists the regions. A search also finds provinces, by name or by capital. */
export function RegionPicker({ selected, onSelect }: Props<Place | null>) {
  const [query, setQuery] = useState('');
  const options = listRegionOptions(query);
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
