import { router, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoardPanel, PanelSection } from '@/components/BoardPanel';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { OfficialListLink } from '@/components/SourceFooter';
import { SplitFlap } from '@/components/SplitFlap';
import { Text } from '@/components/Text';
import { darkColors } from '@/theme/tokens';

interface FaultScreenProps {
  title: string;
  action: ReactNode;
  children: ReactNode;
}

function FaultScreen({ title, action, children }: FaultScreenProps) {
  const lines = [{ text: title.toUpperCase(), color: darkColors.accent }];
  return (
    <Screen footer={action}>
      <View style={styles.centre}>
        <BoardPanel>
          <PanelSection>
            <SplitFlap label={title} lines={lines} columnCount={9} size="large" />
            {children}
          </PanelSection>
        </BoardPanel>
      </View>
    </Screen>
  );
}

export function NotFoundScreen() {
  const action = <Button label="Go to the board" onPress={() => router.dismissTo('/')} />;
  return (
    <FaultScreen title="Not found" action={action}>
      <Text>This link doesn’t lead to anything in Paletta.</Text>
    </FaultScreen>
  );
}

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <FaultScreen title="Sorry" action={<Button label="Try again" onPress={() => void retry()} />}>
      <Text>
        Something went wrong, so we can’t say whether there is a strike. Your areas and settings are
        still saved.
      </Text>
      <OfficialListLink snapshot={null} />
    </FaultScreen>
  );
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center' } });
