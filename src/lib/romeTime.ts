import { DateTime } from 'luxon';

import type { IsoDay } from './days';

export const ROME_ZONE = 'Europe/Rome';

/** An instant with its wall-clock day and minute in Rome. */
export interface RomeTime {
  epochMs: number;
  day: IsoDay;
  minute: number;
}

export function toRomeTime(epochMs: number): RomeTime {
  const time = DateTime.fromMillis(epochMs, { zone: ROME_ZONE });
  return { epochMs, day: time.toISODate() ?? '', minute: time.hour * 60 + time.minute };
}

/** Returns the instant at which clocks in Rome show `time` (`HH:MM`) on `day`. */
export function toEpochMs(day: IsoDay, time = '00:00'): number {
  return DateTime.fromISO(`${day}T${time}`, { zone: ROME_ZONE }).toMillis();
}

export function hasRomeOffset(zone: string, epochMs: number): boolean {
  const time = DateTime.fromMillis(epochMs, { zone });
  return time.offset === time.setZone(ROME_ZONE).offset;
}
