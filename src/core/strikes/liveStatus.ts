import { formatTime } from '@/lib/days';
import type { RomeTime } from '@/lib/romeTime';

import type { Entry } from './entries';
import { getWindowsOnDay, hasKnownHours, preferPassengerWindows } from './windows';

export interface LiveStatus {
  kind: 'happening' | 'later' | 'ended' | 'cancelled' | 'removed';
  label: string;
}

/** Returns null for an active entry that has no window today. */
export function getLiveStatus(entry: Entry, now: RomeTime): LiveStatus | null {
  if (entry.status === 'cancelled') return { kind: 'cancelled', label: 'Called off' };
  if (entry.status === 'removed') return { kind: 'removed', label: 'Likely called off' };

  const todayWindows = getWindowsOnDay(entry.windows, now.day);
  if (todayWindows.length === 0) return null;

  const windows = preferPassengerWindows(todayWindows).filter(({ endMs }) => endMs > now.epochMs);
  if (windows.length === 0) {
    return { kind: 'ended', label: entry.lastDay > now.day ? 'Ended for today' : 'Ended' };
  }
  if (windows.some((window) => hasKnownHours(window) && window.startMs <= now.epochMs)) {
    return { kind: 'happening', label: 'Happening now' };
  }
  if (!windows.every(hasKnownHours)) return { kind: 'later', label: 'Today, hours vary' };
  const startMinute = Math.min(...windows.map((window) => window.startMinute));
  return { kind: 'later', label: `Starts at ${formatTime(startMinute)}` };
}
