import type { Page } from '@playwright/test';

import { expectNoAccessibilityViolations } from './support/accessibility';
import { sortText } from './support/capture';
import { expect, openTab, pressButton, startApp, test } from './support/fixtures';
import { buildItem, buildPlace } from '../apps/mobile/testing/builders';

async function startWithItems(page: Page) {
  const account = await startApp(page);
  await account.pushRecords({
    places: [buildPlace()],
    items: [buildItem({ title: 'Pay the bill', deadline: new Date().toISOString() }), buildItem()],
  });
  await openTab(page, 'Today');
  await expect(page.getByText('Pay the bill')).toBeVisible();
  return account;
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} scheme`, () => {
    test.use({ colorScheme, reducedMotion: 'reduce' });

    test('Welcome and Gap Setup pass the axe check', async ({ page }) => {
      await page.goto('/');
      await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
      await expectNoAccessibilityViolations(page);

      await pressButton(page, 'Start');
      await expectNoAccessibilityViolations(page);
    });

    test('Capture and the result sheet pass the axe check', async ({ page }) => {
      await startApp(page);
      await expectNoAccessibilityViolations(page);

      await sortText(page, 'call the bank by Friday; learn to swim');
      await expect(page.getByRole('button', { name: 'Save all' })).toBeVisible();
      await expectNoAccessibilityViolations(page);
    });

    test('Pick and the timer pass the axe check', async ({ page }) => {
      await startWithItems(page);
      await openTab(page, 'Pick');
      await expectNoAccessibilityViolations(page);

      await pressButton(page, 'Pick for me');
      await expectNoAccessibilityViolations(page);

      await pressButton(page, 'Do it');
      await expectNoAccessibilityViolations(page);
    });

    test('Today, Plan and the Paywall pass the axe check', async ({ page }) => {
      await startWithItems(page);
      await expectNoAccessibilityViolations(page);

      await openTab(page, 'Plan');
      await expectNoAccessibilityViolations(page);

      await pressButton(page, 'See Meantime Pro');
      await expect(page.getByRole('radio', { name: /Annual/ })).toBeVisible();
      await expectNoAccessibilityViolations(page);
    });

    test('Settings and Places pass the axe check', async ({ page }) => {
      await startWithItems(page);
      await pressButton(page, 'Settings');
      await expectNoAccessibilityViolations(page);

      await pressButton(page, /^Places/);
      await pressButton(page, /^Home/);
      await expectNoAccessibilityViolations(page);
    });
  });
}
