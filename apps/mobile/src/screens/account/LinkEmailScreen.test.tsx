import { screen } from '@testing-library/react-native';

import { FAKE_MAIL_CODE } from '../../../dev/fakes/fakeApi';
import { addLinkedAccount, LOGIN, OTHER_LOGIN } from '../../../testing/accounts';
import { buildItem } from '../../../testing/builders';
import { pressControl, renderApp, typeText } from '../../../testing/renderApp';

async function requestCode({ email, password }) {
  const testStore = await renderApp({ records: { items: [buildItem()] } });
  await pressControl('Settings');
  await pressControl('Add email');
  await typeText('Email', email);
  await typeText('Choose a password', password);
  await pressControl('Send code');
  return testStore;
}

test('a pasted code with a space links the email', async () => {
  await requestCode(LOGIN);

  await typeText('Code', '123 456');

  expect(await screen.findByText(LOGIN.email)).toBeOnTheScreen();
});

test('a short password is refused with the minimum length', async () => {
  await requestCode({ ...LOGIN, password: 'short' });

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
});

test('a wrong code is explained', async () => {
  await requestCode(LOGIN);

  await typeText('Code', '000000');

  expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
});

test('a code that is still being typed shows no error', async () => {
  await requestCode(LOGIN);
  await typeText('Code', '000000');

  await typeText('Code', '123');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a code pasted after a wrong one replaces it', async () => {
  const { store } = await requestCode(LOGIN);
  await typeText('Code', '000000');

  await typeText('Code', `000000${FAKE_MAIL_CODE}`);

  expect(store.getState().account.email).toBe(LOGIN.email);
});

test('Back returns from the code to the typed email', async () => {
  await requestCode(LOGIN);

  await pressControl('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(LOGIN.email);
});

test('an email that has an account leads to a sign-in that brings the items along', async () => {
  const { services } = await requestCode(OTHER_LOGIN);
  addLinkedAccount(services);

  await typeText('Code', FAKE_MAIL_CODE);
  await pressControl('Sign in and bring my things');

  expect(screen.getByText('Your 1 item will come along')).toBeOnTheScreen();
});
