import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { getEntryCompanies } from '@/core/copy/entries';
import { formatSectors } from '@/core/copy/labels';
import { getPlaceName, getRegionName, type Place } from '@/core/geography';
import type { Entry } from '@/core/strikes/entries';
import { getUnique } from '@/lib/collections';
import { spacing } from '@/theme/tokens';

function formatPlace(place: Place): string {
  const name = getPlaceName(place);
  return place.province ? `${name} (${getRegionName(place.region)})` : name;
}

function listFacts(entry: Entry): [label: string, value: string][] {
  const strikes = entry.notices.map(({ strike }) => strike);
  const sectors = entry.windows.map((window) => (window.isLocalRailOnly ? 'train' : window.sector));
  const excluded = strikes
    .flatMap((strike) => strike.excludedSectors)
    .filter((sector) => !sectors.includes(sector));
  const places = strikes.flatMap((strike) => strike.places);
  return [
    ['Sector', formatSectors(sectors.length > 0 ? sectors : [entry.sector])],
    ['Excluded', formatSectors(excluded)],
    ['Company', getEntryCompanies(entry).join(', ')],
    [
      'Area',
      entry.scope === 'national' ? 'All Italy' : getUnique(places.map(formatPlace)).join(', '),
    ],
    ['Called by', getUnique(strikes.map((strike) => strike.unions)).join(', ')],
  ];
}

export function FactsCard({ entry }: { entry: Entry }) {
  return (
    <RowCard>
      {listFacts(entry)
        .filter(([, value]) => value !== '')
        .map(([label, value]) => (
          <View key={label} accessible style={styles.row}>
            <Text color="textMuted">{label}</Text>
            <Text style={styles.value}>{value}</Text>
          </View>
        ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: 14 },
  value: { flex: 1, textAlign: 'right' },
});
