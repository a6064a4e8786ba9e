import { MS_PER_DAY, type IsoDay } from '@/lib/days';

export const TRIAL_DAYS = 14;

export interface EntitlementRecord {
  trialStartMs: number | null;
  /** Whether secure storage held a purchase token when it was last read. */
  hasPurchase: boolean;
}

export type EntitlementState = 'free' | 'trial' | 'trialExpired' | 'paid';

/** Returns the instant from which the paid features are locked. */
export function getAccessEndMs({ hasPurchase, trialStartMs }: EntitlementRecord): number {
  if (hasPurchase) return Infinity;
  return trialStartMs === null ? -Infinity : trialStartMs + TRIAL_DAYS * MS_PER_DAY;
}

export function hasPaidFeatures(record: EntitlementRecord, nowMs: number): boolean {
  return nowMs < getAccessEndMs(record);
}

export function getEntitlementState(record: EntitlementRecord, nowMs: number): EntitlementState {
  if (record.hasPurchase) return 'paid';
  if (record.trialStartMs === null) return 'free';
  return hasPaidFeatures(record, nowMs) ? 'trial' : 'trialExpired';
}

/** Counts a started day as a whole day. */
export function countTrialDaysLeft(record: EntitlementRecord, nowMs: number): number {
  return Math.min(TRIAL_DAYS, Math.ceil((getAccessEndMs(record) - nowMs) / MS_PER_DAY));
}

export function isAdEligible(
  isUnlocked: boolean,
  firstOpenDay: IsoDay | null,
  today: IsoDay,
): boolean {
  return !isUnlocked && firstOpenDay !== null && today > firstOpenDay;
}
