import { StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { radius, spacing } from '@/theme/tokens';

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
  return (
    <Portal>
      <Dialog visible={isOpen} onDismiss={onCancel} style={styles.dialog}>
        <Dialog.Content style={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textMuted" style={styles.message}>
            {message}
          </Text>
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          <Button variant="raised" label="Cancel" onPress={onCancel} />
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.board },
  content: { gap: spacing.sm },
  message: { marginBottom: spacing.sm },
});
