import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Footnote, RowCard, SectionTitle } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { BackBar, Screen, ScreenTitle } from '@/components/Screen';
import { SectorField } from '@/components/SectorField';
import { SwitchRow } from '@/components/SwitchRow';
import { deleteArea, getPrimaryArea, saveArea, type Area } from '@/core/areas';
import { getPlaceName, type Place } from '@/core/geography';
import { useHasPaidFeatures, useStores } from '@/core/hooks';
import { SELECTABLE_SECTORS, type Sector } from '@/core/strikes/sectors';
import { goBack } from '@/lib/navigation';
import { spacing } from '@/theme/tokens';

import { PlaceField } from './PlaceField';

function DeleteAreaButton({ area }: { area: Area }) {
  const { areas } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    areas.setState((saved) => deleteArea(saved, area.id));
    goBack();
  }

  return (
    <>
      <Button
        variant="danger"
        label="Delete area"
        onPress={() => setIsConfirming(true)}
        style={styles.delete}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={`Delete ${getPlaceName(area)}?`}
        message="Its strikes will leave your board and your alerts."
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function EditAreaScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { areas } = useStores();
  const hasPaidFeatures = useHasPaidFeatures();
  // The form keeps its starting point while the screen animates away after a save or a deletion.
  const [saved] = useState(areas.getState);
  const area = saved.areas.find((candidate) => candidate.id === id);
  const [place, setPlace] = useState<Place | null>(area ?? null);
  const [sectors, setSectors] = useState<Sector[]>(area?.sectors ?? [...SELECTABLE_SECTORS]);
  const [becomesPrimary, setBecomesPrimary] = useState(false);
  const [areaId] = useState(() => area?.id ?? randomUUID());

  if (!area && !hasPaidFeatures) return <Redirect href="/upgrade" />;

  function saveAndGoBack(): void {
    if (place === null) return;
    const edited = { id: areaId, region: place.region, province: place.province, sectors };
    areas.setState((current) => ({
      ...saveArea(current, edited),
      ...(becomesPrimary && { primaryId: areaId }),
    }));
    goBack();
  }

  const isComplete = place !== null && sectors.length > 0;
  return (
    <Screen
      header={<BackBar />}
      footer={<Button label="Save" isDisabled={!isComplete} onPress={saveAndGoBack} />}
    >
      <ScreenTitle>{area ? 'Edit area' : 'New area'}</ScreenTitle>
      <PlaceField place={place} onChange={setPlace} />
      {area !== getPrimaryArea(saved) && (
        <RowCard>
          <SwitchRow
            title="Make primary"
            subtitle="Shown in the widget, and always free"
            isOn={becomesPrimary}
            onChange={setBecomesPrimary}
          />
        </RowCard>
      )}
      <SectionTitle>Sectors</SectionTitle>
      <SectorField selected={sectors} onChange={setSectors} />
      {area && saved.areas.length > 1 && <DeleteAreaButton area={area} />}
      {area && saved.areas.length === 1 && (
        <Footnote>This is your only area, so it can’t be deleted.</Footnote>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ delete: { marginTop: spacing.xl } });
