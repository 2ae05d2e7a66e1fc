import type { Page } from '@playwright/test';

import { saveWhenShown } from './saveScreenshots';
import { buildPickEvent } from '../../apps/mobile/testing/builders';
import { openTab, pressButton, startApp, test } from '../support/fixtures';

async function configureBilling(page: Page, changes: object) {
  await page.evaluate((fields) => void Object.assign(globalThis.meantimeBilling, fields), changes);
}

test('Paywall: limit, checkout and Pro', async ({ page, context }) => {
  const account = await startApp(page);
  await account.consumeSorts(20);
  await account.pushRecords({ pickEvents: Array.from({ length: 34 }, () => buildPickEvent()) });
  await page.goto('/pro?reason=sorts');
  await saveWhenShown(page, /^34/, 'paywall-sorts');

  await configureBilling(page, { behavior: 'cancel' });
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await pressButton(page, 'Continue');
  await saveWhenShown(page, 'Purchase cancelled', 'paywall-cancelled');

  await pressButton(page, 'Restore purchases');
  await saveWhenShown(page, 'Nothing to restore', 'paywall-nothing-to-restore');

  await configureBilling(page, { behavior: 'fail' });
  await pressButton(page, 'Continue');
  await saveWhenShown(page, 'The purchase didn’t finish', 'paywall-failed');

  await configureBilling(page, { behavior: 'succeed' });
  await context.setOffline(true);
  await saveWhenShown(page, 'You’re offline', 'paywall-offline');
  await context.setOffline(false);

  await configureBilling(page, { behavior: 'hang' });
  await pressButton(page, 'Continue');
  await saveWhenShown(page, 'Purchasing…', 'paywall-purchasing');

  await account.grantPro();
  await saveWhenShown(page, 'Welcome to Meantime Pro', 'paywall-purchased');
  await page.goto('/pro');
  await saveWhenShown(page, 'Monthly plan', 'paywall-pro');
});

test('Paywall: without prices', async ({ page }) => {
  await startApp(page);
  await openTab(page, 'Plan');

  await configureBilling(page, { behavior: 'hang' });
  await pressButton(page, 'See Meantime Pro');
  await saveWhenShown(page, 'Restore purchases', 'paywall-loading');
  await pressButton(page, 'Close');

  await configureBilling(page, { behavior: 'fail' });
  await pressButton(page, 'See Meantime Pro');
  await saveWhenShown(page, 'We couldn’t load the prices', 'paywall-prices-failed');

  await configureBilling(page, { behavior: 'succeed', offers: [] });
  await pressButton(page, 'Try again');
  await saveWhenShown(page, 'Purchases aren’t available', 'paywall-unavailable');
});
