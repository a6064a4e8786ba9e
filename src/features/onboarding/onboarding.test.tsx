import { enterText, pressControl, renderApp, screen } from '@dev/testing/renderApp';

const renderStep = (path) => renderApp({ areas: [], path });

it('saves the province of a city found by its Italian name', async () => {
  const { runtime } = await renderStep('/onboarding');

  await enterText('Search a region or city', 'napoli');
  await pressControl('Naples, Campania', 'radio');
  await pressControl('Continue');
  await pressControl('Show my board');

  expect(runtime.stores.areas.getState().areas).toMatchObject([
    { region: 'campania', province: 'NA' },
  ]);
});

it('lists Rome before Emilia-Romagna for "Roma"', async () => {
  await renderStep('/onboarding');
  await enterText('Search a region or city', 'Roma');
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Rome, Lazio');
});

it('skips the province for All Italy', async () => {
  const { getPathname } = await renderStep('/onboarding');

  await pressControl('All Italy', 'radio');
  await pressControl('Continue');

  expect(getPathname()).toBe('/onboarding/sectors');
});

it('saves the sectors that stay selected', async () => {
  const { runtime } = await renderStep('/onboarding/sectors?region=lazio');

  await pressControl(/^Freight/, 'checkbox');
  await pressControl('Show my board');

  expect(runtime.stores.areas.getState().areas[0].sectors).not.toContain('freight');
});

it('cannot continue without a region', async () => {
  await renderStep('/onboarding');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
