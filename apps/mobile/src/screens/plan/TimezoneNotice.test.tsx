import { screen } from '@testing-library/react-native';

import { createProServices } from '../../../testing/createProServices';
import { advanceTime, pressControl, renderApp } from '../../../testing/renderApp';

const NOTICE = /Use this device’s time zone/;
const SYNC_TIMEOUT_MS = 5000;

async function openPlan(accountTimezone) {
  const services = createProServices();
  services.api.account.user.timezone = accountTimezone;
  await renderApp({ tab: 'Plan', services });
  return services.api.account;
}

test('replaces the account’s timezone with the device’s', async () => {
  const account = await openPlan('Asia/Tokyo');

  await pressControl(NOTICE);
  await advanceTime(SYNC_TIMEOUT_MS);

  expect(account.user.timezone).toBe('UTC');
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('is hidden when the two timezones show the same time', async () => {
  await openPlan('Etc/GMT');

  expect(screen.queryByText(NOTICE)).toBeNull();
});
