import { router } from 'expo-router';

import { BoardPanel, PanelHeading, PanelSection } from '@/components/BoardPanel';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Screen, TitleBar } from '@/components/Screen';
import { SplitFlap } from '@/components/SplitFlap';
import { Text } from '@/components/Text';
import { TrialTag } from '@/components/TrialTag';
import { TRIAL_DAYS } from '@/core/entitlement';
import { useEntitlementState, useHasPaidFeatures } from '@/core/hooks';
import { darkColors } from '@/theme/tokens';

import { AlertSettingsForm } from './AlertSettingsForm';

const LOCKED_LINES = [
  { text: 'KNOW THE', color: darkColors.text },
  { text: 'NIGHT', color: darkColors.accent },
  { text: 'BEFORE', color: darkColors.accent },
];

function LockedAlerts() {
  const hasUsedTrial = useEntitlementState() === 'trialExpired';
  const lock = <Icon name="lock-outline" color="textMuted" />;
  return (
    <>
      <BoardPanel>
        <PanelSection>
          <PanelHeading title="Part of the upgrade" />
          <SplitFlap
            label="Know the night before"
            lines={LOCKED_LINES}
            columnCount={9}
            size="large"
          />
          <Text>
            {hasUsedTrial
              ? 'Your trial has ended, so alerts are off. Your settings are kept.'
              : `Try alerts free for ${TRIAL_DAYS} days, with no account and no payment.`}
          </Text>
        </PanelSection>
      </BoardPanel>
      <Button label="Unlock alerts" onPress={() => router.push('/upgrade')} />
      <RowCard>
        <Row title="Evening before" subtitle="One reminder for each strike" trailing={lock} />
        <Row title="New and called off" subtitle="When the official list changes" trailing={lock} />
      </RowCard>
    </>
  );
}

export function AlertsScreen() {
  const header = (
    <TitleBar title="Alerts">
      <TrialTag />
    </TitleBar>
  );
  return (
    <Screen isTab header={header}>
      {useHasPaidFeatures() ? <AlertSettingsForm /> : <LockedAlerts />}
    </Screen>
  );
}
