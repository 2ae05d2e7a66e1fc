import type { Page } from '@playwright/test';

import { saveScreenshots } from './saveScreenshots';
import { DEFAULT_CATEGORIES } from '../../apps/mobile/src/domain/defaultCategories';
import {
  buildCategory,
  buildItem,
  buildPlace,
  buildStep,
} from '../../apps/mobile/testing/builders';
import { pressButton, startApp, test } from '../support/fixtures';

async function openSettings(page: Page) {
  const account = await startApp(page, 30);
  const items = ['Clean the garage', 'Plan garden', 'Write the report'].map((title, index) =>
    buildItem({ title, categoryId: DEFAULT_CATEGORIES[index % 2].id }),
  );
  await account.pushRecords({
    items,
    steps: items.map((item) => buildStep(item, { minutes: 30 })),
    places: [buildPlace(), buildPlace({ name: 'Office' })],
  });
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: 'Places, 2' }).waitFor();
  return account;
}

test('Settings', async ({ page }) => {
  await openSettings(page);
  await saveScreenshots(page, 'settings');

  await pressButton(page, /^Morning plan/);
  await saveScreenshots(page, 'settings-plan-time');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Appearance/);
  await saveScreenshots(page, 'settings-appearance');
});

test('Lowering the usual gap', async ({ page, context }) => {
  await openSettings(page);
  await pressButton(page, /^Usual gap/);
  await page.getByRole('radio', { name: /^15 minutes/ }).click();
  await saveScreenshots(page, 'settings-gap');
  await pressButton(page, 'Save');
  await saveScreenshots(page, 'settings-resize-offer');

  await context.setOffline(true);
  await pressButton(page, 'Resize steps');
  await page.getByText(/needs a connection/).waitFor();
  await saveScreenshots(page, 'settings-resize-offline');

  await context.setOffline(false);
  let requestCount = 0;
  // The second request never ends, which holds the run at its progress.
  await page.route('**/ai/steps', (route) => (++requestCount === 1 ? route.continue() : undefined));
  await pressButton(page, 'Try again');
  await page.getByText('1 of 3 items').waitFor();
  await saveScreenshots(page, 'settings-resize-progress');
});

test('Categories', async ({ page }) => {
  const account = await openSettings(page);
  const ownCategory = buildCategory({
    name: 'Allotment and community garden',
    colorHex: '#A16207',
    sortOrder: 8,
  });
  await account.pushRecords({ categories: [ownCategory] });
  await pressButton(page, 'Categories');
  await page.getByText(ownCategory.name).waitFor();
  await saveScreenshots(page, 'categories');

  await pressButton(page, /^Home/);
  await saveScreenshots(page, 'categories-edit');
  await pressButton(page, 'Delete category');
  await saveScreenshots(page, 'categories-delete');
  await pressButton(page, 'Delete');

  await pressButton(page, 'Add category');
  await page.getByLabel('Name').fill('work');
  await pressButton(page, 'Save');
  await saveScreenshots(page, 'categories-add-invalid');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  const deletedAt = new Date().toISOString();
  const categories = [...DEFAULT_CATEGORIES, ownCategory];
  await account.pushRecords({
    categories: categories.map((category) => ({ ...category, deletedAt, updatedAt: deletedAt })),
  });
  await page.getByText('No categories').waitFor();
  await saveScreenshots(page, 'categories-empty');
});

test('The end of Settings', async ({ page }) => {
  await openSettings(page);
  await page.getByText('Delete account').hover();
  await page.mouse.wheel(0, 2000);
  await saveScreenshots(page, 'settings-end');
});
