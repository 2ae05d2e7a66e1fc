import { act, screen } from '@testing-library/react-native';

import { buildItem, buildStep } from '../../../testing/builders';
import { pressControl, renderApp } from '../../../testing/renderApp';
import { recordsReceived } from '../../store/slices/recordsSlice';

const MINUTE = 60_000;
const item = buildItem({ title: 'Email the landlord' });
const steps = [
  buildStep(item, { order: 0, text: 'Find the lease', minutes: 10 }),
  buildStep(item, { order: 1, text: 'Write the email', minutes: 5 }),
];

async function startTimer() {
  const app = await renderApp({ tab: 'Pick', records: { items: [item], steps } });
  await pressControl('Pick for me');
  await pressControl('Do it');
  return app;
}

/** Moves the clock without firing the timers in between, as when the app is in the background. */
async function skipMinutes(minutes) {
  jest.setSystemTime(Date.now() + minutes * MINUTE - 1000);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('counts down by the clock while the app is suspended', async () => {
  await startTimer();

  await skipMinutes(4);

  expect(screen.getByText('6:00')).toBeOnTheScreen();
});

test('leaves out the time spent paused', async () => {
  await startTimer();
  await pressControl('Pause');
  await skipMinutes(4);

  await pressControl('Resume');
  await skipMinutes(1);

  expect(screen.getByText('9:00')).toBeOnTheScreen();
});

test('adds five minutes', async () => {
  await startTimer();

  await pressControl('Add 5 minutes');

  expect(screen.getByText('15:00')).toBeOnTheScreen();
});

test('signals its end with haptics', async () => {
  const { services } = await startTimer();
  await pressControl('Minimize timer');

  await act(async () => jest.advanceTimersByTime(10 * MINUTE));

  expect(services.haptics.signals).toEqual(['success']);
});

test('shows as a bar when minimized', async () => {
  await startTimer();

  await pressControl('Minimize timer');

  expect(
    await screen.findByRole('button', { name: 'Open timer: Find the lease' }),
  ).toBeOnTheScreen();
});

test('offers the next thing for the time that is left after Done', async () => {
  await startTimer();
  await skipMinutes(8);

  await pressControl('Done');

  expect(await screen.findByRole('button', { name: 'Time, 7 min' })).toBeOnTheScreen();
  expect(screen.getByText('Write the email')).toBeOnTheScreen();
});

test('returns to the inputs after Done when the gap is used up', async () => {
  await startTimer();
  await skipMinutes(14);

  await pressControl('Done');

  expect(await screen.findByRole('button', { name: 'Pick for me' })).toBeOnTheScreen();
});

test('records that the step was shown, started and done', async () => {
  const { store } = await startTimer();

  await pressControl('Done');

  const events = [...store.getState().records.pickEvents.values()];
  expect(
    events.filter(({ stepId }) => stepId === steps[0].id).map(({ outcome }) => outcome),
  ).toEqual(['shown', 'started', 'done']);
});

test('leaves the step open when stopped', async () => {
  const { store } = await startTimer();

  await pressControl('Stop');

  expect(store.getState().timer.current).toBeNull();
  expect(store.getState().records.steps.get(steps[0].id).done).toBe(false);
});

test('stops when its item is deleted on another device', async () => {
  const { store } = await startTimer();
  const deletedItem = { ...item, deletedAt: new Date().toISOString() };

  await act(async () => store.dispatch(recordsReceived({ items: [deletedItem] })));

  expect(store.getState().timer.current).toBeNull();
});
