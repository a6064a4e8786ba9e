import { MILAN, NAPLES } from '@dev/fixtures/builders';
import { EXPIRED_TRIAL, TRIAL } from '@dev/testing/createTestRuntime';
import { pressControl, renderApp, screen } from '@dev/testing/renderApp';

const twoAreas = { path: '/areas', areas: [NAPLES, MILAN], stored: { entitlement: TRIAL } };

it('adds an area in the trial', async () => {
  await renderApp({ path: '/areas', stored: { entitlement: TRIAL } });

  await pressControl('Add an area');
  await pressControl(/^Choose a region/);
  await pressControl('Veneto', 'radio');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: /^Veneto, All provinces/ })).toBeVisible();
});

it('lets a free user change the only area', async () => {
  await renderApp({ path: '/areas' });

  await pressControl(/^Naples, Primary/);
  await pressControl('Naples, Province');
  await pressControl('Salerno', 'radio');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: /^Salerno, Primary/ })).toBeVisible();
});

it('makes another area primary', async () => {
  await renderApp(twoAreas);

  await pressControl(/^Milan/);
  await pressControl(/^Make primary/, 'switch');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: /^Milan, Primary/ })).toBeVisible();
});

it('deletes an area after confirmation', async () => {
  const { runtime } = await renderApp(twoAreas);

  await pressControl(/^Milan/);
  await pressControl('Delete area');
  await pressControl('Delete');

  expect(runtime.stores.areas.getState().areas).toEqual([NAPLES]);
});

it('offers no deletion of the last area', async () => {
  await renderApp({ path: `/areas/edit?id=${NAPLES.id}` });
  expect(screen.queryByRole('button', { name: 'Delete area' })).toBeNull();
});

it('keeps extra areas, locked, after the trial', async () => {
  await renderApp({ ...twoAreas, stored: { entitlement: EXPIRED_TRIAL } });
  expect(screen.getByRole('button', { name: /^Milan, Locked/ })).toBeVisible();
});

it('sends a free user’s link to the new-area form to the Upgrade screen', async () => {
  const { getPathname } = await renderApp({ path: '/areas/edit' });
  expect(getPathname()).toBe('/upgrade');
});
