import type { Sector } from '@/core/strikes/sectors';

import { Banner } from './Banner';
import { ChipGroup } from './ChoiceChip';
import { SectorChips } from './SectorChips';

interface Props {
  selected: readonly Sector[];
  onChange: (sectors: Sector[]) => void;
}

export function SectorField({ selected, onChange }: Props) {
  return (
    <>
      <ChipGroup>
        <SectorChips selected={selected} onChange={onChange} />
      </ChipGroup>
      {selected.length === 0 && (
        <Banner icon="alert-circle-outline" message="Choose at least one sector" />
      )}
    </>
  );
}
