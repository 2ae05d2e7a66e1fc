import { readFile } from 'node:fs/promises';

import { expect, openTab, pressButton, startApp, test } from './support/fixtures';
import { dragBelow } from './support/gestures';
import { buildItem, buildStep } from '../apps/mobile/testing/builders';

test('acceptance 1: a fresh start shows Capture, no items, and the chosen gap', async ({
  page,
}) => {
  await startApp(page, 30);

  await expect(page.getByRole('heading', { name: 'Capture' })).toBeVisible();
  await openTab(page, 'Items');
  await expect(page.getByText('Everything in one place')).toBeVisible();
  await pressButton(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Usual gap, 30 min' })).toBeVisible();
});

test('lowering the gap resizes the generated steps and keeps the others', async ({ page }) => {
  const account = await startApp(page, 60);
  const item = buildItem({ title: 'Clean the garage', estimatedMinutes: null });
  const ownStep = buildStep(item, { text: 'Borrow a van', minutes: 30, aiGenerated: false });
  const generatedStep = buildStep(item, { order: 1, text: 'Clear the shelves', minutes: 45 });
  await account.pushRecords({ items: [item], steps: [ownStep, generatedStep] });
  await openTab(page, 'Items');
  await page.getByText('Clean the garage').waitFor();

  await pressButton(page, 'Settings');
  await pressButton(page, /^Usual gap/);
  await page.getByRole('radio', { name: /^15 minutes/ }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Resize steps');

  await expect(page.getByText('Steps resized for 1 item')).toBeVisible();
  await expect
    .poll(async () =>
      (await account.pullRecords()).steps
        .filter(({ deletedAt, minutes }) => deletedAt === null && minutes > 15)
        .map(({ text }) => text),
    )
    .toEqual(['Borrow a van']);
});

test('the export downloads the records as JSON', async ({ page }) => {
  const account = await startApp(page);
  await account.pushRecords({ items: [buildItem({ title: 'Renew the passport' })] });
  await openTab(page, 'Items');
  await page.getByText('Renew the passport').waitFor();
  await pressButton(page, 'Settings');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export my things');

  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exported.items).toMatchObject([{ title: 'Renew the passport' }]);
});

test('dragging a category by its handle reorders it', async ({ page }) => {
  const account = await startApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Categories');
  const getRow = (name: RegExp) => page.getByRole('button', { name });

  await dragBelow(getRow(/^Work/), getRow(/^Home/));

  await expect
    .poll(async () => (await account.pullRecords()).categories.find(({ name }) => name === 'Work'))
    .toMatchObject({ sortOrder: 1 });
});
