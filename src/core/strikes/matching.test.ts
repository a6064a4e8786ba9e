import { ALL_ITALY } from '@/core/geography';
import {
  buildArea,
  buildBusStrike,
  buildGeneralStrike,
  buildRailStrike,
  buildStrike,
  TOMORROW,
} from '@dev/fixtures/builders';

import { matchStrike } from './matching';
import { parseStrike } from './strike';

function matchArea(strike, area) {
  return matchStrike(parseStrike(strike), { places: [area], sectors: area.sectors });
}

const listSectors = (notice) => notice.windows.map(({ sector }) => sector);

describe('geography', () => {
  const local = buildBusStrike();
  const regional = buildBusStrike(TOMORROW, { scope: 'regional' });
  const withoutProvince = buildBusStrike(TOMORROW, { province: null });
  const twoProvinces = buildBusStrike(TOMORROW, {
    affectedAreas: [
      { region: 'campania', province: 'NA' },
      { region: 'campania', province: 'SA' },
    ],
  });

  it.each([
    ['a national strike, anywhere', buildRailStrike(), buildArea('sicilia', 'PA')],
    ['a regional strike, in another province of its region', regional, buildArea('campania', 'SA')],
    ['a local strike, in its province', local, buildArea('campania', 'NA')],
    ['a local strike, in its whole region', local, buildArea('campania')],
    ['a local strike, in All Italy', local, buildArea(ALL_ITALY)],
    [
      'a local strike with no province, in its region',
      withoutProvince,
      buildArea('campania', 'SA'),
    ],
    ['a local strike, in a second affected province', twoProvinces, buildArea('campania', 'SA')],
  ])('matches %s', (_name, strike, area) => {
    expect(matchArea(strike, area)).not.toBeNull();
  });

  it.each([
    ['a regional strike, in another region', regional, buildArea('lazio')],
    ['a local strike, in another province', local, buildArea('campania', 'SA')],
  ])('does not match %s', (_name, strike, area) => {
    expect(matchArea(strike, area)).toBeNull();
  });
});

describe('sectors', () => {
  it('does not match a strike in an unselected sector', () => {
    expect(matchArea(buildBusStrike(), buildArea('campania', null, ['train']))).toBeNull();
  });

  it('gives a trains-only area the train window of a general strike', () => {
    const notice = matchArea(buildGeneralStrike(), buildArea('lazio', null, ['train']));
    expect(listSectors(notice)).toEqual(['train']);
  });

  it('gives every window of a general strike to an area with the general sector', () => {
    const notice = matchArea(buildGeneralStrike(), buildArea('lazio', null, ['general']));
    expect(listSectors(notice)).toEqual(['train', 'bus_metro', 'flight']);
  });

  it('lists a support-staff strike by geography alone', () => {
    const strike = buildStrike([], { sector: 'other' });
    expect(matchArea(strike, buildArea('lazio', null, ['ferry']))).toMatchObject({ windows: [] });
  });

  it('counts a local-railway window in a region that it names', () => {
    const notice = matchArea(buildRailStrike(), buildArea('campania', null, ['bus_metro']));
    expect(listSectors(notice)).toEqual(['bus_metro']);
  });

  it('ignores a local-railway window in other regions', () => {
    expect(matchArea(buildRailStrike(), buildArea('lazio', null, ['bus_metro']))).toBeNull();
  });
});
