import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Row, type RowProps } from '@/components/Row';
import { Screen, screenStyles, ScreenTitle } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TrialTag } from '@/components/TrialTag';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { useEntitlementState } from '@/core/hooks';
import { goBack } from '@/lib/navigation';
import { spacing } from '@/theme/tokens';

import { UpgradeActions } from './UpgradeActions';
import { WidgetPreview } from './WidgetPreview';

const BENEFITS: readonly RowProps[] = [
  {
    icon: 'bell-ring-outline',
    title: 'Evening-before alerts',
    subtitle: 'At the time and for the sectors you choose',
  },
  {
    icon: 'swap-horizontal',
    title: 'New and called-off strikes',
    subtitle: 'When the official list changes',
  },
  { icon: 'widgets-outline', title: 'Home-screen widget', subtitle: 'Today and the next strike' },
  {
    icon: 'map-marker-multiple-outline',
    title: 'Several areas, no ads',
    subtitle: 'Home, work and your next trip',
  },
];

export function UpgradeScreen() {
  const isPaid = useEntitlementState() === 'paid';
  // A fixed footer of three buttons would leave no room to scroll on a small screen.
  const isNarrow = useIsNarrowLayout();
  const header = (
    <View style={screenStyles.bar}>
      <View>
        <TrialTag />
      </View>
      <RoundButton icon="close" label="Close" onPress={goBack} />
    </View>
  );
  return (
    <Screen header={header} footer={!isNarrow && <UpgradeActions />}>
      <View style={styles.heading}>
        <ScreenTitle>{isPaid ? 'Everything is unlocked' : 'Know the night before'}</ScreenTitle>
        <Text color="textMuted">
          {isPaid
            ? 'Thank you. Turn alerts on in the Alerts tab, and add the widget from your home screen.'
            : 'One payment. No subscription, no account.'}
        </Text>
      </View>
      <WidgetPreview />
      <RowCard>
        {BENEFITS.map((benefit) => (
          <Row key={benefit.title} {...benefit} />
        ))}
      </RowCard>
      {isNarrow && <UpgradeActions />}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
