const enterQuery = (text) => (page) => page.getByLabel('Search a region or city').fill(text);

export default [
  { name: 'onboarding-welcome', path: '/welcome' },
  {
    name: 'onboarding-region',
    path: '/onboarding',
    steps: (page) => page.getByRole('radio', { name: 'Campania' }).click(),
  },
  { name: 'onboarding-region-search', path: '/onboarding', steps: enterQuery('roma') },
  { name: 'onboarding-region-no-match', path: '/onboarding', steps: enterQuery('Paris') },
  { name: 'onboarding-province', path: '/onboarding/province?region=campania' },
  { name: 'onboarding-sectors', path: '/onboarding/sectors?region=campania&province=NA' },
];
