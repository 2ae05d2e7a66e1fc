import { getTextBox, sortText } from './support/capture';
import { expect, openTab, pressButton, restartApp, startApp, test } from './support/fixtures';

test('acceptance 2: three thoughts become items with kinds and steps that fit the gap', async ({
  page,
}) => {
  await startApp(page, 30);

  await sortText(page, 'email landlord about lease by Friday; learn Spanish; plan garden');

  const rows = page.getByRole('dialog').getByRole('group');
  await expect(rows).toHaveCount(3);
  for (const row of await rows.all()) {
    await expect(row.getByText(/^(Task|Project|Goal|Idea)$/)).toBeVisible();
    const durations = await row.getByText(/^\d+ (min|h)/).allInnerTexts();
    expect(durations).not.toEqual([]);
    for (const duration of durations) expect(duration).toMatch(/^([12]?\d|30) min$/);
  }
});

test('acceptance 3: an offline capture is pending, and is sorted after reconnecting', async ({
  page,
  context,
}) => {
  const account = await startApp(page);
  await context.setOffline(true);
  await expect(page.getByText('Offline')).toBeVisible();

  await sortText(page, 'buy stamps; call the plumber');
  await expect(page.getByText('1 capture waiting')).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByText('2 things sorted and saved')).toBeVisible();
  const { captures, items } = await account.pullRecords();
  expect(captures).toMatchObject([{ state: 'sorted' }]);
  expect(items).toHaveLength(2);
});

test('the main job: capture, sort, save and Pick, kept on the device and the server', async ({
  page,
}) => {
  const account = await startApp(page, 30);
  await sortText(page, 'maybe try pottery someday\npay the water bill today\ntidy the shed');
  await pressButton(page, 'Save all');

  await pressButton(page, 'Pick one');
  await pressButton(page, 'Pick for me');
  await expect(page.getByText('Pay the water bill', { exact: true })).toBeVisible();

  await expect.poll(async () => (await account.pullRecords()).items).toHaveLength(3);
  await page.route('**/sync/**', (route) => route.abort());
  await restartApp(page);
  await openTab(page, 'Items');
  for (const title of [/pottery/, /^Pay the water bill/, /^Tidy the shed/]) {
    await expect(page.getByRole('button', { name: title })).toBeVisible();
  }
});

test('the draft survives a reload', async ({ page }) => {
  await startApp(page);
  await getTextBox(page).fill('ring the vet');
  await openTab(page, 'Items');

  await restartApp(page, '/capture');

  await expect(getTextBox(page)).toHaveValue('ring the vet');
});

test('edits saved while the worker sorts the same capture stay, and nothing is doubled', async ({
  page,
  context,
}) => {
  const account = await startApp(page);
  await sortText(page, 'buy stamps; call the plumber');
  await pressButton(page, 'Remove Call the plumber');
  await pressButton(page, 'Edit Buy stamps');
  await page.getByRole('textbox', { name: 'Title' }).fill('Buy ten stamps');
  await pressButton(page, 'Done');
  await expect.poll(async () => (await account.pullRecords()).captures).toHaveLength(1);
  await context.setOffline(true);
  await pressButton(page, 'Save all');

  // Another device lost the sorter's response and left the capture to the worker.
  const [capture] = (await account.pullRecords()).captures;
  const updatedAt = new Date().toISOString();
  await account.pushRecords({ captures: [{ ...capture!, state: 'pending', updatedAt }] });
  const pullTitles = async () =>
    (await account.pullRecords()).items.filter((item) => !item.deletedAt).map(({ title }) => title);
  await expect.poll(pullTitles).toHaveLength(2);
  await context.setOffline(false);

  await expect.poll(pullTitles).toEqual(['Buy ten stamps']);
});

test('a sort whose response was cut off by a reload is reviewed and counted once', async ({
  page,
}) => {
  await startApp(page);
  const sortHandled = new Promise((resolve) => {
    void page.route('**/ai/sort', (route) => route.fetch().then(resolve), { times: 1 });
  });
  await sortText(page, 'buy stamps');
  await sortHandled;

  await restartApp(page, '/capture');

  await expect(page.getByText('1 capture ready to review')).toBeVisible();
  await expect(page.getByText('19 of 20 sorts left')).toBeVisible();
});
