import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { Account, getApiUrl } from './account';
import { countTransactions, waitForWrites } from './storageWrites';
import type { AuthResponse } from '../../apps/mobile/src/api/generated';

export { expect };

/** Points the dev entry, in every page of `context`, at this run's server. */
async function prepareContext(context: BrowserContext): Promise<void> {
  await countTransactions(context);
  await context.addInitScript(
    (apiUrl) => Object.assign(globalThis, { meantimeApiUrl: apiUrl }),
    getApiUrl(),
  );
}

/** Playwright's `test`, connected to this run's servers. An uncaught page error fails the test. */
export const test = baseTest.extend<{ otherDevice: Page }>({
  /** A page that shares no storage with `page`. */
  otherDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await prepareContext(context);
    await provide(await context.newPage());
    await context.close();
  },
  context: async ({ context }, provide) => {
    const pageErrors: string[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error().message));
    await prepareContext(context);
    await provide(context);
    expect(pageErrors).toEqual([]);
  },
});

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Loads the app again, at `path` or where it is, once storage holds what the page shows. */
export async function restartApp(page: Page, path?: string): Promise<void> {
  await waitForWrites(page);
  await (path ? page.goto(path) : page.reload());
}

/** Taps Start on a fresh install and chooses `gapMinutes`. Returns the account once it is stored. */
export async function startApp(page: Page, gapMinutes = 15): Promise<Account> {
  await page.goto('/');
  const accountCreated = page.waitForResponse(
    (response) =>
      response.url().endsWith('/auth/anonymous') && response.request().method() === 'POST',
  );
  const firstPull = page.waitForResponse(/\/sync\/pull/);
  await pressButton(page, 'Start');
  await page.getByRole('radio', { name: new RegExp(`^${gapMinutes} minutes`) }).click();
  await pressButton(page, 'Save');
  const { token } = (await (await accountCreated).json()) as AuthResponse;
  await firstPull;
  await expect(page.getByRole('tab', { name: 'Capture' })).toBeVisible();
  await waitForWrites(page);
  return new Account(token);
}
