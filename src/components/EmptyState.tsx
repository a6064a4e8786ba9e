import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <Card style={styles.card}>
      <IconTile name={icon} />
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.centred}>
        {message}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  centred: { textAlign: 'center' },
});
