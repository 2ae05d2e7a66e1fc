import { expect, type Locator } from '@playwright/test';

/** From the end of a sortable row's button to the centre of its handle. */
const HANDLE_OFFSET = 22;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export async function getBox(element: Locator): Promise<Box> {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element.toString()} is not visible.`);
  return box;
}

/** Presses the centre of `element`, once a transition no longer moves it. Returns the position. */
export async function pressAndHold(element: Locator): Promise<{ x: number; y: number }> {
  await element.hover();
  const { x, y, width, height } = await getBox(element);
  await element.page().mouse.down();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses on `row` and drags it by `distance` pixels to the right, without releasing it. */
export async function dragRow(row: Locator, distance: number): Promise<void> {
  const { x, y } = await pressAndHold(row);
  await row.page().mouse.move(x + distance, y, { steps: 8 });
}

export async function swipeRow(row: Locator, distance: number): Promise<void> {
  await dragRow(row, distance);
  await row.page().mouse.up();
}

/** Drags `row` of a sortable list by its handle, and drops it where `nextRow` was. */
export async function dragBelow(row: Locator, nextRow: Locator): Promise<void> {
  const { mouse } = row.page();
  // react-native-sortables ignores a drag until it has measured the rows and positioned their cells.
  const cell = row.locator('xpath=ancestor::div[contains(@style, "top:")][1]');
  await expect(cell).toHaveCSS('position', 'absolute');
  await row.hover();
  const [box, nextBox] = [await getBox(row), await getBox(nextRow)];
  const handleX = box.x + box.width + HANDLE_OFFSET;

  await mouse.move(handleX, box.y + box.height / 2);
  await mouse.down();
  // The row is scaled up once the drag is active. A move before that would cancel it.
  await expect.poll(async () => (await getBox(row)).width).toBeGreaterThan(box.width + 1);
  await mouse.move(handleX, nextBox.y + nextBox.height * 0.7, { steps: 10 });
  await expect.poll(async () => (await getBox(nextRow)).y).toBeLessThan(nextBox.y - 1);
  await mouse.up();
}
