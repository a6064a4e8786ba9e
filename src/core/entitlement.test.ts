import { getEntitlementState } from './entitlement';

const TRIAL_MS = 14 * 24 * 3_600_000;

it.each([
  ['free', { trialStartMs: null, hasPurchase: false }, 0],
  ['trial', { trialStartMs: 0, hasPurchase: false }, TRIAL_MS - 1],
  ['trialExpired', { trialStartMs: 0, hasPurchase: false }, TRIAL_MS],
  ['paid', { trialStartMs: 0, hasPurchase: true }, TRIAL_MS],
])('reaches the state %s', (expected, record, nowMs) => {
  expect(getEntitlementState(record, nowMs)).toBe(expected);
});
