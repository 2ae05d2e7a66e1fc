import type { Page } from '@playwright/test';

import { expect, openTab, pressButton, restartApp, startApp, test } from './support/fixtures';
import { buildItem } from '../apps/mobile/testing/builders';

const getEntries = (page: Page) => page.getByRole('checkbox', { name: /^Done: Task/ });

async function startWithItems(page: Page) {
  const account = await startApp(page);
  const items = Array.from({ length: 12 }, (_, index) => buildItem({ title: `Task ${index}` }));
  await account.pushRecords({ items });
  return account;
}

async function openProPlan(page: Page) {
  const account = await startWithItems(page);
  await account.grantPro();
  await openTab(page, 'Plan');
  await expect(getEntries(page).first()).toBeVisible();
  return account;
}

test('acceptance 10: Pro has a plan of 3 to 7 entries, and can regenerate it 3 times', async ({
  page,
}) => {
  await openProPlan(page);
  expect(await getEntries(page).count()).toBeGreaterThanOrEqual(3);
  expect(await getEntries(page).count()).toBeLessThanOrEqual(7);

  for (const count of [3, 2, 1]) await pressButton(page, `Regenerate · ${count} left today`);

  await expect(page.getByRole('button', { name: 'Regenerate · 0 left today' })).toBeDisabled();
  await expect(page.getByText('You’ve had today’s 3 new plans. More tomorrow.')).toBeVisible();
});

test('the plan is made without opening its tab', async ({ page }) => {
  const account = await startWithItems(page);

  await account.grantPro();

  await expect.poll(async () => (await account.pullRecords()).dailyPlans).toHaveLength(1);
});

test('a purchase from the upgrade card returns to a plan', async ({ page }) => {
  await startWithItems(page);
  await openTab(page, 'Plan');

  await pressButton(page, 'See Meantime Pro');
  await pressButton(page, 'Continue');

  await expect(getEntries(page).first()).toBeVisible();
});

test('Regenerate keeps an entry that was just ticked', async ({ page }) => {
  await openProPlan(page);
  const name = await getEntries(page).first().getAttribute('aria-label');
  await getEntries(page).first().click();

  await pressButton(page, 'Regenerate · 3 left today');

  await expect(page.getByText('Regenerate · 2 left today')).toBeVisible();
  await expect(page.getByRole('checkbox', { name, exact: true })).toBeChecked();
});

test('Regenerate shows the new plan from its top', async ({ page }) => {
  await openProPlan(page);
  await page.setViewportSize({ width: 390, height: 420 });

  await pressButton(page, 'Regenerate · 3 left today');

  await expect(page.getByText('Regenerate · 2 left today')).toBeAttached();
  await expect(page.getByText(/things, .* in all/)).toBeInViewport();
});

test('the stored plan shows after a restart without the server', async ({ page }) => {
  await openProPlan(page);
  const entryCount = await getEntries(page).count();
  await page.route(/\/(sync|ai)\//, (route) => route.abort());

  await restartApp(page);

  await expect(getEntries(page)).toHaveCount(entryCount);
});
