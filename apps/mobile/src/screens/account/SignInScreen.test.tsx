import { act, screen } from '@testing-library/react-native';

import { FAKE_MAIL_CODE } from '../../../dev/fakes/fakeApi';
import {
  createLinkedServices,
  LOGIN,
  addLinkedAccount,
  OTHER_LOGIN,
} from '../../../testing/accounts';
import { buildItem } from '../../../testing/builders';
import { pressControl, renderApp, typeText } from '../../../testing/renderApp';
import { syncNow } from '../../store/sync/syncNow';
import { updateItem } from '../../store/thunks/items';

async function openSignIn() {
  const testStore = await renderApp({ isFirstLaunch: true, services: createLinkedServices() });
  await pressControl('Sign in');
  return testStore;
}

async function submitLogin({ email, password }) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressControl('Sign in');
}

/** Renders Welcome for a linked user whose token was refused before an edit was pushed. */
async function renderEndedSession() {
  const item = buildItem();
  const testStore = await renderApp({
    records: { items: [item] },
    services: createLinkedServices(),
  });
  testStore.services.api.account.token = 'replacement';
  await act(async () => {
    testStore.store.dispatch(updateItem({ id: item.id, title: 'Unpushed' }));
    await testStore.store.dispatch(syncNow());
  });
  await screen.findByText('Your sign-in has ended');
  return testStore;
}

test('signs in with an email that has capitals and a trailing space', async () => {
  await openSignIn();

  await submitLogin({ ...LOGIN, email: `${LOGIN.email.toUpperCase()} ` });

  expect(screen.getByRole('tab', { name: 'Capture' })).toBeSelected();
});

test('shows a wrong password beside its field', async () => {
  await openSignIn();

  await submitLogin({ ...LOGIN, password: 'wrong' });

  expect(screen.getByRole('alert')).toHaveTextContent(/don’t match an account/);
});

test('asks for a complete email before sending anything', async () => {
  const { services } = await openSignIn();
  const signIn = jest.spyOn(services.api, 'signIn');

  await submitLogin({ ...LOGIN, email: 'first@example' });

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an email like name@example.com.');
  expect(signIn).not.toHaveBeenCalled();
});

test('keeps the input when the server is unreachable', async () => {
  const { services } = await openSignIn();
  await act(async () => services.connectivity.setConnected(false));

  await submitLogin(LOGIN);

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach Meantime/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(LOGIN.password);
});

test('a password reset signs in with the new password', async () => {
  const { services } = await openSignIn();
  await typeText('Email', LOGIN.email);
  await pressControl('Forgot your password?');
  await pressControl('Send code');

  await typeText('Code', FAKE_MAIL_CODE);
  await typeText('New password', 'a new password');
  await pressControl('Save and sign in');

  expect(services.api.account.password).toBe('a new password');
  expect(screen.getByRole('tab', { name: 'Capture' })).toBeSelected();
});

describe('after a sign-in has ended', () => {
  test('Welcome names the account to sign in to', async () => {
    await renderEndedSession();

    expect(screen.getByText(/Sign in as first@example.com to carry on/)).toBeOnTheScreen();
  });

  test('a new start first says what would be lost', async () => {
    await renderEndedSession();

    await pressControl('Start afresh');

    expect(screen.getByText('You would lose 1 change')).toBeOnTheScreen();
  });

  test('another account is not signed in to when the user keeps the changes', async () => {
    const { store, services } = await renderEndedSession();
    addLinkedAccount(services);
    await pressControl('Sign in');

    await submitLogin(OTHER_LOGIN);
    await pressControl('Keep my changes');

    expect(store.getState().account.email).toBe(LOGIN.email);
  });
});
