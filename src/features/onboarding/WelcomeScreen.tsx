import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { BoardPanel, PanelSection } from '@/components/BoardPanel';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { Screen, ScreenTitle } from '@/components/Screen';
import { SplitFlap } from '@/components/SplitFlap';
import { Text } from '@/components/Text';
import { DISCLAIMER, INDEPENDENCE_STATEMENT } from '@/core/copy/source';
import { darkColors, spacing } from '@/theme/tokens';

const QUESTION_LINES = [
  { text: 'IS THERE', color: darkColors.text },
  { text: 'A STRIKE', color: darkColors.accent },
  { text: 'TODAY?', color: darkColors.text },
];

export function WelcomeScreen() {
  return (
    <Screen footer={<Button label="Choose my area" onPress={() => router.push('/onboarding')} />}>
      <View style={styles.hero}>
        <BoardPanel>
          <PanelSection>
            <SplitFlap
              label="Is there a strike today?"
              lines={QUESTION_LINES}
              columnCount={9}
              size="large"
            />
          </PanelSection>
        </BoardPanel>
        <View style={styles.introduction}>
          <ScreenTitle>Paletta</ScreenTitle>
          <Text variant="lead" color="textMuted">
            Italy’s transport and school strikes, in plain English, from the official lists.
          </Text>
        </View>
      </View>
      <View style={styles.disclaimer}>
        <RowCard>
          <Row
            icon="information-outline"
            title="An independent app"
            subtitle={`${INDEPENDENCE_STATEMENT} ${DISCLAIMER}`}
          />
        </RowCard>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.lg },
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  disclaimer: { marginBottom: -spacing.xl },
});
