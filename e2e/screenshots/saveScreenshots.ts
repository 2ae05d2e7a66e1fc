import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../../scripts/backendPaths';
import { test } from '../support/fixtures';

const SETTLE_MS = 350;

/** Writes the page, light and dark, to screenshots/VIEWPORT-SCHEME/NAME.png. */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    const directoryName = `${test.info().project.name}-${colorScheme}`;
    await page.screenshot({
      path: path.join(REPOSITORY_DIRECTORY, 'screenshots', directoryName, `${name}.png`),
    });
  }
}

export async function saveWhenShown(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
  await saveScreenshots(page, name);
}
