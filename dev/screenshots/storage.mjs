// Builds the `storage` field of a scenario. src/core/stores/schemas.ts has each store's shape.

const ALL_SECTORS = ['train', 'bus_metro', 'flight', 'ferry', 'taxi_ncc', 'general', 'freight'];

export function buildArea(region, province = null, sectors = ALL_SECTORS) {
  return { id: province ?? region, region, province, sectors };
}

export const NAPLES = buildArea('campania', 'NA');

/**
 * Returns the storage of a user who has finished onboarding. The first of `areas` is primary and
 * selected. `stores` maps the names of other stores to their complete state.
 */
export function buildStorage(areas = [NAPLES], stores = {}) {
  const { id } = areas[0];
  const states = { areas: { areas, primaryId: id, selectedId: id }, ...stores };
  return Object.fromEntries(
    Object.entries(states).map(([name, state]) => [`paletta.${name}`, { state, version: 1 }]),
  );
}

export const TRIAL = { trialStartMs: Date.parse('2027-01-12T20:00+01:00'), hasPurchase: false };
export const EXPIRED_TRIAL = { trialStartMs: Date.parse('2026-12-01'), hasPurchase: false };
