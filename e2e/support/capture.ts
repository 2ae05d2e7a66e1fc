import type { Locator, Page } from '@playwright/test';

import { pressButton } from './fixtures';

export function getTextBox(page: Page): Locator {
  return page.getByRole('textbox', { name: 'What’s on your mind?' });
}

export async function sortText(page: Page, text: string): Promise<void> {
  await getTextBox(page).fill(text);
  await pressButton(page, 'Sort');
}

/** Presses the microphone and keeps it pressed. Resolves to the pointer's position. */
export async function holdMicrophone(page: Page): Promise<{ x: number; y: number }> {
  const box = await page.getByRole('button', { name: 'Record', exact: true }).boundingBox();
  if (!box) throw new Error('The Record button is not visible.');
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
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
