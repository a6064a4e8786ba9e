import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { ScreenTitle, Sheet } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getUsableAreas, type Area } from '@/core/areas';
import { formatAreaDetails } from '@/core/copy/labels';
import { getPlaceName } from '@/core/geography';
import { useHasPaidFeatures, useStores } from '@/core/hooks';
import { spacing } from '@/theme/tokens';

/** The Board's title, which opens the list of saved areas. */
export function AreaSwitcher({ area: selectedArea }: { area: Area }) {
  const stores = useStores();
  const saved = useStore(stores.areas);
  const usableAreas = getUsableAreas(saved, useHasPaidFeatures());
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(path: string): void {
    setIsOpen(false);
    router.push(path);
  }

  function selectArea({ id }: Area): void {
    setIsOpen(false);
    stores.areas.setState({ selectedId: id });
  }

  function renderArea(area: Area) {
    const text = { title: getPlaceName(area), subtitle: formatAreaDetails(area) };
    if (!usableAreas.includes(area)) {
      return (
        <Row
          key={area.id}
          title={text.title}
          subtitle={`Locked · ${text.subtitle}`}
          trailing={<Icon name="lock-outline" color="textMuted" />}
          onPress={() => openRoute('/areas')}
        />
      );
    }
    const isSelected = area.id === selectedArea.id;
    return (
      <Row
        key={area.id}
        {...text}
        role="radio"
        aria-checked={isSelected}
        trailing={isSelected && <Icon name="check-circle" size={22} color="accentText" />}
        onPress={() => selectArea(area)}
      />
    );
  }

  return (
    <>
      <Touchable
        accessibilityLabel={`${getPlaceName(selectedArea)}, ${formatAreaDetails(selectedArea)}`}
        accessibilityHint="Switches area"
        onPress={() => setIsOpen(true)}
        style={styles.trigger}
      >
        <View style={styles.titleLine}>
          <ScreenTitle>{getPlaceName(selectedArea)}</ScreenTitle>
          <Icon name="chevron-down" size={26} color="textMuted" />
        </View>
        <Text variant="caption" color="textMuted">
          {formatAreaDetails(selectedArea)}
        </Text>
      </Touchable>
      <Sheet title="Your areas" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowCard>{saved.areas.map(renderArea)}</RowCard>
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={`Edit ${getPlaceName(selectedArea)}`}
          onPress={() => openRoute(`/areas/edit?id=${selectedArea.id}`)}
        />
        <Button
          variant="secondary"
          icon="map-marker-multiple-outline"
          label="Manage areas"
          onPress={() => openRoute('/areas')}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  trigger: { flexShrink: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
