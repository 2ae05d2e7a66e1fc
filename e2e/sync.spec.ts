import { getApiUrl } from './support/account';
import { expect, openTab, pressButton, restartApp, startApp, test } from './support/fixtures';
import { createLinkedAccount, createLogin, signIn } from './support/login';
import { buildItem } from '../apps/mobile/testing/builders';

/** Cuts off the API but not the web build, which a phone has on board. Returns the undo. */
async function blockServer(context) {
  await context.route(`${getApiUrl()}/**`, (route) => route.abort());
  return () => context.unrouteAll();
}

async function addItem(page, title) {
  await openTab(page, 'Items');
  await pressButton(page, 'Add an item');
  await page.getByLabel('Title of the new item').fill(title);
  await pressButton(page, 'Add');
  await expect(page.getByText(title, { exact: true })).toBeVisible();
}

async function pullTitles(account) {
  return (await account.pullRecords()).items.map(({ title }) => title).sort();
}

test('acceptance 11: an item deleted on one device disappears on the other', async ({
  page,
  otherDevice,
}) => {
  const login = createLogin();
  const account = await createLinkedAccount(login);
  await account.pushRecords({ items: [buildItem({ title: 'Fix the gate' })] });
  for (const device of [page, otherDevice]) {
    await signIn(device, login);
    await openTab(device, 'Items');
    await expect(device.getByText('Fix the gate')).toBeVisible();
  }

  await pressButton(page, /^Fix the gate/);
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete task');

  await expect(otherDevice.getByText('Fix the gate')).toBeHidden();
});

test('an item added offline syncs on reconnecting', async ({ page, context }) => {
  const account = await startApp(page);
  await openTab(page, 'Items');
  await context.setOffline(true);
  await addItem(page, 'Fix the gate');
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();

  await context.setOffline(false);

  await expect.poll(() => pullTitles(account)).toEqual(['Fix the gate']);
});

test('a restart without the server keeps the user signed in, with the queued item', async ({
  page,
  context,
}) => {
  const account = await startApp(page);
  const unblockServer = await blockServer(context);
  await addItem(page, 'Fix the gate');

  await restartApp(page);
  await expect(page.getByText('Fix the gate')).toBeVisible();
  await unblockServer();

  await expect.poll(() => pullTitles(account)).toEqual(['Fix the gate']);
});

test('Start works without the server, and the account follows', async ({ page, context }) => {
  const unblockServer = await blockServer(context);
  await page.goto('/');
  await pressButton(page, 'Start');
  await pressButton(page, 'Skip');
  await addItem(page, 'Fix the gate');
  await restartApp(page);
  const pushed = page.waitForResponse((response) =>
    response.request().postData()?.includes('Fix the gate'),
  );

  await unblockServer();

  expect(await (await pushed).json()).toMatchObject({ rejectedRecords: [] });
});

test('two tabs without the server keep the items of both', async ({ page, context }) => {
  await startApp(page);
  await blockServer(context);
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await addItem(page, 'From the first tab');
  await addItem(otherTab, 'From the second tab');

  await restartApp(page);

  await expect(page.getByText(/^From the \w+ tab$/)).toHaveCount(2);
});

test('a draft that is typed in one tab continues in another', async ({ page, context }) => {
  await startApp(page);
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await expect(otherTab.getByRole('textbox')).toBeVisible();

  await page.getByRole('textbox').pressSequentially('Call the vet');

  await expect(otherTab.getByRole('textbox')).toHaveValue('Call the vet');
  await expect(page.getByRole('textbox')).toHaveValue('Call the vet');
});

test('a page from a captive portal counts as no answer', async ({ page, context }) => {
  await startApp(page);
  await context.route(`${getApiUrl()}/**`, (route) =>
    route.fulfill({ status: 401, contentType: 'text/html', body: '<h1>Join our Wi-Fi</h1>' }),
  );

  await restartApp(page);

  await expect(page.getByRole('button', { name: 'Not synced' })).toBeVisible();
});
