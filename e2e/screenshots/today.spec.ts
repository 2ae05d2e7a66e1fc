import type { Page } from '@playwright/test';

import { saveScreenshots } from './saveScreenshots';
import { DEFAULT_CATEGORIES } from '../../apps/mobile/src/domain/defaultCategories';
import { buildDailyPlan, buildItem, buildPlanEntry } from '../../apps/mobile/testing/builders';
import { openTab, pressButton, startApp, test } from '../support/fixtures';
import { dragRow } from '../support/gestures';

const LONG_TITLE =
  'Ring the council about the missed recycling collection, and ask whether the replacement bin that they promised in November is still coming';

function buildDueItem(title, categoryName, dayOffset, fields = {}) {
  const day = new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);
  const categoryId = DEFAULT_CATEGORIES.find(({ name }) => name === categoryName).id;
  const { clockTime, ...itemFields } = fields;
  return buildItem({
    title,
    categoryId,
    deadline: `${day}T${clockTime ?? '22:59'}:00Z`,
    deadlineDate: clockTime ? null : day,
    ...itemFields,
  });
}

const soonItems = [
  buildDueItem('Buy a present for Mum', 'People', 2, { estimatedMinutes: 15, priority: 2 }),
  buildDueItem('Send the quarterly report', 'Work', 3, { clockTime: '09:00', priority: 1 }),
];

function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

/** The server's own plan would depend on the time of the run. */
async function addPlanToPulls(page: Page, item) {
  const date = new Date().toISOString().slice(0, 10);
  const dailyPlans = [buildDailyPlan({ date, entries: [buildPlanEntry(item)] })];
  await page.route('**/sync/pull*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), dailyPlans } });
  });
}

test('Today', async ({ page }) => {
  const account = await startApp(page);
  await openTab(page, 'Today');
  await saveScreenshots(page, 'today-empty');

  await account.pushRecords({ items: soonItems });
  await getRow(page, 'Buy a present').waitFor();
  await saveScreenshots(page, 'today-none-due');

  const plannedItem = buildDueItem('Plan garden', 'Home', 20, { estimatedMinutes: 20 });
  await addPlanToPulls(page, plannedItem);
  await account.grantPro();
  await account.pushRecords({
    items: [
      buildDueItem('Pay the electricity bill', 'Money', -1, { estimatedMinutes: 5, priority: 1 }),
      buildDueItem('Email landlord about lease', 'Home', 0, { priority: 2 }),
      plannedItem,
    ],
  });
  await getRow(page, 'Pay the electricity').waitFor();
  await saveScreenshots(page, 'today-full');

  await dragRow(getRow(page, 'Email landlord'), -110);
  await saveScreenshots(page, 'today-swipe-postpone');
  await page.mouse.up();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await saveScreenshots(page, 'today-postponed');

  await dragRow(getRow(page, 'Pay the electricity'), 110);
  await saveScreenshots(page, 'today-swipe-done');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('Today with several overdue items', async ({ page }) => {
  const account = await startApp(page);
  await account.pushRecords({
    items: [
      buildDueItem(LONG_TITLE, 'Home', -9, { clockTime: '14:30' }),
      buildDueItem('Return the library books', 'Errands', -2),
      buildDueItem('Book dentist', 'Health', 0),
      buildDueItem('Pick up the parcel', 'Errands', 1, { clockTime: '17:00', reminder: '1h' }),
    ],
  });
  await openTab(page, 'Today');
  await getRow(page, 'Return the library').focus();
  await page.keyboard.press('Tab');
  await saveScreenshots(page, 'today-overdue');

  await pressButton(page, 'Move 2 overdue');
  await saveScreenshots(page, 'today-move-overdue');
});

for (const permission of ['granted', 'denied', 'default']) {
  test(`A reminder with the permission ${permission}`, async ({ page }) => {
    await page.addInitScript(
      (value) => Object.defineProperty(Notification, 'permission', { value }),
      permission,
    );
    const account = await startApp(page);
    const fields = { clockTime: '17:00', reminder: '1h' };
    await account.pushRecords({
      items: [buildDueItem('Pick up the parcel', 'Errands', 1, fields)],
    });
    await openTab(page, 'Today');
    await getRow(page, 'Pick up the parcel').click();
    await page.getByRole('button', { name: 'Delete' }).scrollIntoViewIfNeeded();
    await saveScreenshots(page, `reminder-${permission}`);
  });
}
