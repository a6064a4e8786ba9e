import { addDays, type IsoDay } from '@/lib/days';

import {
  ATM_MILAN,
  buildBusStrike,
  buildGeneralStrike,
  buildSchoolList,
  buildSchoolStrike,
  buildStrike,
  buildStrikeList,
  buildWindow,
} from '../fixtures/builders';

/** Builds the fixture API's lists around `today`. Ids are explicit, so they survive a rebuild. */
export function buildDefaultLists(today: IsoDay) {
  const tomorrow = addDays(today, 1);
  const railWindow = buildWindow('train', `${tomorrow}T09:00`, `${tomorrow}T17:00`);
  const strikes = [
    buildBusStrike(today, { id: `milan-${today}`, ...ATM_MILAN }),
    buildBusStrike(today, { id: `naples-${today}`, status: 'cancelled' }),
    buildStrike([railWindow], { id: `rail-${today}`, company: 'Trenitalia' }),
    buildGeneralStrike(addDays(today, 5), { id: `general-${today}` }),
  ];
  const schoolStrikes = [buildSchoolStrike(tomorrow, { id: `school-${today}` })];
  const snapshot = { listDate: today, fetchedAt: `${today}T04:30:00+00:00` };
  return {
    strikeList: buildStrikeList(strikes, snapshot),
    schoolList: buildSchoolList(schoolStrikes, snapshot),
  };
}
