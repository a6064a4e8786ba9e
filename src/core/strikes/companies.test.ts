import { buildBusStrike, buildRailStrike, TOMORROW } from '@dev/fixtures/builders';

import { createCompany, isHiddenByFollows } from './companies';
import { parseStrike } from './strike';

const buildLocalStrike = (company, region, province) =>
  parseStrike(buildBusStrike(TOMORROW, { company, region, province }));

const atmMilan = createCompany('ATM', { region: 'lombardia', province: 'MI' });
const atmMessina = createCompany('ATM', { region: 'sicilia', province: 'ME' });
const tuscanBuses = createCompany('Autolinee Toscane', { region: 'toscana', province: 'FI' });

it.each([
  ['nothing is followed', buildLocalStrike('ATM', 'lombardia', 'MI'), []],
  ['its company is followed', buildLocalStrike('ATM', 'lombardia', 'MI'), [atmMilan]],
  ['the follow is in another region', buildLocalStrike('ANM', 'campania', 'NA'), [atmMilan]],
  ['it is national', parseStrike(buildRailStrike()), [atmMilan]],
  [
    'its company was followed from another province',
    buildLocalStrike('Autolinee Toscane', 'toscana', 'PI'),
    [tuscanBuses],
  ],
])('shows a strike when %s', (_name, strike, followed) => {
  expect(isHiddenByFollows(strike, followed)).toBe(false);
});

it.each([
  ['another company of its region', buildLocalStrike('ATB', 'lombardia', 'BG'), [atmMilan]],
  ['another operator with its name', buildLocalStrike('ATM', 'sicilia', 'TP'), [atmMessina]],
])('hides a local strike when the user follows only %s', (_name, strike, followed) => {
  expect(isHiddenByFollows(strike, followed)).toBe(true);
});
