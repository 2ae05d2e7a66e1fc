import type { Page } from '@playwright/test';

import { getTextBox, sortText } from './support/capture';
import { expect, openTab, pressButton, restartApp, startApp, test } from './support/fixtures';
import { buildItem, buildPickEvent } from '../apps/mobile/testing/builders';

const CAPTURE_TEXT = 'call the dentist; buy stamps';

/** Taps Sort as a free user with 20 sorts used. Returns the list that collects sort requests. */
async function sortOverLimit(page: Page) {
  const account = await startApp(page);
  await account.consumeSorts(20);
  await expect(page.getByText('No free sorts left')).toBeVisible();
  const sortRequests: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/ai/sort')) sortRequests.push(request.url());
  });
  await sortText(page, CAPTURE_TEXT);
  return sortRequests;
}

/** Opens Pick as a free user whose other device has used `usedCount` Picks. */
async function openPickAfter(page: Page, usedCount: number) {
  const account = await startApp(page);
  await account.pushRecords({
    pickEvents: Array.from({ length: usedCount }, () => buildPickEvent()),
    items: [buildItem({ title: 'Pay the bill', priority: 1 }), buildItem({ title: 'Text Sam' })],
  });
  await openTab(page, 'Pick');
  await expect(page.getByText(/^2 things fit/)).toBeVisible();
  return account;
}

test('acceptance 9: the 21st sort opens the Paywall, calls no AI and keeps the text', async ({
  page,
}) => {
  const sortRequests = await sortOverLimit(page);

  await expect(page.getByText(/^You’ve used this month’s free sorts\. They/)).toBeVisible();
  await expect(page.getByLabel('Sorts this month: 20 of 20')).toBeVisible();
  await pressButton(page, 'Close');

  await expect(getTextBox(page)).toHaveValue(CAPTURE_TEXT);
  expect(sortRequests).toEqual([]);
});

test('a purchase returns to the blocked text, which then sorts', async ({ page }) => {
  await sortOverLimit(page);

  await pressButton(page, 'Continue');
  await expect(page.getByText('Welcome to Meantime Pro')).toBeVisible();
  await expect(getTextBox(page)).toHaveValue(CAPTURE_TEXT);
  await pressButton(page, 'Sort');

  await expect(page.getByRole('button', { name: /^Save all/ })).toBeVisible();
});

test('the 61st Pick opens the Paywall and is not counted', async ({ page }) => {
  const account = await openPickAfter(page, 59);
  await pressButton(page, 'Pick for me');
  await expect(page.getByText('Pay the bill')).toBeVisible();

  await pressButton(page, 'Skip');

  await expect(page.getByText(/^You’ve used this month’s free Picks/)).toBeVisible();
  await expect.poll(async () => (await account.pullRecords()).usage.picksUsed).toBe(60);
});

test('the Pick limit holds offline', async ({ page, context }) => {
  await openPickAfter(page, 60);
  await context.setOffline(true);

  await pressButton(page, 'Pick for me');

  await expect(page.getByLabel('Picks this month: 60 of 60')).toBeVisible();
});

test('Restore purchases gives the server back a subscription that it lacks', async ({ page }) => {
  const account = await openPickAfter(page, 60);
  await pressButton(page, 'Pick for me');
  await page.evaluate(() => {
    globalThis.meantimeBilling.entitlement = { pro: true, plan: 'annual', expiresAt: null };
  });

  await pressButton(page, 'Restore purchases');

  await expect(page.getByText('Welcome to Meantime Pro')).toBeVisible();
  expect((await account.pullRecords()).entitlement).toMatchObject({ pro: true, plan: 'annual' });
});

test('a link with an unknown reason opens the general Paywall', async ({ page }) => {
  await startApp(page);

  await restartApp(page, '/pro?reason=other');

  await expect(page.getByText(/^Sort and Pick as much as you like/)).toBeVisible();
});
