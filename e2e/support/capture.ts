import type { Locator, Page } from '@playwright/test';

import { pressButton } from './fixtures';
import { pressAndHold } from './gestures';

export function getTextBox(page: Page): Locator {
  return page.getByRole('textbox', { name: 'What’s on your mind?' });
}

export async function sortText(page: Page, text: string): Promise<void> {
  await getTextBox(page).fill(text);
  await pressButton(page, 'Sort');
}

/** Presses the microphone and keeps it pressed. Resolves to the pointer's position. */
export async function holdMicrophone(page: Page): Promise<{ x: number; y: number }> {
  const center = await pressAndHold(page.getByRole('button', { name: 'Record', exact: true }));
  await page.getByRole('timer').waitFor();
  return center;
}

export async function waitForRecordedSeconds(page: Page, seconds: number): Promise<void> {
  await page.waitForFunction(
    (expectedSeconds) =>
      Number(document.querySelector('[role=timer]')?.textContent?.split(':')[1]) >= expectedSeconds,
    seconds,
  );
}
