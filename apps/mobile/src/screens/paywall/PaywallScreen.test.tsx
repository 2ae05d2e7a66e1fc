import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createProServices } from '../../../testing/createProServices';
import { pressControl, renderApp } from '../../../testing/renderApp';
import { ApiError } from '../../services/apiErrors';
import { unavailableBilling } from '../../services/device/unavailableBilling';
import { syncNow } from '../../store/sync/syncNow';

const PRO = { pro: true, plan: 'annual', expiresAt: null };
let services;

beforeEach(() => {
  services = createFakeServices();
});

async function openPaywall() {
  const app = await renderApp({ tab: 'Plan', services });
  await pressControl('See Meantime Pro');
  return app;
}

function expectReturnWithPro() {
  expect(screen.getByText('Welcome to Meantime Pro')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Nothing to plan yet' })).toBeOnTheScreen();
}

test('shows the usage against the free limits', async () => {
  services.api.account.usage.sortsUsed = 12;

  await openPaywall();

  expect(screen.getByLabelText('Sorts this month: 12 of 20')).toBeOnTheScreen();
});

test('preselects the annual plan, with its saving', async () => {
  await openPaywall();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/^Annual.*Save 33%$/);
});

test('buys the chosen plan', async () => {
  await openPaywall();

  await pressControl(/^Monthly/, 'radio');
  await pressControl('Continue');

  expect(services.api.account.entitlement.plan).toBe('monthly');
});

test('returns to the previous screen after a purchase', async () => {
  await openPaywall();

  await pressControl('Continue');

  expectReturnWithPro();
});

test('ignores a second press while purchasing', async () => {
  await openPaywall();
  services.billing.purchasePlan = jest.fn(() => new Promise(() => {}));

  await pressControl('Continue');
  await pressControl('Purchasing…');

  expect(services.billing.purchasePlan).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancel', 'Continue', 'Purchase cancelled'],
  ['fail', 'Continue', 'The purchase didn’t finish'],
  ['fail', 'Restore purchases', 'We couldn’t check your purchases'],
  ['succeed', 'Restore purchases', 'Nothing to restore'],
])('with a store set to %s, %s ends in "%s"', async (behavior, buttonName, expectedText) => {
  await openPaywall();
  services.billing.behavior = behavior;

  await pressControl(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('restores an earlier purchase', async () => {
  services.billing.entitlement = PRO;
  await openPaywall();

  await pressControl('Restore purchases');

  expectReturnWithPro();
});

test('takes no payment while the server is unreachable', async () => {
  await openPaywall();
  services.api.pullRecords = () => Promise.reject(new ApiError('unreachable'));

  await pressControl('Continue');

  expect(screen.getByText('We can’t reach Meantime')).toBeOnTheScreen();
  expect(services.billing.entitlement.pro).toBe(false);
});

test('takes no payment when another device has just bought Pro', async () => {
  await openPaywall();
  services.api.account.entitlement = PRO;

  await pressControl('Continue');

  expect(services.billing.entitlement.pro).toBe(false);
});

describe('when the store has the payment and the server does not', () => {
  beforeEach(() => {
    services.billing.purchasePlan = async () => 'purchased';
  });

  test('offers no second purchase', async () => {
    await openPaywall();

    await pressControl('Continue');

    expect(screen.getByText('Your purchase went through')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  test('returns once a pull brings Pro', async () => {
    const { store } = await openPaywall();
    await pressControl('Continue');
    services.api.account.entitlement = PRO;

    await act(() => store.dispatch(syncNow()));

    expectReturnWithPro();
  });
});

test('disables the purchase offline', async () => {
  await openPaywall();

  await act(async () => services.connectivity.setConnected(false));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('disables the purchase while the prices load', async () => {
  services.billing.behavior = 'hang';

  await openPaywall();

  expect(screen.getByLabelText('Loading the prices')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('loads the prices again after a failure', async () => {
  services.billing.behavior = 'fail';
  await openPaywall();
  services.billing.behavior = 'succeed';

  await pressControl('Try again');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('says that purchases are unavailable with the production store', async () => {
  services.billing = unavailableBilling;

  await openPaywall();

  expect(screen.getByText('Purchases aren’t available')).toBeOnTheScreen();
});

test('shows a Pro user their plan and its end', async () => {
  await renderApp({ tab: 'Plan', services: createProServices('2027-02-10T10:00:00Z') });

  await pressControl('Settings');
  await pressControl(/^Subscription/);

  expect(screen.getByText(/^Active until Wed,? 10 Feb$/)).toBeOnTheScreen();
});
