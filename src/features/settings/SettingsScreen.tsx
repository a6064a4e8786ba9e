import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Footnote, RowCard, SectionTitle } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Row } from '@/components/Row';
import { Screen, TitleBar } from '@/components/Screen';
import { DISCLAIMER, INDEPENDENCE_STATEMENT } from '@/core/copy/source';
import type { EntitlementState } from '@/core/entitlement';
import { getPlaceName } from '@/core/geography';
import { useEntitlementState, useStores } from '@/core/hooks';
import { resetUserData } from '@/core/stores/createStores';
import { joinDetails, joinFirstWords } from '@/lib/text';

import { SourcesCard } from './SourcesCard';

const UPGRADE_SUBTITLES: Record<EntitlementState, string> = {
  free: 'Alerts, widget and several areas',
  trial: 'Your trial is running',
  trialExpired: 'Your trial has ended',
  paid: 'Unlocked. Thank you.',
};

function PreferencesCard() {
  const stores = useStores();
  const areaNames = useStore(stores.areas).areas.map(getPlaceName);
  const companyNames = useStore(stores.followed).companies.map(({ name }) => name);
  return (
    <RowCard>
      <Row
        icon="map-marker-outline"
        title="Areas"
        subtitle={joinFirstWords(areaNames, 3)}
        onPress={() => router.push('/areas')}
      />
      <Row
        icon="bus"
        title="Companies"
        subtitle={joinFirstWords(companyNames, 3) || 'Showing all local strikes'}
        onPress={() => router.push('/companies')}
      />
      <Row
        icon="star-outline"
        title="Upgrade"
        subtitle={UPGRADE_SUBTITLES[useEntitlementState()]}
        onPress={() => router.push('/upgrade')}
      />
    </RowCard>
  );
}

function ResetCard() {
  const stores = useStores();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    setIsConfirming(false);
    resetUserData(stores);
  }

  return (
    <>
      <RowCard>
        <Row
          icon="restore"
          color="danger"
          title="Reset the app"
          onPress={() => setIsConfirming(true)}
        />
      </RowCard>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Reset Paletta?"
        message="This erases your areas, followed companies, trip and alert settings. A purchase is kept, and the trial does not restart."
        confirmLabel="Reset"
        onConfirm={confirmReset}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function SettingsScreen() {
  const version = Constants.expoConfig?.version;
  return (
    <Screen isTab header={<TitleBar title="Settings" />}>
      <PreferencesCard />
      <SectionTitle>Sources</SectionTitle>
      <SourcesCard />
      <SectionTitle>About</SectionTitle>
      <RowCard>
        <Row
          icon="information-outline"
          title="An independent app"
          subtitle={`${INDEPENDENCE_STATEMENT} ${DISCLAIMER}`}
        />
        <Row
          icon="cellphone-lock"
          title="Stored on this phone"
          subtitle="Your areas, companies, trip, alert settings, trial date, purchase and the last lists. There is no account, and none of this is sent to our server."
        />
      </RowCard>
      <ResetCard />
      <Footnote>{joinDetails(['Paletta', version && `Version ${version}`])}</Footnote>
    </Screen>
  );
}
