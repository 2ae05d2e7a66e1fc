import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { saveScreenshots } from './saveScreenshots';
import { toDayKey } from '../../apps/mobile/src/domain/calendar';
import { buildDeadlineFields } from '../../apps/mobile/src/domain/deadlines';
import { buildItem, buildPlace, buildStep } from '../../apps/mobile/testing/builders';
import { openTab, pressButton, startApp, test } from '../support/fixtures';

const LONG_TITLE =
  'Ask the building manager whether the bicycle storage in the basement can be extended before the new tenants move in at the end of next month';

const getDay = (dayCount: number) => toDayKey(addDays(new Date(), dayCount));

async function seedItems(page: Page) {
  const account = await startApp(page);
  const { categories } = await account.pullRecords();
  const getCategoryId = (name: string) => categories.find((category) => category.name === name).id;
  const bill = buildItem({
    title: 'Pay the electricity bill',
    priority: 1,
    estimatedMinutes: 5,
    categoryId: getCategoryId('Money'),
    ...buildDeadlineFields(getDay(-1), null),
  });
  const lease = buildItem({
    title: 'Email landlord about lease',
    notes: 'Ask about the break clause and whether the rent changes in April.',
    priority: 2,
    estimatedMinutes: 15,
    categoryId: getCategoryId('Home'),
    ...buildDeadlineFields(getDay(2), '17:00'),
  });
  const garden = buildItem({
    title: 'Plan garden',
    kind: 'project',
    priority: 2,
    estimatedMinutes: 180,
    categoryId: getCategoryId('Home'),
  });
  const spanish = buildItem({
    title: 'Learn Spanish',
    kind: 'goal',
    priority: 2,
    estimatedMinutes: null,
    categoryId: getCategoryId('Learning'),
  });
  const podcast = buildItem({
    title: 'Podcast about local history',
    kind: 'idea',
    priority: 4,
    estimatedMinutes: null,
    categoryId: getCategoryId('Personal'),
  });
  const longItem = buildItem({
    title: LONG_TITLE,
    parentId: garden.id,
    postponedUntil: getDay(9),
    categoryId: getCategoryId('Errands'),
    ...buildDeadlineFields(getDay(9), null),
  });
  const seeds = buildItem({ title: 'Order seeds', status: 'done', parentId: garden.id });
  const buildSteps = (item, texts: string[], doneCount = 0) =>
    texts.map((text, order) =>
      buildStep(item, { text, order, minutes: 5 + order * 5, done: order < doneCount }),
    );
  await account.pushRecords({
    places: [buildPlace(), buildPlace({ name: 'Office' })],
    items: [bill, lease, garden, spanish, podcast, longItem, seeds],
    steps: [
      ...buildSteps(lease, ['Find the lease', 'Write and send the email'], 1),
      ...buildSteps(garden, ['Measure the beds', 'Sketch a layout', 'List what to plant'], 1),
      ...buildSteps(spanish, ['Do the first lesson']),
      ...buildSteps(longItem, [
        'Look up the manager’s number in the welcome pack, or ask next door',
      ]),
    ],
  });
  await openTab(page, 'Items');
  await page.getByRole('button', { name: /^Pay the electricity/ }).waitFor();
  return { account, lease };
}

async function openItem(page: Page, title: string) {
  await page.getByRole('searchbox').fill(title);
  await pressButton(page, new RegExp(`^${title}`));
}

async function saveSheet(page: Page, opener: RegExp, name: string) {
  await pressButton(page, opener);
  await saveScreenshots(page, name);
  await pressButton(page, 'Close');
}

test('Items: first use and adding', async ({ page }) => {
  await startApp(page);
  await openTab(page, 'Items');
  await saveScreenshots(page, 'items-first-use');

  await page.getByRole('button', { name: 'Add an item' }).first().click();
  await page.getByLabel('Title of the new item').fill('Fix the garden gate');
  await saveScreenshots(page, 'items-new');
  await pressButton(page, 'Add');
  await saveScreenshots(page, 'items-added');

  await page.getByRole('checkbox').click();
  await saveScreenshots(page, 'items-all-clear');
});

test('Items: list, filters and search', async ({ page }) => {
  await seedItems(page);
  await saveScreenshots(page, 'items-list');
  await saveSheet(page, /^Category filter/, 'items-filter-category');

  await page.getByRole('searchbox').fill('seeds');
  await saveScreenshots(page, 'items-nothing-found');
  await pressButton(page, 'Search all items');
  await saveScreenshots(page, 'items-found');

  await pressButton(page, 'Clear search');
  await pressButton(page, /^Status filter/);
  await saveScreenshots(page, 'items-filter-status');
  await page.getByRole('radio', { name: 'Archived' }).click();
  await saveScreenshots(page, 'items-nothing-archived');
});

test('Item Detail: fields and their sheets', async ({ page }) => {
  await seedItems(page);
  await pressButton(page, /^Email landlord/);
  await saveScreenshots(page, 'item-detail');
  await saveSheet(page, /^Step 2:/, 'item-step');
  await saveSheet(page, /^Takes about/, 'item-estimate');
  await saveSheet(page, /^Energy/, 'item-energy');
  await saveSheet(page, /^Place,/, 'item-place');
  await saveSheet(page, /^Part of/, 'item-parent');

  await page.getByRole('button', { name: 'Delete' }).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'item-deadline');
  await saveSheet(page, /^Not before/, 'item-not-before-date');
  await saveSheet(page, /^Date,/, 'item-date');
  await pressButton(page, /^Time,/);
  await saveScreenshots(page, 'item-time');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete');
  await saveScreenshots(page, 'item-delete');
});

test('Item Detail: offline, done and deleted elsewhere', async ({ page, context }) => {
  const { account, lease } = await seedItems(page);
  await pressButton(page, /^Email landlord/);
  await context.setOffline(true);
  await pressButton(page, 'Regenerate steps');
  await page.getByText('New steps need a connection').waitFor();
  await saveScreenshots(page, 'item-offline');
  await context.setOffline(false);

  await page.getByRole('checkbox', { name: /^Step done: Write/ }).click();
  await saveScreenshots(page, 'item-last-step');
  await page.getByRole('dialog').getByRole('button', { name: 'Mark done' }).click();
  await saveScreenshots(page, 'item-done');

  const deletedAt = new Date().toISOString();
  await account.pushRecords({ items: [{ ...lease, updatedAt: deletedAt, deletedAt }] });
  await page.getByText('This item was deleted').waitFor();
  await saveScreenshots(page, 'item-deleted');
});

for (const [name, title] of [
  ['project', 'Plan garden'],
  ['goal', 'Learn Spanish'],
  ['idea', 'Podcast'],
  ['long-title', 'Ask the building'],
]) {
  test(`Item Detail: ${name}`, async ({ page }) => {
    await seedItems(page);
    await openItem(page, title);
    await saveScreenshots(page, `item-${name}`);
    if (name !== 'long-title') return;
    await page.getByRole('button', { name: 'Delete' }).scrollIntoViewIfNeeded();
    await saveScreenshots(page, 'item-not-before');
  });
}
