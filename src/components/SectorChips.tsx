import { SECTOR_LABELS } from '@/core/copy/labels';
import { SECTOR_ICONS, SELECTABLE_SECTORS, sortSectors, type Sector } from '@/core/strikes/sectors';
import { toggleItem } from '@/lib/collections';

import { ChoiceChip } from './ChoiceChip';

interface Props {
  options?: readonly Sector[];
  selected: readonly Sector[];
  onChange: (sectors: Sector[]) => void;
}

/** Renders one chip per sector, for a `ChipGroup` or a horizontal scroller to lay out. */
export function SectorChips({ options = SELECTABLE_SECTORS, selected, onChange }: Props) {
  return options.map((sector) => (
    <ChoiceChip
      key={sector}
      label={SECTOR_LABELS[sector]}
      icon={SECTOR_ICONS[sector]}
      isSelected={selected.includes(sector)}
      onPress={() => onChange(sortSectors(toggleItem(selected, sector)))}
    />
  ));
}
