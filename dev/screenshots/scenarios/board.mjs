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
  { name: 'board-freight-only', storage: naples, time: '2027-02-09T09:00' },
  {
    name: 'board-hours-vary',
    storage: buildStorage([buildArea('piemonte', 'TO')]),
    time: '2027-01-16T09:00',
  },
  { name: 'board-school-strike', storage: naples, time: '2027-01-28T18:00' },
  { name: 'board-other-time-zone', storage: naples, presets: { timeZone: 'America/New_York' } },
  {
    name: 'board-hidden-by-follows',
    storage: buildStorage([buildArea('campania', 'NA', ['bus_metro'])], {
      followed: { companies: [{ name: 'EAV', region: 'campania', province: null }] },
    }),
  },
  {
    name: 'board-source-failed',
    storage: naples,
    editLists: ({ strikeList }) => Object.assign(strikeList.snapshot, { ok: false }),
  },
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
