import { expect, pressButton, restartApp, startApp, test } from './support/fixtures';

test('Start creates an account that holds the chosen gap', async ({ page }) => {
  const account = await startApp(page, 30);

  await expect.poll(async () => (await account.pullRecords()).user.usualGapMinutes).toBe(30);
});

test('a restart opens the tabs without another Start', async ({ page }) => {
  await startApp(page);

  await restartApp(page);

  await expect(page.getByRole('tab', { name: 'Capture' })).toBeVisible();
});

test('the custom gap’s error is in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await pressButton(page, 'Start');
  await page.getByRole('radio', { name: /^Custom/ }).click();
  await page.getByLabel('Minutes', { exact: true }).fill('300');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
