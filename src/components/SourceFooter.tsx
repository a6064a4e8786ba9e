import { StyleSheet, View } from 'react-native';

import type { Snapshot } from '@/core/api/schemas';
import { formatSourceLine, getSourceCredit, TRANSPORT_SOURCE } from '@/core/copy/source';
import { useOpenLink } from '@/core/useSystemActions';
import { spacing } from '@/theme/tokens';

import { TextButton } from './Button';
import { Text } from './Text';

export function OfficialListLink({ snapshot }: { snapshot: Snapshot | null }) {
  const openLink = useOpenLink();
  const { url } = getSourceCredit(snapshot, TRANSPORT_SOURCE);
  return <TextButton role="link" label="Open the official list" onPress={() => openLink(url)} />;
}

export function SourceFooter({ snapshot }: { snapshot: Snapshot | null }) {
  const licence = snapshot?.licence ? ` Processed data, ${snapshot.licence.name}.` : '';
  return (
    <View style={styles.footer}>
      <Text variant="caption" color="textMuted">
        {`${formatSourceLine(snapshot)}${licence}`}
      </Text>
      <Text variant="caption" color="textMuted">
        Independent app. Strikes can change: check with your operator.
      </Text>
      <OfficialListLink snapshot={snapshot} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
