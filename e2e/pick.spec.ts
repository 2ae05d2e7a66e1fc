import type { Page } from '@playwright/test';

import { expect, openTab, pressButton, restartApp, startApp, test } from './support/fixtures';
import { buildItem, buildPlace, buildStep } from '../apps/mobile/testing/builders';

const home = buildPlace({ name: 'Home', lat: 51.5, lng: -0.12 });

function buildTask(title, stepMinutes, fields = {}) {
  const item = buildItem({ title, ...fields });
  return { item, step: buildStep(item, { text: `Start: ${title}`, minutes: stepMinutes }) };
}

async function openPickWith(page: Page, tasks, places = []) {
  const account = await startApp(page);
  await account.pushRecords({
    places,
    items: tasks.map(({ item }) => item),
    steps: tasks.map(({ step }) => step),
  });
  await openTab(page, 'Pick');
  await expect(page.getByRole('button', { name: 'Pick for me' })).toBeVisible();
  return account;
}

test('acceptance 4: the low-energy task is shown for 15 minutes and low energy', async ({
  page,
}) => {
  await openPickWith(page, [
    buildTask('Write the report', 10, { priority: 1, energy: 'high' }),
    buildTask('Pay the bill', 10, { priority: 1, energy: 'low' }),
  ]);

  await page.getByRole('radio', { name: 'Low energy' }).click();
  await pressButton(page, 'Pick for me');

  await expect(page.getByText('Start: Pay the bill')).toBeVisible();
  await expect(page.getByText('The one that fits')).toBeVisible();
});

test('acceptance 5: an overdue priority-3 task beats an undated priority-2 task', async ({
  page,
}) => {
  const deadline = new Date(Date.now() - 3_600_000).toISOString();
  await openPickWith(page, [
    buildTask('Book the dentist', 10, { priority: 2 }),
    buildTask('Return the books', 10, { priority: 3, deadline }),
  ]);

  await pressButton(page, 'Pick for me');

  await expect(page.getByText('Start: Return the books')).toBeVisible();
  await expect(page.getByText('The best fit of 2')).toBeVisible();
});

test('acceptance 6: nothing fits 15 minutes when every step takes 60', async ({ page }) => {
  await openPickWith(page, [buildTask('Paint the fence', 60)]);

  await pressButton(page, 'Pick for me');

  await expect(page.getByText('Nothing fits this gap')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Widen time' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Capture something' })).toBeVisible();
});

test('acceptance 7: a Home item is excluded when location is denied', async ({ page, context }) => {
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await openPickWith(
    page,
    [
      buildTask('Unload the dishwasher', 10, { priority: 1, placeId: home.id }),
      buildTask('Text Sam', 5, { priority: 4 }),
    ],
    [home],
  );
  await expect(page.getByText(/can’t see your location/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Anywhere' })).toBeChecked();

  await pressButton(page, 'Pick for me');

  await expect(page.getByText('Start: Text Sam')).toBeVisible();
  await expect(page.getByText('The one that fits')).toBeVisible();
});

test('Pick works offline, and its events reach the server afterwards', async ({
  page,
  context,
}) => {
  const account = await openPickWith(page, [buildTask('Pay the bill', 10)]);
  await context.setOffline(true);

  await pressButton(page, 'Pick for me');
  await expect(page.getByText('Start: Pay the bill')).toBeVisible();
  await context.setOffline(false);

  await expect.poll(async () => (await account.pullRecords()).usage.picksUsed).toBe(1);
});

test('the timer keeps running through a restart', async ({ page }) => {
  await openPickWith(page, [buildTask('Pay the bill', 10)]);
  await pressButton(page, 'Pick for me');
  const startTime = Date.now();
  await page.clock.setFixedTime(startTime);
  await pressButton(page, 'Do it');
  await expect(page.getByRole('timer')).toHaveText('10:00');

  await page.clock.setFixedTime(startTime + 4 * 60_000);
  await restartApp(page);

  await expect(page.getByRole('timer')).toHaveText('6:00');
});

test.describe('with location allowed', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 51.5005, longitude: -0.12, accuracy: 20 },
  });

  test('an item of the detected place is picked', async ({ page }) => {
    await openPickWith(
      page,
      [buildTask('Unload the dishwasher', 10, { placeId: home.id })],
      [home],
    );
    await expect(page.getByText('Looks like you’re at Home')).toBeVisible();

    await pressButton(page, 'Pick for me');

    await expect(page.getByText('Start: Unload the dishwasher')).toBeVisible();
  });

  test('a place saved from Pick is stored at the current position', async ({ page }) => {
    const account = await openPickWith(page, [buildTask('Stretch', 10)]);

    await pressButton(page, 'Save this place');
    await page.getByLabel('Name').fill('Gym');
    await expect(page.getByText('Using where you are now, within 20 m')).toBeVisible();
    await pressButton(page, 'Save place');

    await expect
      .poll(async () => (await account.pullRecords()).places)
      .toMatchObject([{ name: 'Gym', lat: 51.5005, lng: -0.12, radiusM: 150 }]);
  });
});
