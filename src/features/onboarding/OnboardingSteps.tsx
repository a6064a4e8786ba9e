import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProvincePicker, RegionPicker } from '@/components/PlacePicker';
import { BackBar, Screen, ScreenTitle } from '@/components/Screen';
import { Text } from '@/components/Text';
import { saveArea } from '@/core/areas';
import { ALL_ITALY, findRegion, getRegionName, type Place } from '@/core/geography';
import { useStores } from '@/core/hooks';
import { SELECTABLE_SECTORS, type Sector } from '@/core/strikes/sectors';
import { spacing } from '@/theme/tokens';

import { SectorChecklist } from './SectorChecklist';

interface StepProps {
  number: number;
  title: string;
  explanation?: string;
  action: ReactNode;
  children: ReactNode;
}

function Step({ number, title, explanation, action, children }: StepProps) {
  return (
    <Screen header={<BackBar />} footer={action}>
      <View style={styles.heading}>
        <Text variant="overline" color="textMuted">{`Step ${number} of 3`}</Text>
        <ScreenTitle>{title}</ScreenTitle>
        {explanation && <Text color="textMuted">{explanation}</Text>}
      </View>
      {children}
    </Screen>
  );
}

/** Reads the place that the earlier steps chose. A link can hold any text, so it is validated. */
function usePlaceParams(): Place {
  const params = useLocalSearchParams<{ region?: string; province?: string }>();
  const region = findRegion(params.region ?? '');
  const province = region?.provinces.find(({ code }) => code === params.province);
  return { region: region?.code ?? ALL_ITALY, province: province?.code ?? null };
}

function openStep(step: 'province' | 'sectors', { region, province }: Place): void {
  router.push({ pathname: `/onboarding/${step}`, params: { region, province: province ?? '' } });
}

export function RegionStep() {
  const [place, setPlace] = useState<Place | null>(null);

  function goToNextStep(): void {
    if (place === null) return;
    const needsProvince = place.region !== ALL_ITALY && place.province === null;
    openStep(needsProvince ? 'province' : 'sectors', place);
  }

  const action = <Button label="Continue" isDisabled={place === null} onPress={goToNextStep} />;
  return (
    <Step number={1} title="Where do you travel?" action={action}>
      <RegionPicker selected={place} onSelect={setPlace} />
    </Step>
  );
}

export function ProvinceStep() {
  const [place, setPlace] = useState(usePlaceParams());
  return (
    <Step
      number={2}
      title={`Where in ${getRegionName(place.region)}?`}
      explanation="Optional. A province leaves out other cities’ local strikes. National and regional strikes always show."
      action={<Button label="Continue" onPress={() => openStep('sectors', place)} />}
    >
      <ProvincePicker selected={place} onSelect={setPlace} />
    </Step>
  );
}

export function SectorsStep() {
  const { areas } = useStores();
  const place = usePlaceParams();
  const [sectors, setSectors] = useState<Sector[]>([...SELECTABLE_SECTORS]);

  function finishOnboarding(): void {
    areas.setState((saved) => saveArea(saved, { id: randomUUID(), ...place, sectors }));
  }

  return (
    <Step
      number={3}
      title="How do you travel?"
      explanation="Untick what you never use, and keep at least one. You can change this later."
      action={
        <Button
          label="Show my board"
          isDisabled={sectors.length === 0}
          onPress={finishOnboarding}
        />
      }
    >
      <SectorChecklist selected={sectors} onChange={setSectors} />
    </Step>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
