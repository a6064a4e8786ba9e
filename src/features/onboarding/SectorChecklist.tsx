import { RowCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { SECTOR_LABELS } from '@/core/copy/labels';
import { SECTOR_ICONS, SELECTABLE_SECTORS, sortSectors, type Sector } from '@/core/strikes/sectors';
import { toggleItem } from '@/lib/collections';

const SECTOR_HINTS: Partial<Record<Sector, string>> = {
  bus_metro: 'Trams and local railways too',
  general: 'Strikes across many sectors',
  freight: 'Goods, not passengers',
};

interface Props {
  selected: readonly Sector[];
  onChange: (sectors: Sector[]) => void;
}

/** Ticks, not chips: a new user who taps a preselected chip to choose it would turn it off. */
export function SectorChecklist({ selected, onChange }: Props) {
  return (
    <RowCard>
      {SELECTABLE_SECTORS.map((sector) => {
        const isSelected = selected.includes(sector);
        return (
          <Row
            key={sector}
            role="checkbox"
            aria-checked={isSelected}
            icon={SECTOR_ICONS[sector]}
            title={SECTOR_LABELS[sector]}
            subtitle={SECTOR_HINTS[sector]}
            trailing={
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={22}
                color={isSelected ? 'accentText' : 'textMuted'}
              />
            }
            onPress={() => onChange(sortSectors(toggleItem(selected, sector)))}
          />
        );
      })}
    </RowCard>
  );
}
