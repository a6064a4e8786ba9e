import { useMemo } from 'react';

import { useServices, useToday } from '@/core/hooks';
import { hasRomeOffset, toEpochMs } from '@/lib/romeTime';

import { Banner } from './Banner';

/** Appears only when the device's clock differs from Rome's. */
export function TimeZoneNote() {
  const zone = useServices().clock.getTimeZone();
  const today = useToday();
  const isRomeTime = useMemo(() => hasRomeOffset(zone, toEpochMs(today, '12:00')), [zone, today]);
  if (isRomeTime) return null;
  return <Banner tone="neutral" icon="earth" message="Dates and times are Italian time" />;
}
