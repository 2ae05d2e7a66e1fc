import { createBrowserNotifier } from './browserNotifier';

const DAY = 86_400_000;
const TEXT = { title: 'Renew the passport', body: 'Due now' };

beforeEach(() => {
  globalThis.Notification = Object.assign(jest.fn(), { permission: 'granted' });
});

afterEach(() => {
  delete globalThis.Notification;
});

test('holds a reminder that is beyond the longest timeout', async () => {
  await createBrowserNotifier().scheduleReminder('id', new Date(Date.now() + 40 * DAY), TEXT);

  jest.advanceTimersByTime(60_000);

  expect(Notification).not.toHaveBeenCalled();
});

test('shows a reminder that came due while the computer slept, once', async () => {
  await createBrowserNotifier().scheduleReminder('id', new Date(Date.now() + DAY), TEXT);

  jest.setSystemTime(Date.now() + 2 * DAY);
  jest.advanceTimersByTime(120_000);

  expect(Notification).toHaveBeenCalledTimes(1);
});

test('reports a browser without the Notification API as denied', async () => {
  delete globalThis.Notification;

  expect(await createBrowserNotifier().requestPermission()).toBe('denied');
});

test('is unsupported where the Notification constructor throws', () => {
  Notification.permission = 'default';
  Notification.mockImplementation(() => {
    throw new TypeError('Illegal constructor.');
  });

  expect(createBrowserNotifier().isSupported).toBe(false);
});
