import { MILAN, NAPLES } from '@dev/fixtures/builders';

import { deleteArea, getSelectedArea } from './areas';

const saved = { areas: [NAPLES, MILAN], primaryId: NAPLES.id, selectedId: MILAN.id };

it('shows the primary area when the selected one is locked', () => {
  expect(getSelectedArea(saved, false)).toBe(NAPLES);
});

it('makes another area primary when the primary one is deleted', () => {
  expect(deleteArea(saved, NAPLES.id)).toMatchObject({ areas: [MILAN], primaryId: MILAN.id });
});

it('keeps the last area', () => {
  expect(deleteArea({ ...saved, areas: [NAPLES] }, NAPLES.id).areas).toEqual([NAPLES]);
});
