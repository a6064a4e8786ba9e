import { createStrikePath, pressButton } from '../steps.mjs';
import { buildArea, buildStorage } from '../storage.mjs';

const naples = buildStorage();
const rome = buildStorage([buildArea('lazio', 'RM')]);
const anmPath = createStrikePath(({ company }) => company === 'ANM');

function buildScenario(name, isMatch, fields) {
  const path = createStrikePath(isMatch);
  return { name: `strike-${name}`, path, storage: naples, isFullLength: true, ...fields };
}

const calendarScenarios = ['saved', 'cancelled', 'denied'].map((calendar) => ({
  name: `strike-calendar-${calendar}`,
  path: anmPath,
  storage: naples,
  presets: { calendar },
  steps: async (page) => {
    await pressButton('Add to calendar')(page);
    await page.getByRole('alert').scrollIntoViewIfNeeded();
  },
}));

export default [
  buildScenario('rail', ({ startDate }) => startDate === '2027-01-19', {
    time: '2027-01-19T18:41',
  }),
  buildScenario('local', ({ company }) => company === 'ANM'),
  buildScenario('flights', ({ sector }) => sector === 'flight'),
  buildScenario(
    'general',
    ({ isGeneralStrike, sectorHours }) => isGeneralStrike && sectorHours[0],
    {
      storage: rome,
    },
  ),
  buildScenario('hours-vary', ({ company }) => company === 'GTT'),
  buildScenario('ministry-order', ({ hasMinistryOrder }) => hasMinistryOrder, { storage: rome }),
  buildScenario('cancelled', ({ status }) => status === 'cancelled'),
  buildScenario('cancelled-beside-standing', ({ id }) => id === 'cancelled-copy', {
    editLists: ({ strikeList: { strikes } }) => {
      const standing = strikes.find(({ company }) => company === 'ANM');
      strikes.push({ ...standing, id: 'cancelled-copy', status: 'cancelled' });
    },
    isFullLength: false,
  }),
  buildScenario('removed', ({ status }) => status === 'removed'),
  buildScenario('virtual', ({ isVirtual }) => isVirtual),
  buildScenario('transport-excluded', ({ startDate }) => startDate === '2027-02-08'),
  buildScenario('long-company', ({ province }) => province === 'RN'),
  ...calendarScenarios,
  { name: 'strike-unlisted', path: '/strike/0000', storage: naples },
  { name: 'strike-loading', path: '/strike/0000', storage: naples, api: 'loading' },
  { name: 'strike-unavailable', path: '/strike/0000', storage: naples, api: 'error' },
];
