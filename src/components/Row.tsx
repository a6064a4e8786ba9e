import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenLink } from '@/core/useSystemActions';
import { spacing, type ColorName } from '@/theme/tokens';

import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  color?: ColorName;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({ title, subtitle, icon, color, trailing, onPress, ...props }: RowProps) {
  const content = (
    <>
      {icon && (
        <View style={subtitle ? styles.topAligned : undefined}>
          <IconTile name={icon} color={color} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="textMuted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  );
}

export function LinkRow({ url, ...props }: Omit<RowProps, 'onPress'> & { url: string }) {
  const openLink = useOpenLink();
  return (
    <Row
      role="link"
      onPress={() => openLink(url)}
      trailing={<Icon name="open-in-new" size={18} color="textMuted" />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  topAligned: { alignSelf: 'flex-start', marginTop: 2 },
  text: { flex: 1 },
});
