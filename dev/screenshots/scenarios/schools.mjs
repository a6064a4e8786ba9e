import { pressButton } from '../steps.mjs';
import { buildStorage } from '../storage.mjs';

const schools = { path: '/schools', storage: buildStorage() };

export default [
  { ...schools, name: 'schools-clear' },
  {
    ...schools,
    name: 'schools-tomorrow',
    time: '2027-02-11T18:00',
    steps: pressButton('Fri 12 Feb'),
  },
  { ...schools, name: 'schools-loading', api: 'loading' },
  { ...schools, name: 'schools-unavailable', api: 'error' },
];
