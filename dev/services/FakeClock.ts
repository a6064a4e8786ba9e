import type { Clock } from '@/core/services/types';
import { ROME_ZONE, toEpochMs } from '@/lib/romeTime';

const DEFAULT_TIME_MS = toEpochMs('2027-01-14', '18:40');

/** Stands still at the time that was set, until `start` is called. */
export class FakeClock implements Clock {
  timeZone = ROME_ZONE;
  /** The real time at which the clock read `epochMs`, or null while the clock is stopped. */
  private startedAtMs: number | null = null;

  constructor(private epochMs = DEFAULT_TIME_MS) {}

  getTime(): number {
    return this.startedAtMs === null ? this.epochMs : this.epochMs + Date.now() - this.startedAtMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setTime(epochMs: number): void {
    this.epochMs = epochMs;
    if (this.startedAtMs !== null) this.startedAtMs = Date.now();
  }

  /** Makes the clock advance with real time. */
  start(): void {
    this.startedAtMs ??= Date.now();
  }
}
