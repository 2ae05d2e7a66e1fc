import type { Locator } from '@playwright/test';

/** Presses on `row` and drags it by `distance` pixels to the right, without releasing it. */
export async function dragRow(row: Locator, distance: number): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('The row is not visible.');
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 8 });
}

export async function swipeRow(row: Locator, distance: number): Promise<void> {
  await dragRow(row, distance);
  await row.page().mouse.up();
}
