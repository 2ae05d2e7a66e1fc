import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { Account } from './account';
import { pressButton } from './fixtures';
import { waitForWrites } from './storageWrites';
import type { AuthResponse } from '../../apps/mobile/src/api/generated';

export interface Login {
  email: string;
  password: string;
}

const visitor = new Account('');

export function createLogin(): Login {
  return { email: `${randomUUID().slice(0, 8)}@example.com`, password: 'correct horse' };
}

/** Returns the code in mail number `mailCount` to `email`, once the server has sent it. */
export async function readMailedCode(email: string, mailCount = 1): Promise<string> {
  const listMails = (): Promise<{ text: string }[]> =>
    visitor.sendRequest(`/dev/mail?to=${encodeURIComponent(email)}`);
  await expect.poll(listMails).toHaveLength(mailCount);
  return /\d{6}/.exec((await listMails()).at(-1)?.text ?? '')?.[0] ?? '';
}

/** Creates, over HTTP, an account that signs in with `login`. */
export async function createLinkedAccount(login: Login): Promise<Account> {
  const { token } = await visitor.sendRequest<AuthResponse>('/auth/anonymous', { timezone: 'UTC' });
  const account = new Account(token);
  await account.sendRequest('/auth/link', login);
  const code = await readMailedCode(login.email);
  const linked = await account.sendRequest<AuthResponse>('/auth/link/confirm', { code });
  return new Account(linked.token);
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Fills in and submits the open Sign in screen. */
export async function submitSignIn(page: Page, { email, password }: Login): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

/** Signs in from Welcome, and waits for the tabs. */
export async function signIn(page: Page, login: Login): Promise<void> {
  await page.goto('/sign-in');
  await submitSignIn(page, login);
  await expect(page.getByRole('tab', { name: 'Capture' })).toBeVisible();
  await waitForWrites(page);
}

/** Goes from a tab to the code step of Add email. */
export async function requestLinkCode(page: Page, { email, password }: Login): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Add email');
  await fillField(page, 'Email', email);
  await fillField(page, 'Choose a password', password);
  await pressButton(page, 'Send code');
}
