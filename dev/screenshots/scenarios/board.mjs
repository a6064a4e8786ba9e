import { buildArea, buildStorage } from '../storage.mjs';

const naples = buildStorage();
const lombardy = buildStorage([buildArea('lombardia')]);
const palermo = buildStorage([buildArea('sicilia', 'PA', ['train', 'bus_metro'])]);

export default [
  { name: 'board-naples', storage: naples },
  { name: 'board-naples-full', storage: naples, isFullLength: true },
  { name: 'board-all-italy', storage: buildStorage([buildArea('ALL')]), isFullLength: true },
  { name: 'board-happening-now', storage: palermo, time: '2027-01-14T11:20' },
  { name: 'board-general-strike', storage: lombardy, time: '2027-02-12T10:00' },
  { name: 'board-long-company', storage: buildStorage([buildArea('emilia-romagna', 'RN')]) },
  { name: 'board-no-strikes', storage: lombardy, time: '2027-03-02T08:00' },
  { name: 'board-loading', storage: naples, api: 'loading' },
  { name: 'board-server-error', storage: naples, api: 'error' },
  {
    name: 'board-offline-cached',
    storage: lombardy,
    time: '2027-01-10T07:05',
    api: 'offline',
    cachedAt: '2027-01-08T09:00',
  },
  {
    name: 'board-upgrade-banner',
    presets: { banner: 'upgrade' },
    storage: buildStorage(undefined, { meta: { firstOpenDay: '2027-01-13' } }),
    isFullLength: true,
  },
];
