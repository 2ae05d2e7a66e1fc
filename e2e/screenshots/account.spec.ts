import { saveScreenshots, saveWhenShown } from './saveScreenshots';
import { buildCapture, buildItem } from '../../apps/mobile/testing/builders';
import { getApiUrl } from '../support/account';
import { openTab, pressButton, startApp, test } from '../support/fixtures';
import {
  createLinkedAccount,
  createLogin,
  fillField,
  readMailedCode,
  signIn,
  submitSignIn,
} from '../support/login';

const LONG_TITLE =
  'Ask the letting agent whether the break clause still applies if the boiler is not repaired before the lease comes up for renewal this spring';

const buildItems = () =>
  [LONG_TITLE, 'Book the dentist', 'Return the parcel'].map((title) => buildItem({ title }));

test('Sign in and the password reset', async ({ page }) => {
  const login = createLogin();
  await page.goto('/sign-in');
  await saveWhenShown(page, 'Welcome back', 'account-sign-in');
  await submitSignIn(page, login);
  await saveWhenShown(page, 'don’t match', 'account-sign-in-refused');

  await pressButton(page, 'Forgot your password?');
  await saveWhenShown(page, 'Reset your password', 'account-reset');
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', '4821');
  await saveWhenShown(page, 'Check your email', 'account-reset-code');
});

test('Add email', async ({ page }) => {
  const login = createLogin();
  await createLinkedAccount(login);
  const captures = Array.from({ length: 3 }, () => buildCapture({ state: 'sorted' }));
  await (await startApp(page)).pushRecords({ items: buildItems(), captures });
  await saveWhenShown(page, 'Not now', 'account-suggestion');

  await pressButton(page, 'Settings');
  await saveWhenShown(page, 'Synced just now', 'account-settings-anonymous');
  await pressButton(page, 'Sign out');
  await saveWhenShown(page, 'Add email first', 'account-sign-out-anonymous');
  await pressButton(page, 'Add email first');
  await saveWhenShown(page, 'Add your email', 'account-link');
  await pressButton(page, 'Send code');
  await saveWhenShown(page, 'Use at least', 'account-link-invalid');

  await fillField(page, 'Email', login.email);
  await fillField(page, 'Choose a password', login.password);
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', '000000');
  await saveWhenShown(page, 'wrong or has expired', 'account-link-wrong-code');
  await fillField(page, 'Code', await readMailedCode(login.email, 2));
  await saveWhenShown(page, 'already has an account', 'account-link-taken');
  await pressButton(page, 'Sign in and bring my things');
  await saveWhenShown(page, 'will come along', 'account-sign-in-merge');
});

test('Signing out, deleting and an ended sign-in', async ({ page, context }) => {
  const login = createLogin();
  const account = await createLinkedAccount(login);
  await account.pushRecords({ items: buildItems() });
  await signIn(page, login);
  await openTab(page, 'Items');
  await page.getByText('Book the dentist').waitFor();
  await context.setOffline(true);
  await page.getByRole('checkbox').first().click();
  await saveWhenShown(page, 'Offline', 'sync-offline');

  await pressButton(page, 'Settings');
  await saveWhenShown(page, 'waiting', 'account-settings-linked');
  await pressButton(page, 'Delete account');
  await saveWhenShown(page, 'Delete everything', 'account-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Sign out');
  await saveWhenShown(page, 'Yes, sign out', 'account-sign-out');
  await pressButton(page, 'Yes, sign out');
  await saveWhenShown(page, 'You would lose', 'account-sign-out-unpushed');
  await pressButton(page, 'Keep my changes');

  await account.sendRequest('/auth/password-reset', { email: login.email });
  const code = await readMailedCode(login.email, 2);
  await account.sendRequest('/auth/password-reset/confirm', { ...login, code });
  await context.setOffline(false);
  await saveWhenShown(page, 'Your sign-in has ended', 'account-ended');

  await signIn(page, login);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete everything');
  await saveWhenShown(page, 'Your account was deleted', 'account-deleted');
});

test('The first pull after a sign-in', async ({ page }) => {
  const login = createLogin();
  await createLinkedAccount(login);
  // A route that is never fulfilled keeps the request pending.
  await page.route(/\/sync\/pull/, () => {});
  await signIn(page, login);
  for (const tabName of ['Pick', 'Today', 'Plan', 'Items']) {
    await openTab(page, tabName);
    await page.getByRole('progressbar').filter({ visible: true }).last().waitFor();
    await saveScreenshots(page, `first-pull-${tabName.toLowerCase()}`);
  }
});

test('Sync notices', async ({ page }) => {
  const items = buildItems();
  await (await startApp(page)).pushRecords({ items });
  await openTab(page, 'Items');
  await page.route(`${getApiUrl()}/sync/push`, (route) =>
    route.fulfill({
      json: {
        rejectedRecords: [{ id: items[0].id, code: 'invalid_record' }],
        serverTime: new Date().toISOString(),
      },
    }),
  );
  await page.getByRole('checkbox', { name: /letting agent/ }).click();
  await saveWhenShown(page, 'didn’t sync', 'sync-rejected');

  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await page.reload();
  await saveWhenShown(page, 'Not synced', 'sync-failed');
  await pressButton(page, 'Not synced');
  await saveWhenShown(page, 'Try again now', 'sync-failed-dialog');
  await pressButton(page, 'Close');

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded.', 'QuotaExceededError');
    };
  });
  await page.getByRole('checkbox').first().click();
  await saveWhenShown(page, 'Can’t save on this device', 'sync-write-failed');
});
