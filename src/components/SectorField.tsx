import { SECTOR_LABELS } from '@/core/copy/labels';
import { SECTOR_ICONS, SELECTABLE_SECTORS, sortSectors, type Sector } from '@/core/strikes/sectors';
import { toggleItem } from '@/lib/collections';

import { Banner } from './Banner';
import { ChipGroup, ChoiceChip } from './ChoiceChip';

interface Props {
  options?: readonly Sector[];
  selected: readonly Sector[];
  onChange: (sectors: Sector[]) => void;
}

export function SectorField({ options = SELECTABLE_SECTORS, selected, onChange }: Props) {
  return (
    <>
      <ChipGroup>
        {options.map((sector) => (
          <ChoiceChip
            key={sector}
            label={SECTOR_LABELS[sector]}
            icon={SECTOR_ICONS[sector]}
            isSelected={selected.includes(sector)}
            onPress={() => onChange(sortSectors(toggleItem(selected, sector)))}
          />
        ))}
      </ChipGroup>
      {selected.length === 0 && (
        <Banner icon="alert-circle-outline" message="Choose at least one sector" />
      )}
    </>
  );
}
