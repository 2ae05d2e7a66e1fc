import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Runs axe's WCAG A and AA rules. It retries, because two screens overlap during a transition. */
export async function expectNoAccessibilityViolations(page: Page): Promise<void> {
  await expect.poll(() => findViolations(page)).toEqual([]);
}
