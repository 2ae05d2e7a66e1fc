import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { Account, getApiUrl } from './account';
import type { AuthResponse } from '../../apps/mobile/src/api/generated';

export { expect };

/** Points the dev entry, in every page of `context`, at this run's server. */
async function connectToServer(context: BrowserContext): Promise<void> {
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
    await connectToServer(context);
    await provide(await context.newPage());
    await context.close();
  },
  context: async ({ context }, provide) => {
    const pageErrors: string[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error().message));
    await connectToServer(context);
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

/** Taps Start on a fresh install, chooses `gapMinutes`, and returns the new account. */
export async function startApp(page: Page, gapMinutes = 15): Promise<Account> {
  await page.goto('/');
  const accountCreated = page.waitForResponse(
    (response) =>
      response.url().endsWith('/auth/anonymous') && response.request().method() === 'POST',
  );
  await pressButton(page, 'Start');
  await page.getByRole('radio', { name: new RegExp(`^${gapMinutes} minutes`) }).click();
  await pressButton(page, 'Save');
  const { token } = (await (await accountCreated).json()) as AuthResponse;
  await expect(page.getByRole('tab', { name: 'Capture' })).toBeVisible();
  return new Account(token);
}
