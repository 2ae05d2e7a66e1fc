import type { BrowserContext, Page } from '@playwright/test';

declare global {
  var openTransactionCount: number;
}

/** Makes every page of `context` count its unfinished IndexedDB transactions. */
export async function countTransactions(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    globalThis.openTransactionCount = 0;
    const openTransaction = IDBDatabase.prototype.transaction;
    IDBDatabase.prototype.transaction = function (...parameters) {
      const transaction = openTransaction.apply(this, parameters);
      globalThis.openTransactionCount += 1;
      for (const eventName of ['complete', 'abort']) {
        transaction.addEventListener(eventName, () => (globalThis.openTransactionCount -= 1));
      }
      return transaction;
    };
  });
}

/**
 * Resolves once storage holds what `page` and its other tabs show. The app starts a queued write
 * in the task that ends the previous one, so a count of 0 also means that none is queued.
 */
export async function waitForWrites(page: Page): Promise<void> {
  for (const tab of page.context().pages()) {
    await tab.waitForFunction(() => !globalThis.openTransactionCount, null, { polling: 50 });
  }
}
