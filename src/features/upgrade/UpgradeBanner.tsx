import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import type { AdSlotProps } from '@/core/services/types';

/** The production `AdSlot`: the app's own banner, with no ad vendor behind it. */
export function UpgradeBanner({ onUpgrade }: AdSlotProps) {
  return (
    <RowCard>
      <Row
        icon="bell-ring-outline"
        color="accentText"
        title="Know the night before"
        subtitle="Upgrade once for alerts, a widget and no banner."
        onPress={onUpgrade}
      />
    </RowCard>
  );
}
