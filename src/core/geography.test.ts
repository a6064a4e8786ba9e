import { searchProvinces, searchRegions } from './geography';

it.each(['Tuscany', 'toscana', '  TOSC '])('finds Tuscany by "%s"', (query) => {
  expect(searchRegions(query).map(({ code }) => code)).toEqual(['toscana']);
});

it.each([
  ['Florence', 'FI'],
  ['firenze', 'FI'],
  ['forli cesena', 'FC'],
  ['aquila', 'AQ'],
  ['mil', 'MI'],
])('finds by "%s" the province %s', (query, expected) => {
  expect(searchProvinces(query).map(({ province }) => province.code)).toEqual([expected]);
});
