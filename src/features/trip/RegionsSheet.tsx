import { useState } from 'react';

import { Button } from '@/components/Button';
import { Footnote, RowCard } from '@/components/Card';
import { OptionRow } from '@/components/OptionRow';
import { NoPlaceFound, PLACE_SEARCH_LABEL } from '@/components/PlacePicker';
import { Sheet } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { REGIONS, searchProvinces, searchRegions } from '@/core/geography';
import { toggleItem } from '@/lib/collections';
import { joinFirstWords, rankByQuery } from '@/lib/text';

import { MAX_TRIP_REGIONS } from './checkTrip';

/** Finds regions by name, or by a city, which then becomes the row's hint. */
function listOptions(query: string) {
  const namedRegions = searchRegions(query);
  const provinces = searchProvinces(query);
  const options = REGIONS.flatMap((region) => {
    if (namedRegions.includes(region)) {
      return [{ region, hint: region.italianName, names: [region.name, region.italianName] }];
    }
    const cities = provinces.filter((match) => match.region === region);
    const cityNames = cities.map(({ province }) => province.name);
    const names = cities.flatMap(({ province }) => province.capitals);
    return cities.length > 0 ? [{ region, hint: joinFirstWords(cityNames, 2), names }] : [];
  });
  return rankByQuery(options, query);
}

interface Props {
  isOpen: boolean;
  selected: readonly string[];
  onChange: (regions: string[]) => void;
  onClose: () => void;
}

export function RegionsSheet({ isOpen, selected, onChange, onClose }: Props) {
  const [query, setQuery] = useState('');
  const options = listOptions(query);

  function closeSheet(): void {
    setQuery('');
    onClose();
  }

  return (
    <Sheet
      title="Where to?"
      isOpen={isOpen}
      onClose={closeSheet}
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      <SearchField label={PLACE_SEARCH_LABEL} value={query} onChange={setQuery} />
      <Footnote>{`${selected.length} of up to ${MAX_TRIP_REGIONS} regions chosen`}</Footnote>
      {options.length === 0 && <NoPlaceFound />}
      <RowCard>
        {options.map(({ region: { code, name }, hint }) => (
          <OptionRow
            key={code}
            role="checkbox"
            label={name}
            hint={hint}
            isSelected={selected.includes(code)}
            isDisabled={!selected.includes(code) && selected.length >= MAX_TRIP_REGIONS}
            onPress={() => onChange(toggleItem(selected, code))}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
