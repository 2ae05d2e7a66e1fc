import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, openTab, pressButton, restartApp, startApp, test } from './support/fixtures';
import {
  createLinkedAccount,
  createLogin,
  fillField,
  readMailedCode,
  requestLinkCode,
  signIn,
  submitSignIn,
} from './support/login';
import { DEFAULT_CATEGORIES } from '../apps/mobile/src/domain/defaultCategories';
import { buildItem } from '../apps/mobile/testing/builders';

async function expectItem(page, title) {
  await openTab(page, 'Items');
  await expect(page.getByText(title, { exact: true })).toBeVisible();
}

async function resetPassword(page, { email, password }) {
  await page.goto('/');
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', await readMailedCode(email, 2));
  await fillField(page, 'New password', password);
  await pressButton(page, 'Save and sign in');
}

test('a 100-byte password and an email with capitals and a space link and sign in', async ({
  page,
  otherDevice,
}) => {
  const login = { email: `${createLogin().email.toUpperCase()} `, password: 'é'.repeat(50) };
  const account = await startApp(page);
  await account.pushRecords({ items: [buildItem({ title: 'Fix the gate' })] });

  await requestLinkCode(page, login);
  await fillField(page, 'Code', await readMailedCode(login.email));
  await expect(page.getByText('Sign in with this email on your other devices.')).toBeVisible();
  await signIn(otherDevice, login);

  await expectItem(otherDevice, 'Fix the gate');
});

test('linking in one tab keeps another tab signed in', async ({ page, context }) => {
  const login = createLogin();
  await startApp(page);
  const otherTab = await context.newPage();
  await otherTab.goto('/settings');

  await requestLinkCode(page, login);
  await fillField(page, 'Code', await readMailedCode(login.email));
  await expect(page.getByText('Sign in with this email on your other devices.')).toBeVisible();

  await restartApp(otherTab);
  await expect(otherTab.getByText(login.email)).toBeVisible();
});

test('a tab whose token is refused before the linking tab has the new one stays on its screen', async ({
  page,
  context,
}) => {
  const login = createLogin();
  await context.clock.install();
  await startApp(page);
  const otherTab = await context.newPage();
  await otherTab.goto('/settings');
  await expect(otherTab.getByText(/^Synced/)).toBeVisible();
  await requestLinkCode(page, login);
  const refusal = otherTab.waitForResponse((response) => response.status() === 401);
  await page.route('**/auth/link/confirm', async (route) => {
    // Otherwise the other tab's wait for the token could time out on a slow machine.
    await context.clock.pauseAt(Date.now() + 60_000);
    const response = await route.fetch();
    await refusal;
    await context.clock.runFor(1_000);
    await route.fulfill({ response });
  });

  await fillField(page, 'Code', await readMailedCode(login.email));

  await expect(otherTab.getByText(login.email)).toBeVisible();
});

test('an email that has an account leads to a sign-in that merges the items', async ({ page }) => {
  const login = createLogin();
  const existingAccount = await createLinkedAccount(login);
  await existingAccount.pushRecords({ items: [buildItem({ title: 'From before' })] });
  await (await startApp(page)).pushRecords({ items: [buildItem({ title: 'From today' })] });
  await expectItem(page, 'From today');

  await requestLinkCode(page, login);
  await fillField(page, 'Code', await readMailedCode(login.email, 2));
  await pressButton(page, 'Sign in and bring my things');
  await expect(page.getByText('Welcome back')).toBeVisible();
  await submitSignIn(page, login);

  await expectItem(page, 'From before');
  await expect
    .poll(async () => (await existingAccount.pullRecords()).items.map(({ title }) => title).sort())
    .toEqual(['From before', 'From today']);
});

test('a sign-in deletes the anonymous account that it merged', async ({ page }) => {
  const login = createLogin();
  await createLinkedAccount(login);
  const anonymousAccount = await startApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Add email');
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Welcome back')).toBeVisible();

  await submitSignIn(page, login);

  await expect.poll(() => anonymousAccount.pullRecords().catch(String)).toContain('invalid_token');
});

test('a new device that signs in leaves renamed categories and the settings as they are', async ({
  page,
}) => {
  const login = createLogin();
  const account = await createLinkedAccount(login);
  const updatedAt = new Date().toISOString();
  await account.sendRequest('/sync/push', {
    categories: [{ ...DEFAULT_CATEGORIES[0], name: 'Studio', updatedAt }],
    user: { usualGapMinutes: 60, updatedAt },
  });
  await startApp(page, 5);

  await signIn(page, login);
  await pressButton(page, 'Settings');
  await expect(page.getByText('Synced just now')).toBeVisible();

  const { categories, user } = await account.pullRecords();
  expect(categories.map(({ name }) => name)).toContain('Studio');
  expect([categories.length, user.usualGapMinutes, user.timezone]).toEqual([8, 60, 'UTC']);
});

test('a password reset signs this device in and the other one out', async ({
  page,
  otherDevice,
}) => {
  const login = createLogin();
  await createLinkedAccount(login);
  await signIn(otherDevice, login);

  await resetPassword(page, { ...login, password: 'a new password' });

  await expect(page.getByRole('tab', { name: 'Capture' })).toBeVisible();
  await expect(otherDevice.getByText('Your sign-in has ended')).toBeVisible();
});

test('signing out and in again brings the items back', async ({ page }) => {
  const login = createLogin();
  const account = await createLinkedAccount(login);
  await account.pushRecords({ items: [buildItem({ title: 'Fix the gate' })] });
  await signIn(page, login);
  await expectItem(page, 'Fix the gate');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await pressButton(page, 'Sign in');
  await submitSignIn(page, login);

  await expectItem(page, 'Fix the gate');
});

test('deleting the account erases it on the other device too', async ({ page, otherDevice }) => {
  const login = createLogin();
  const account = await createLinkedAccount(login);
  await signIn(page, login);
  await signIn(otherDevice, login);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete everything');

  await expect(otherDevice.getByText('Your account was deleted')).toBeVisible();
  await expect(account.pullRecords()).rejects.toThrow('account_deleted');
});

test('the Back button leads from a reloaded Sign in to Welcome', async ({ page }) => {
  await page.goto('/sign-in');

  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('the code step of a password reset passes the WCAG checks', async ({ page }) => {
  await page.goto('/reset-password');
  await fillField(page, 'Email', createLogin().email);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();

  await expectNoAccessibilityViolations(page);
});
