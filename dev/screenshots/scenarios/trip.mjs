import { pressButton } from '../steps.mjs';
import { buildStorage } from '../storage.mjs';

function buildScenario(name, [firstDay, lastDay], fields = {}, departureTime = null) {
  const trip = {
    regions: ['lazio', 'toscana'],
    firstDay,
    lastDay,
    sectors: ['train', 'flight'],
    departureTime,
  };
  const storage = buildStorage(undefined, { trip: { trip } });
  return { name: `trip-${name}`, path: '/trip', storage, ...fields };
}

const STRIKE_DAYS = ['2027-01-18', '2027-01-21'];
const ONE_DAY = ['2027-01-20', '2027-01-20'];
const isFullLength = true;

export default [
  { name: 'trip-empty', path: '/trip', storage: buildStorage() },
  buildScenario('clear', ['2027-01-16', '2027-01-18']),
  buildScenario('strike', STRIKE_DAYS),
  buildScenario('long', ['2027-01-30', '2027-02-13'], { isFullLength }),
  buildScenario('none-yet', ['2027-03-23', '2027-03-27'], { isFullLength }),
  buildScenario('departure-guaranteed', ONE_DAY, { isFullLength }, '07:30'),
  buildScenario('departure-at-risk', ONE_DAY, { isFullLength }, '12:00'),
  buildScenario('loading', STRIKE_DAYS, { api: 'loading' }),
  buildScenario('unavailable', STRIKE_DAYS, { api: 'error', isFullLength }),
  buildScenario('offline', STRIKE_DAYS, {
    api: 'offline',
    cachedAt: '2027-01-10T09:00',
    isFullLength,
  }),
  buildScenario('regions', STRIKE_DAYS, { steps: pressButton('Where') }),
  buildScenario('dates', STRIKE_DAYS, { steps: pressButton('When') }),
  buildScenario('day', STRIKE_DAYS, { path: '/day/2027-01-20' }),
];
