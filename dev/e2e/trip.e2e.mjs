import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildStorage } from '../screenshots/storage.mjs';
import { openApp } from './openApp.mjs';

test('a visitor checks a trip to Rome and Florence by train', async (testContext) => {
  const page = await openApp(testContext, { storage: buildStorage() });

  await page.getByRole('tab', { name: 'Trip' }).click();
  await page.getByRole('button', { name: 'Choose regions' }).click();
  await page.getByRole('checkbox', { name: 'Lazio' }).click();
  await page.getByLabel('Search a region or city').fill('firenze');
  await page.getByRole('checkbox', { name: 'Tuscany' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'When' }).click();
  await page.getByLabel('First day').fill('2027-01-18');
  await page.getByLabel('Last day').fill('2027-01-21');
  await page.getByRole('dialog').filter({ hasText: 'When?' }).getByLabel('Done').click();

  await page.getByRole('heading', { name: 'Your trip: STRIKE' }).waitFor();
  const tripText = await page.locator('body').innerText();
  assert.match(
    tripText,
    /Mon 18\nNone listed\nTue 19\nFrom 21:00\nWed 20\nUntil 20:59\nThu 21\nNone listed/,
  );
});
