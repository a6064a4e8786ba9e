import { router } from 'expo-router';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Footnote, RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { BackBar, Screen, ScreenTitle } from '@/components/Screen';
import { getPrimaryArea, getUsableAreas } from '@/core/areas';
import { formatAreaDetails } from '@/core/copy/labels';
import { getPlaceName } from '@/core/geography';
import { useHasPaidFeatures, useStores } from '@/core/hooks';
import { joinDetails } from '@/lib/text';

export function AreasScreen() {
  const saved = useStore(useStores().areas);
  const hasPaidFeatures = useHasPaidFeatures();
  const usableAreas = getUsableAreas(saved, hasPaidFeatures);
  const primaryArea = getPrimaryArea(saved);
  const addButton = (
    <Button
      label="Add an area"
      icon={hasPaidFeatures ? 'plus' : 'lock-outline'}
      onPress={() => router.push(hasPaidFeatures ? '/areas/edit' : '/upgrade')}
    />
  );
  return (
    <Screen header={<BackBar />} footer={addButton}>
      <ScreenTitle>Areas</ScreenTitle>
      {usableAreas.length < saved.areas.length && (
        <Banner
          icon="lock-outline"
          message="Other areas are locked"
          action={{ label: 'Unlock', onPress: () => router.push('/upgrade') }}
        />
      )}
      <RowCard>
        {saved.areas.map((area) => {
          const isPrimary = area === primaryArea;
          const isLocked = !usableAreas.includes(area);
          const secondaryIcon = isLocked ? 'lock-outline' : 'map-marker-outline';
          return (
            <Row
              key={area.id}
              icon={isPrimary ? 'star' : secondaryIcon}
              color={isLocked ? 'textMuted' : 'text'}
              title={getPlaceName(area)}
              subtitle={joinDetails([
                isPrimary && 'Primary',
                isLocked && 'Locked',
                formatAreaDetails(area),
              ])}
              onPress={() => router.push(`/areas/edit?id=${area.id}`)}
            />
          );
        })}
      </RowCard>
      <Footnote>
        {hasPaidFeatures
          ? 'Alerts cover all your areas. The widget shows the primary one.'
          : 'The free version has one area, which you can change at any time. To check somewhere else, use the Trip tab.'}
      </Footnote>
    </Screen>
  );
}
