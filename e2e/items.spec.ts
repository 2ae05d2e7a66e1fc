import type { Page } from '@playwright/test';

import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, openTab, pressButton, restartApp, startApp, test } from './support/fixtures';
import { dragBelow } from './support/gestures';
import { buildItem, buildStep } from '../apps/mobile/testing/builders';

test.use({ timezoneId: 'UTC' });

/** Never the current year, whose dates are shown without it. */
const YEAR = new Date().getFullYear() + 2;

const lease = buildItem({
  title: 'Email landlord about lease',
  deadline: `${YEAR}-03-14T17:00:00Z`,
});
const cafe = buildItem({ title: 'Book the Café Noir' });
const steps = [
  buildStep(lease, { text: 'Dig out the contract', order: 0, aiGenerated: false }),
  buildStep(lease, { text: 'Ponder the wording', order: 1 }),
];

async function openItems(page: Page) {
  const account = await startApp(page);
  await account.pushRecords({ items: [lease, cafe], steps });
  await openTab(page, 'Items');
  await expect(page.getByRole('checkbox', { name: /^Done:/ })).toHaveCount(2);
  const pullLease = async () =>
    (await account.pullRecords()).items.find(({ id }) => id === lease.id);
  return { account, pullLease };
}

async function openLease(page: Page) {
  const server = await openItems(page);
  await pressButton(page, /^Email landlord/);
  return server;
}

const getStepButton = (page: Page, position: number) =>
  page.getByRole('button', { name: new RegExp(`^Step ${position}:`) });

test('an item added by hand reaches the server without an AI request', async ({ page }) => {
  const account = await startApp(page);
  const aiRequests: string[] = [];
  page.on('request', (request) => request.url().includes('/ai/') && aiRequests.push(request.url()));
  await openTab(page, 'Items');

  await pressButton(page, 'Add an item');
  await expect(page.getByLabel('Title of the new item')).toBeFocused();
  await page.keyboard.type('Fix the gate\n');

  await expect
    .poll(async () => (await account.pullRecords()).items.map(({ title }) => title))
    .toEqual(['Fix the gate']);
  expect(aiRequests).toEqual([]);
});

test('search ignores case and accents', async ({ page }) => {
  await openItems(page);

  await page.getByRole('searchbox').pressSequentially('CAFE');

  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Done: Book the Café Noir');
});

test('a ticked row leaves the list and is done on the server', async ({ page }) => {
  const { pullLease } = await openItems(page);

  await page.getByRole('checkbox', { name: /^Done: Email/ }).click();

  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect.poll(pullLease).toMatchObject({ status: 'done' });
});

test('text typed just before going back survives a reload', async ({ page }) => {
  const { pullLease } = await openLease(page);

  await page.getByRole('textbox', { name: 'Notes' }).pressSequentially('Break clause');
  await page.goBack();
  await expect.poll(pullLease).toMatchObject({ notes: 'Break clause' });
  await restartApp(page, `/items/${lease.id}`);

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Break clause');
});

test('a pull during typing keeps the typed text and updates the other fields', async ({ page }) => {
  const { account, pullLease } = await openLease(page);
  await page.getByRole('textbox', { name: 'Notes' }).pressSequentially('Break');

  // Newer than the device's own save of the notes, and within the minute that the server accepts.
  const updatedAt = new Date(Date.now() + 45_000).toISOString();
  await account.pushRecords({ items: [{ ...lease, title: 'Ring the landlord', updatedAt }] });
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Ring the landlord');
  await page.keyboard.type(' clause');

  await expect.poll(pullLease).toMatchObject({ title: 'Ring the landlord', notes: 'Break clause' });
});

test('Regenerate steps replaces only the generated step', async ({ page }) => {
  await openLease(page);

  await pressButton(page, 'Regenerate steps');

  await expect(page.getByText('New steps are in')).toBeVisible();
  await expect(getStepButton(page, 1)).toContainText('Dig out the contract');
  await expect(getStepButton(page, 2)).not.toContainText('Ponder the wording');
});

test('several steps can be typed in a row', async ({ page }) => {
  await openLease(page);

  await page.getByRole('textbox', { name: 'Add a step' }).click();
  await page.keyboard.type('Send it\nChase it\n', { delay: 20 });

  await expect(getStepButton(page, 4)).toContainText('Chase it');
});

test('a step can be dragged by its handle', async ({ page }) => {
  await openLease(page);

  await dragBelow(getStepButton(page, 1), getStepButton(page, 2));

  await expect(getStepButton(page, 1)).toContainText('Ponder the wording');
});

test('a day chosen in the calendar keeps the time', async ({ page }) => {
  await openLease(page);

  await pressButton(page, /^Date,/);
  await page.getByTestId(`react-native-paper-dates-day-${YEAR}-2-20`).click();

  await expect(page.getByRole('button', { name: `Date, 20 Mar ${YEAR}` })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Time, 17:00' })).toBeVisible();
});

test('a deleted item returns on Undo', async ({ page }) => {
  await openLease(page);
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete task');
  await expect(page.getByText('1 open')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByRole('button', { name: /^Email landlord/ })).toBeVisible();
});

test('the list and the detail beside it pass the WCAG checks', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openLease(page);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(getStepButton(page, 1)).toBeVisible();

  await expectNoAccessibilityViolations(page);
});
