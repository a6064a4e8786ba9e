import { buildSchoolStrike, TOMORROW } from '@dev/fixtures/builders';
import { getFlapText, pressControl, renderApp, screen } from '@dev/testing/renderApp';

it('opens every notice of a date from one row', async () => {
  const schoolStrikes = ['Primo', 'Secondo'].map((noteIt) =>
    buildSchoolStrike(TOMORROW, { noteIt }),
  );
  await renderApp({ path: '/schools', schoolStrikes });

  await pressControl('Fri 15 Jan, Classes at risk, 2 notices');

  expect(screen.getAllByText(/^(Primo|Secondo)$/)).toHaveLength(2);
});

it('reads DATA UNAVAILABLE when the dashboard could not be read', async () => {
  await renderApp({ path: '/schools', snapshot: { ok: false } });
  expect(getFlapText('Schools')).toBe('DATA UNAVAILABLE');
});
