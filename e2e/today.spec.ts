import type { Page } from '@playwright/test';

import { expect, openTab, pressButton, startApp, test } from './support/fixtures';
import { dragRow, getBox, swipeRow } from './support/gestures';
import { getDayKey } from './support/timezones';
import { buildItem } from '../apps/mobile/testing/builders';

const SWIPE_DISTANCE = 150;
/** A pause before the release, so that the drag is not a fling. A longer one changes nothing. */
const REST_MS = 200;

async function openTodayWithDueItem(page: Page) {
  const account = await startApp(page);
  const day = getDayKey(0);
  const item = buildItem({
    title: 'Book dentist',
    deadline: `${day}T22:59:00Z`,
    deadlineDate: day,
  });
  await account.pushRecords({ items: [item] });
  await openTab(page, 'Today');
  const row = page.getByRole('button', { name: /^Book dentist/ });
  await expect(page.getByRole('heading', { name: 'Due today' })).toBeVisible();
  return { account, row, pullItem: async () => (await account.pullRecords()).items[0] };
}

test('acceptance 12: a swipe moves an item to tomorrow and shows the empty state', async ({
  page,
}) => {
  const { row, pullItem } = await openTodayWithDueItem(page);

  await swipeRow(row, -SWIPE_DISTANCE);

  await expect(page.getByText('No deadlines today')).toBeVisible();
  await expect(row).toContainText('Tomorrow');
  await expect
    .poll(pullItem)
    .toMatchObject({ deadlineDate: getDayKey(1), postponedUntil: getDayKey(1) });
});

test('a swipe to the right completes an item', async ({ page }) => {
  const { row, pullItem } = await openTodayWithDueItem(page);

  await swipeRow(row, SWIPE_DISTANCE);

  await expect.poll(pullItem).toMatchObject({ status: 'done' });
  await expect(page.getByRole('heading', { name: 'No deadlines today' })).toBeVisible();
});

test('a row that Undo brings back can be swiped again', async ({ page }) => {
  const { row, pullItem } = await openTodayWithDueItem(page);
  await swipeRow(row, -SWIPE_DISTANCE);
  await pressButton(page, 'Undo');
  await expect(row).toContainText('Today');

  await swipeRow(row, SWIPE_DISTANCE);

  await expect.poll(pullItem).toMatchObject({ status: 'done', deadlineDate: getDayKey(0) });
});

test('a drag short of the threshold neither moves nor opens the item', async ({ page }) => {
  const { row } = await openTodayWithDueItem(page);
  await row.hover();
  const { x: restingX } = await getBox(row);

  await dragRow(row, -40);
  await expect.poll(async () => (await getBox(row)).x).toBeLessThan(restingX);
  await page.waitForTimeout(REST_MS);
  await page.mouse.up();

  await expect.poll(async () => (await getBox(row)).x).toBeCloseTo(restingX, 0);
  await expect(page).toHaveURL(/today$/);
  await expect(row).toContainText('Today');
});

test('a tap opens the item', async ({ page }) => {
  const { row } = await openTodayWithDueItem(page);

  await row.click();

  await expect(page.getByRole('switch', { name: 'Has a deadline' })).toBeVisible();
});

test('the keyboard postpones an item', async ({ page }) => {
  const { row } = await openTodayWithDueItem(page);

  await row.focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(row).toContainText('Tomorrow');
});

test('a row that arrives above the others is also read before them', async ({ page }) => {
  const { account } = await openTodayWithDueItem(page);
  const day = getDayKey(-1);

  await account.pushRecords({
    items: [buildItem({ title: 'Pay the bill', deadline: `${day}T22:59:00Z`, deadlineDate: day })],
  });

  await expect(page.getByRole('button', { name: /^(Pay the bill|Book dentist)/ })).toHaveText([
    /Pay the bill/,
    /Book dentist/,
  ]);
});
