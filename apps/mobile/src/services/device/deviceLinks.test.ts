import { Settings } from 'react-native';

import { iosLinks } from './deviceLinks';
import { PENDING_LINK_KEY } from './widget/nativeNames';
import { CAPTURE_LINK } from '../../domain/links';

// React Native publishes no test double for this module.
jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: { get: jest.fn(), set: jest.fn(), watchKeys: jest.fn() },
}));

let userDefaults: Record<string, unknown>;
let notifyWatcher: () => void;

beforeEach(() => {
  userDefaults = {};
  jest.mocked(Settings.get).mockImplementation((key) => userDefaults[key]);
  jest.mocked(Settings.set).mockImplementation((values) => Object.assign(userDefaults, values));
  jest.mocked(Settings.watchKeys).mockImplementation((_keys, callback) => {
    notifyWatcher = callback;
    return 0;
  });
});

test('the control’s link is the initial URL of a cold start', async () => {
  userDefaults[PENDING_LINK_KEY] = CAPTURE_LINK;

  expect(await iosLinks.getInitialUrl()).toBe(CAPTURE_LINK);
});

test('the control’s link does not open again at the next launch', async () => {
  userDefaults[PENDING_LINK_KEY] = CAPTURE_LINK;
  await iosLinks.getInitialUrl();

  expect(await iosLinks.getInitialUrl()).toBeFalsy();
});

test('the control’s link reaches a subscriber while the app runs', () => {
  const listener = jest.fn();
  iosLinks.subscribe(listener);

  userDefaults[PENDING_LINK_KEY] = CAPTURE_LINK;
  notifyWatcher();

  expect(listener.mock.calls).toEqual([[CAPTURE_LINK]]);
});

test('a link that arrived just before the subscription is reported', () => {
  const listener = jest.fn();
  userDefaults[PENDING_LINK_KEY] = CAPTURE_LINK;

  iosLinks.subscribe(listener);

  expect(listener.mock.calls).toEqual([[CAPTURE_LINK]]);
});
