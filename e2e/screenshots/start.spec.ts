import { saveScreenshots } from './saveScreenshots';
import { pressButton, test } from '../support/fixtures';

test('Welcome and Gap Setup', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Start' }).waitFor();
  await saveScreenshots(page, 'start-welcome');

  await pressButton(page, 'Start');
  await page.getByRole('radio', { name: /^30 minutes/ }).click();
  await saveScreenshots(page, 'start-gap');

  await page.getByRole('radio', { name: /^Custom/ }).click();
  await page.getByLabel('Minutes', { exact: true }).fill('300');
  await pressButton(page, 'Save');
  await saveScreenshots(page, 'start-gap-invalid');
});
