import { pressButton } from '../steps.mjs';
import { buildStorage, EXPIRED_TRIAL, TRIAL } from '../storage.mjs';

const alertSettings = {
  isEveningEnabled: true,
  eveningTime: '20:00',
  isChangesEnabled: true,
  sectors: ['train', 'bus_metro', 'flight', 'general'],
};
const free = buildStorage();
const trial = buildStorage(undefined, { entitlement: TRIAL, alertSettings });
const expired = buildStorage(undefined, { entitlement: EXPIRED_TRIAL });

const purchaseScenarios = ['success', 'cancelled', 'pending', 'networkError'].map((billing) => ({
  name: `upgrade-${billing}`,
  path: '/upgrade',
  storage: free,
  presets: { billing },
  steps: pressButton('Unlock'),
}));

export default [
  { name: 'alerts-on', path: '/alerts', storage: trial, presets: { permission: 'granted' } },
  { name: 'alerts-off', path: '/alerts', storage: buildStorage(undefined, { entitlement: TRIAL }) },
  { name: 'alerts-denied', path: '/alerts', storage: trial, presets: { permission: 'denied' } },
  { name: 'alerts-locked', path: '/alerts', storage: free },
  { name: 'alerts-expired', path: '/alerts', storage: expired },
  { name: 'upgrade-offer', path: '/upgrade', storage: free },
  { name: 'upgrade-trial', path: '/upgrade', storage: trial },
  ...purchaseScenarios,
  {
    name: 'upgrade-nothingToRestore',
    path: '/upgrade',
    storage: expired,
    steps: pressButton('Restore'),
  },
  {
    name: 'upgrade-storeUnavailable',
    path: '/upgrade',
    storage: free,
    presets: { billing: 'storeUnavailable' },
  },
];
