import { expect, restartApp, startApp, test } from './support/fixtures';

test('Start creates an account that holds the chosen gap', async ({ page }) => {
  const account = await startApp(page, 30);

  await expect.poll(async () => (await account.pullRecords()).user.usualGapMinutes).toBe(30);
});

test('a restart opens the tabs without another Start', async ({ page }) => {
  await startApp(page);

  await restartApp(page);

  await expect(page.getByRole('tab', { name: 'Capture' })).toBeVisible();
});
