import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text beside it, or its button's label, carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  const colors = useColors();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

export const ICON_TILE_SIZE = 36;

export function IconTile({ name, color }: Omit<Props, 'size'>) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}>
      <Icon name={name} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
