import { router } from 'expo-router';
import { useStore } from 'zustand';

import { RowCard, SectionTitle } from '@/components/Card';
import { Row } from '@/components/Row';
import { getEveningAlerts } from '@/core/alerts/alertState';
import { useEntitlementState, useNow, useStores, useStrikeList } from '@/core/hooks';
import { formatDay } from '@/lib/days';

export function NextAlertPreview() {
  const stores = useStores();
  const { isFresh } = useStrikeList();
  const isTrial = useEntitlementState() === 'trial';
  // The planner reads these stores, so a change in any of them has to re-render the preview.
  useStore(stores.areas);
  useStore(stores.followed);
  useStore(stores.alertSettings);
  const [alert] = getEveningAlerts(stores, useNow());

  if (!alert) {
    const noStrike = `No listed strike needs one${isTrial ? ' before your trial ends' : ''}.`;
    return (
      <>
        <SectionTitle>Next alert</SectionTitle>
        <RowCard>
          <Row
            icon="bell-sleep-outline"
            title="Nothing planned"
            subtitle={isFresh ? noStrike : 'We’ll plan again when we can download the list.'}
          />
        </RowCard>
      </>
    );
  }
  const { title, body, path } = alert.payload;
  return (
    <>
      <SectionTitle>{`Next alert · ${formatDay(alert.day)}, ${alert.time}`}</SectionTitle>
      <RowCard>
        <Row
          icon="bell-ring-outline"
          title={title}
          subtitle={body}
          onPress={() => router.push(path)}
        />
      </RowCard>
    </>
  );
}
