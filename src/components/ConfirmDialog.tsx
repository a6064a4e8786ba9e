import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Button } from './Button';
import { Text } from './Text';

interface Props {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props) {
  const colors = useColors();
  return (
    <Portal>
      <Modal
        visible={isOpen}
        onDismiss={onCancel}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textMuted" style={styles.message}>
            {message}
          </Text>
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          <Button variant="raised" label="Cancel" onPress={onCancel} />
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%', marginHorizontal: spacing.xl, borderRadius: radius.board },
  content: { gap: spacing.sm, padding: spacing.xl },
  message: { marginBottom: spacing.sm },
});
