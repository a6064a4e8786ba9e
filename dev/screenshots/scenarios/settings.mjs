import { pressButton } from '../steps.mjs';
import { buildArea, buildStorage, EXPIRED_TRIAL, NAPLES, TRIAL } from '../storage.mjs';

const naples = buildStorage();
const areas = [
  NAPLES,
  buildArea('lombardia', null, ['train', 'flight']),
  buildArea('friuli-venezia-giulia'),
];
const trial = buildStorage(areas, { entitlement: TRIAL });
const expired = buildStorage(areas, { entitlement: EXPIRED_TRIAL });
const following = buildStorage(undefined, {
  followed: { companies: [{ name: 'ANM', region: 'campania', province: null }] },
});
const enterQuery = (text) => (page) => page.getByLabel('Search a company or city').fill(text);

const INJECTED_ERROR = 'Injected rendering error';

/** Runs in the page. The Trip tab formats dates as it renders, and the error screen does not. */
function breakDateFormatting(message) {
  Reflect.set(Date.prototype, 'getUTCDay', () => {
    throw new Error(message);
  });
}

export default [
  { name: 'settings', path: '/settings', storage: naples, isFullLength: true },
  {
    name: 'settings-reset',
    path: '/settings',
    storage: naples,
    steps: pressButton('Reset the app'),
  },
  { name: 'areas-free', path: '/areas', storage: naples },
  { name: 'areas-trial', path: '/areas', storage: trial },
  { name: 'areas-locked', path: '/areas', storage: expired },
  { name: 'areas-switcher', storage: trial, steps: pressButton('Naples, Campania') },
  { name: 'areas-new', path: '/areas/edit', storage: trial },
  { name: 'areas-edit', path: '/areas/edit?id=lombardia', storage: trial },
  {
    name: 'areas-region',
    path: '/areas/edit?id=NA',
    storage: naples,
    steps: pressButton('Region'),
  },
  { name: 'companies', path: '/companies', storage: following },
  { name: 'companies-search', path: '/companies', storage: following, steps: enterQuery('atm') },
  { name: 'companies-no-match', path: '/companies', storage: naples, steps: enterQuery('zzz') },
  {
    name: 'error-boundary',
    storage: naples,
    expectedError: INJECTED_ERROR,
    steps: async (page) => {
      await page.evaluate(breakDateFormatting, INJECTED_ERROR);
      await page.getByRole('tab', { name: 'Trip' }).click();
    },
  },
  { name: 'not-found', path: '/no-such-page', storage: naples },
];
