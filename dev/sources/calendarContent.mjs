// The content of the stand-in sources under `npm run dev`. A day's rows depend on its date alone,
// so each list continues the previous one, whatever the gap between two runs.
import { addDays, getToday } from './days.mjs';
import {
  buildAirTrafficRows,
  buildFerryRow,
  buildFreightRow,
  buildGeneralRow,
  buildLocalRow,
  buildNationalRailRow,
  buildRegionalRailRow,
  buildTaxiRow,
  buildTransportExcludedRow,
  buildVirtualRow,
  OPERATORS,
} from './rowBuilders.mjs';

const LISTED_DAY_COUNT = 21;
const PAST_SCHOOL_DAY_COUNT = 28;
const CANCELLATION_LEAD_DAY_COUNT = 10;
const CYCLE_START_MONDAY = '2024-01-01';
const MS_PER_DAY = 86_400_000;

const MORNING = '4 ORE: DALLE 8.45 ALLE 12.45';
const DAYTIME = '8 ORE: DALLE 9.00 ALLE 17.00';
const EVENING = '4 ORE: DALLE 18.00 ALLE 22.00';
const VARYING = "4 ORE VARIE MODALITA'";

const local = (city, hours) => (day) => buildLocalRow(day, OPERATORS[city], hours);
const rail = (company, region) => (day) => buildRegionalRailRow(day, company, region);
const cancelled = (buildRow) => (day, listDay) => ({
  ...buildRow(day),
  isCancelled: listDay >= addDays(day, -CANCELLATION_LEAD_DAY_COUNT),
});

/** Two weeks from a Monday. Each day lists the builders of its rows. */
const ROW_CYCLE = [
  [local('milan', MORNING), local('naples', DAYTIME), local('naples', DAYTIME), buildVirtualRow],
  [buildNationalRailRow, local('rome', DAYTIME), local('palermo', DAYTIME)],
  [local('florence', '24 ORE'), local('bari', VARYING)],
  [cancelled(local('milan', EVENING)), local('genoa', MORNING), buildFerryRow],
  [buildAirTrafficRows, local('rome', MORNING), local('venice', '24 ORE')],
  [rail('TRENORD', 'Lombardia'), local('bologna', EVENING), local('naples', VARYING)],
  [rail('TRENITALIA', 'Lazio'), local('turin', DAYTIME), local('palermo', EVENING)],
  [local('milan', EVENING), local('florence', MORNING), buildTransportExcludedRow],
  [cancelled(buildNationalRailRow), local('naples', MORNING), buildTaxiRow],
  [buildFreightRow, local('milan', DAYTIME), local('turin', '24 ORE')],
  [local('rome', VARYING), local('venice', MORNING), local('bari', DAYTIME)],
  [buildGeneralRow],
  [local('milan', VARYING), local('genoa', EVENING), rail('TRENITALIA', 'Toscana')],
  [local('rome', '24 ORE'), rail('TRENITALIA', 'Campania'), local('bologna', MORNING)],
];

/** By index in ROW_CYCLE. */
const SCHOOL_CYCLE = {
  1: [{ title: 'Sciopero del personale delle università', staff: 'Personale delle università' }],
  3: [{ title: 'Sciopero nazionale della scuola', isCancelled: true }],
  11: [
    { title: 'Sciopero generale dei settori pubblici e privati', unions: ['USB', 'CUB'] },
    { title: 'Sciopero nazionale della scuola' },
  ],
};

function getCycleIndex(day) {
  return ((Date.parse(day) - Date.parse(CYCLE_START_MONDAY)) / MS_PER_DAY) % ROW_CYCLE.length;
}

function listDays(listDay, pastDayCount) {
  const length = pastDayCount + LISTED_DAY_COUNT;
  return Array.from({ length }, (_, index) => addDays(listDay, index - pastDayCount));
}

export function getCalendarContent(listDay = getToday()) {
  return {
    listDay,
    // A strike that started yesterday can still be running.
    rows: listDays(listDay, 1).flatMap((day) =>
      ROW_CYCLE[getCycleIndex(day)].flatMap((buildRows) => buildRows(day, listDay)),
    ),
    schoolStrikes: listDays(listDay, PAST_SCHOOL_DAY_COUNT).flatMap((day) =>
      (SCHOOL_CYCLE[getCycleIndex(day)] ?? []).map((strike) => ({ day, ...strike })),
    ),
  };
}
