/** Native libraries are replaced by the test doubles that they publish. Our own code never is. */
import { Platform } from 'react-native';
import { version as reactNativeVersion } from 'react-native/package.json';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup names an export that this release lacks; this is its other half.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

setUpTests();

// The preset reports version 1000, for which React Navigation uses an API that it avoids on a phone.
const [major, minor, patch] = reactNativeVersion.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

/** Sunday 10 January 2027, 10:00 local time. */
const TEST_START = new Date(2027, 0, 10, 10);

// While a test file loads, its constants and tables see the same date. Timers stay real until the
// first test, because libraries keep the timer functions that they find when they load.
jest.useFakeTimers({
  now: TEST_START,
  doNotFake: [
    'nextTick',
    'queueMicrotask',
    'performance',
    'requestAnimationFrame',
    'cancelAnimationFrame',
    'setImmediate',
    'clearImmediate',
    'setInterval',
    'clearInterval',
    'setTimeout',
    'clearTimeout',
  ],
});

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START, doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterEach(() => {
  jest.clearAllTimers();
});
