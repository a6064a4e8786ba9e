import { StyleSheet, View } from 'react-native';

import { formatMonth, getDayOfMonth, type IsoDay } from '@/lib/days';

import { Text } from './Text';

export function DateBlock({ day }: { day: IsoDay }) {
  return (
    <View style={styles.block}>
      <Text variant="small" color="textMuted">
        {formatMonth(day)}
      </Text>
      <Text variant="figure" isTabular>
        {getDayOfMonth(day)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ block: { minWidth: 32, alignItems: 'center' } });
