import type { Page } from '@playwright/test';

import { expect, openTab, pressButton, startApp, test } from './support/fixtures';
import { buildItem } from '../apps/mobile/testing/builders';

const MINUTE = 60_000;

test.use({
  permissions: ['notifications'],
  timezoneId: 'UTC',
  // At this width the time picker opens on its text inputs.
  viewport: { width: 320, height: 700 },
});

/** Keeps every notification that the page shows. The browser still receives each of them. */
async function recordNotifications(page: Page) {
  await page.addInitScript(() => {
    globalThis.shownNotifications = [];
    globalThis.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        globalThis.shownNotifications.push(this);
      }
    };
  });
  return () => page.evaluate(() => globalThis.shownNotifications.map(({ title }) => title));
}

/** Gives an item a deadline of 10:02 (the picker suggests 10:00), then sets the clock to 10:00. */
async function setReminderInTwoMinutes(page: Page) {
  const getShownTitles = await recordNotifications(page);
  await page.clock.install({ time: '2027-01-10T09:50:00Z' });
  const account = await startApp(page);
  await account.pushRecords({ items: [buildItem({ title: 'Call the plumber' })] });
  await openTab(page, 'Items');
  await pressButton(page, /^Call the plumber/);

  await page.getByRole('switch', { name: 'Has a deadline' }).click();
  await page.getByRole('radio', { name: 'At time' }).click();
  const minuteInput = page.getByRole('dialog').getByRole('textbox').last();
  await minuteInput.click();
  await minuteInput.fill('2');
  await pressButton(page, 'Set time');
  await expect(page.getByText('Reminder: Today 10:02')).toBeVisible();
  await page.clock.setSystemTime('2027-01-10T10:00:00Z');
  return getShownTitles;
}

test('acceptance 8: a notification arrives at the deadline, and not before', async ({ page }) => {
  const getShownTitles = await setReminderInTwoMinutes(page);

  await page.clock.fastForward(MINUTE);
  expect(await getShownTitles()).toEqual([]);
  await page.clock.fastForward(MINUTE);

  await expect.poll(getShownTitles).toEqual(['Call the plumber']);
});

test('acceptance 8: marking the item done prevents the notification', async ({ page }) => {
  const getShownTitles = await setReminderInTwoMinutes(page);

  await page.getByRole('textbox', { name: 'Title', exact: true }).scrollIntoViewIfNeeded();
  await pressButton(page, 'Mark done');
  await expect(page.getByText('“Call the plumber” done')).toBeVisible();
  await page.clock.fastForward(3 * MINUTE);

  expect(await getShownTitles()).toEqual([]);
});

test('a click on the notification opens the item', async ({ page }) => {
  const getShownTitles = await setReminderInTwoMinutes(page);
  await pressButton(page, 'Back');
  await page.clock.fastForward(2 * MINUTE);
  await expect.poll(getShownTitles).toHaveLength(1);

  await page.evaluate(() => globalThis.shownNotifications[0].dispatchEvent(new Event('click')));

  await expect(page).toHaveURL(/items\/[0-9a-f-]{36}$/);
});

test.describe('without the permission', () => {
  test.use({ permissions: [] });

  async function openItemWithReminder(page: Page) {
    const account = await startApp(page);
    const deadline = new Date(Date.now() + 60 * MINUTE).toISOString();
    await account.pushRecords({ items: [buildItem({ deadline, reminder: 'at' })] });
    await openTab(page, 'Items');
    await pressButton(page, /^Water the plants/);
  }

  test('a desktop browser is asked to allow notifications', async ({ page }) => {
    await openItemWithReminder(page);

    await expect(page.getByText(/can’t reach you here\. Allow notifications/)).toBeVisible();
  });

  test('a browser whose Notification constructor throws names the alternatives', async ({
    page,
  }) => {
    await page.addInitScript(() => {
      globalThis.Notification = class extends Notification {
        constructor() {
          throw new TypeError('Illegal constructor.');
        }
      };
    });

    await openItemWithReminder(page);

    await expect(page.getByText(/Use the app or a computer/)).toBeVisible();
  });
});
