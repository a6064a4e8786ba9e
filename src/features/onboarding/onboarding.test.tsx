import { enterText, press, renderApp, screen } from '@dev/testing/renderApp';

const renderStep = (path) => renderApp({ areas: [], path });

it('saves the province of a city found by its Italian name', async () => {
  const { runtime } = await renderStep('/onboarding');

  await enterText('Search a region or city', 'napoli');
  await press('Naples, Campania', 'radio');
  await press('Continue');
  await press('Show my board');

  expect(runtime.stores.areas.getState().areas).toMatchObject([
    { region: 'campania', province: 'NA' },
  ]);
});

it('skips the province for All Italy', async () => {
  const { getPathname } = await renderStep('/onboarding');

  await press('All Italy', 'radio');
  await press('Continue');

  expect(getPathname()).toBe('/onboarding/sectors');
});

it('saves the sectors that stay selected', async () => {
  const { runtime } = await renderStep('/onboarding/sectors?region=lazio');

  await press(/^Freight/, 'checkbox');
  await press('Show my board');

  expect(runtime.stores.areas.getState().areas[0].sectors).not.toContain('freight');
});

it('cannot continue without a region', async () => {
  await renderStep('/onboarding');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
