import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Footnote, RowCard, SectionTitle } from '@/components/Card';
import { Row } from '@/components/Row';
import { SectorField } from '@/components/SectorField';
import { SwitchRow } from '@/components/SwitchRow';
import { TimeZoneNote } from '@/components/TimeZoneNote';
import { useRuntime } from '@/core/hooks';

import { NextAlertPreview } from './NextAlertPreview';
import { useNotificationPermission } from './useNotificationPermission';

export function AlertSettingsForm() {
  const { services, stores } = useRuntime();
  const settings = useStore(stores.alertSettings);
  const { permission, requestPermission } = useNotificationPermission();
  const isAnyEnabled = settings.isEveningEnabled || settings.isChangesEnabled;

  function setEnabled(setting: 'isEveningEnabled' | 'isChangesEnabled', isOn: boolean): void {
    stores.alertSettings.setState({ [setting]: isOn });
    if (isOn) void requestPermission();
  }

  return (
    <>
      {permission === 'denied' && (
        <Banner
          icon="bell-off-outline"
          message="Notifications are off, so alerts can’t reach you"
          action={{
            label: 'Open settings',
            onPress: () => void services.push.openSystemSettings(),
          }}
        />
      )}
      {permission === 'undetermined' && isAnyEnabled && (
        <Banner
          icon="bell-off-outline"
          message="Alerts need your permission"
          action={{ label: 'Allow', onPress: () => void requestPermission() }}
        />
      )}
      <RowCard>
        <SwitchRow
          title="Evening before"
          subtitle="One reminder for each strike"
          isOn={settings.isEveningEnabled}
          onChange={(isOn) => setEnabled('isEveningEnabled', isOn)}
        />
        {settings.isEveningEnabled && (
          <Row
            title="Time"
            trailing={
              <services.DateTimeField
                mode="time"
                label="Alert time"
                value={settings.eveningTime}
                onChange={(eveningTime) => stores.alertSettings.setState({ eveningTime })}
              />
            }
          />
        )}
      </RowCard>
      <TimeZoneNote />
      <RowCard>
        <SwitchRow
          title="New and called off"
          subtitle="When the official list changes"
          isOn={settings.isChangesEnabled}
          onChange={(isOn) => setEnabled('isChangesEnabled', isOn)}
        />
      </RowCard>
      <SectionTitle>Sectors</SectionTitle>
      <SectorField
        selected={settings.sectors}
        onChange={(sectors) => stores.alertSettings.setState({ sectors })}
      />
      {settings.isEveningEnabled && <NextAlertPreview />}
      <Footnote>
        Alerts cover the sectors chosen both here and in each area. Your phone decides when Paletta
        runs in the background, so alerts can arrive late.
      </Footnote>
    </>
  );
}
