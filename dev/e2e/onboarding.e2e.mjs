import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from './openApp.mjs';

test('a new user chooses Naples and sees its strikes on the Board', async (testContext) => {
  const page = await openApp(testContext);

  await page.getByRole('button', { name: 'Choose my area' }).click();
  await page.getByRole('radio', { name: 'Campania' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Naples' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Show my board' }).click();

  await page.getByRole('heading', { name: 'Today: NO STRIKE' }).waitFor();
  await page.getByRole('heading', { name: 'Tomorrow: STRIKE' }).waitFor();
  const boardText = await page.locator('body').innerText();
  assert.match(boardText, /ANM\n.*11:00–15:00/);
  assert.match(boardText, /list of 14\/01/);
  assert.doesNotMatch(boardText, /AMAT/);
});
