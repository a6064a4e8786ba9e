import { useRuntime, type ListStatus } from '@/core/hooks';
import { formatNumericDay } from '@/lib/days';

import { Banner } from './Banner';

/** Says when the answers come from a list that could not be updated. */
export function ListStatusBanner({ status }: { status: ListStatus }) {
  const { runSync } = useRuntime();
  const { snapshot, isFresh, isLoading, isOffline } = status;
  if (!isOffline && (isFresh || isLoading)) return null;

  const list = snapshot?.listDate
    ? `list of ${formatNumericDay(snapshot.listDate)}`
    : 'no list yet';
  return (
    <Banner
      icon={isOffline ? 'cloud-off-outline' : 'clock-alert-outline'}
      message={`${isOffline ? 'Offline' : 'Not updated'} – ${list}`}
      action={{ label: isLoading ? 'Trying…' : 'Retry', onPress: () => void runSync() }}
    />
  );
}
