import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildItem } from '../../../testing/builders';
import { createTestStore, launchStore, stopStore } from '../../../testing/createTestStore';
import { setTimezone } from '../../../testing/timezone';
import { timerPaused, timerResumed, timerStopped } from '../slices/timerSlice';
import { syncNow } from '../sync/syncNow';
import { deleteItem, updateItem } from '../thunks/items';
import { deleteAccount, signOut } from '../thunks/session';
import { startTimer } from '../thunks/timer';

const MINUTE = 60_000;
const DEADLINE = '2027-01-12T17:00:00.000Z';
const item = buildItem({ title: 'Call the plumber', deadline: DEADLINE, reminder: 'at' });

/** `getReminders` waits for the watcher, and returns what the system then holds. */
async function launchWith(items, services = createFakeServices()) {
  const { store } = await createTestStore({ records: { items }, services });
  async function getReminders() {
    await jest.advanceTimersByTimeAsync(0);
    return services.notifier.scheduledReminders;
  }
  await getReminders();
  return { store, services, getReminders };
}

function returnToForeground({ appState }) {
  appState.setActive(false);
  appState.setActive(true);
}

test.each([
  ['at', '2027-01-12T17:00:00Z', 'Due now'],
  ['1h', '2027-01-12T16:00:00Z', 'Due today at 17:00'],
  ['1d', '2027-01-11T17:00:00Z', 'Due tomorrow at 17:00'],
])('schedules the reminder "%s" for %s, saying "%s"', async (reminder, at, body) => {
  const { getReminders } = await launchWith([{ ...item, reminder }]);

  expect(await getReminders()).toEqual([
    { itemId: item.id, at: new Date(at), title: 'Call the plumber', body },
  ]);
});

test('"1 day before" keeps the clock time across a clock change', async () => {
  setTimezone('America/New_York');
  const deadline = '2027-03-14T09:00:00-04:00';

  const { getReminders } = await launchWith([{ ...item, deadline, reminder: '1d' }]);

  expect(await getReminders()).toMatchObject([{ at: new Date('2027-03-13T09:00:00-05:00') }]);
});

test('does not schedule a reminder whose time has passed', async () => {
  const { getReminders } = await launchWith([{ ...item, deadline: '2027-01-10T09:59:00Z' }]);

  expect(await getReminders()).toEqual([]);
});

test.each([
  [{ deadline: '2027-01-13T08:00:00Z' }, { at: new Date('2027-01-13T08:00:00Z') }],
  [{ title: 'Call the electrician' }, { title: 'Call the electrician' }],
])('replaces the reminder after the edit %j', async (changes, expected) => {
  const { store, getReminders } = await launchWith([item]);

  store.dispatch(updateItem({ id: item.id, ...changes }));

  expect(await getReminders()).toMatchObject([expected]);
});

test('calls the system for nothing after an unrelated edit', async () => {
  const { store, services, getReminders } = await launchWith([item]);
  const callCount = services.notifier.calls.length;

  store.dispatch(updateItem({ id: item.id, priority: 1 }));
  await getReminders();

  expect(services.notifier.calls).toHaveLength(callCount);
});

describe('leaves nothing scheduled', () => {
  test.each([
    ['completing', () => updateItem({ id: item.id, status: 'done' })],
    ['archiving', () => updateItem({ id: item.id, status: 'archived' })],
    ['clearing the deadline', () => updateItem({ id: item.id, deadline: null })],
    ['moving it into the past', () => updateItem({ id: item.id, deadline: '2027-01-09T08:00Z' })],
    ['deleting', () => deleteItem(item.id)],
    ['signing out', signOut],
    ['deleting the account', deleteAccount],
  ])('after %s', async (_name, createThunk) => {
    const { store, getReminders } = await launchWith([item]);

    await store.dispatch(createThunk());

    expect(await getReminders()).toEqual([]);
  });

  test.each([{ status: 'done' }, { status: 'archived' }, { deletedAt: '2027-01-10T09:00:00Z' }])(
    'after pulling %j',
    async (changes) => {
      const { store, services, getReminders } = await launchWith([item]);
      const updatedAt = new Date().toISOString();

      services.api.account.storeRecords({ items: [{ ...item, ...changes, updatedAt }] });
      await store.dispatch(syncNow());

      expect(await getReminders()).toEqual([]);
    },
  );

  test('of an earlier launch that the records no longer ask for', async () => {
    const { store, services, getReminders } = await launchWith([]);
    await stopStore(store);
    await services.notifier.scheduleReminder(item.id, new Date(DEADLINE), { title: '', body: '' });

    await launchStore(services);

    expect(await getReminders()).toEqual([]);
  });
});

test('removes shown reminders at sign-out', async () => {
  const { store, services } = await launchWith([item]);
  jest.setSystemTime(new Date(DEADLINE));
  services.notifier.showDueReminders();

  await store.dispatch(signOut());

  expect(services.notifier.shownReminders).toEqual([]);
});

test('keeps a reminder that the system is late to show', async () => {
  const { services, getReminders } = await launchWith([item]);

  jest.setSystemTime(Date.parse(DEADLINE) + MINUTE);
  returnToForeground(services);

  expect(await getReminders()).toHaveLength(1);
});

test('schedules once permission was granted in the system settings', async () => {
  const services = createFakeServices();
  services.notifier.permission = 'denied';
  const { getReminders } = await launchWith([item], services);

  services.notifier.permission = 'granted';
  returnToForeground(services);

  expect(await getReminders()).toHaveLength(1);
});

describe('with 600 reminders', () => {
  const items = Array.from({ length: 600 }, (_, index) =>
    buildItem({
      deadline: new Date(Date.parse(DEADLINE) + index * MINUTE).toISOString(),
      reminder: 'at',
    }),
  );
  const listIds = (reminders) => reminders.map(({ itemId, id }) => itemId ?? id).sort();

  test('schedules the soonest 60', async () => {
    const { getReminders } = await launchWith([...items].reverse());

    expect(listIds(await getReminders())).toEqual(listIds(items.slice(0, 60)));
  });

  test('schedules later ones on foreground', async () => {
    const { services, getReminders } = await launchWith(items);
    jest.setSystemTime(new Date(items[9].deadline));
    services.notifier.showDueReminders();

    returnToForeground(services);

    expect(listIds(await getReminders())).toEqual(listIds(items.slice(10, 70)));
  });
});

describe('the timer', () => {
  async function launchWithTimer() {
    const task = buildItem({ title: 'Water the plants' });
    const app = await launchWith([task]);
    const request = { itemId: task.id, stepId: null, durationMinutes: 10, pickInputs: null };
    app.store.dispatch(startTimer(request));
    await app.getReminders();
    return app;
  }

  test('has a notification at its end', async () => {
    const { getReminders } = await launchWithTimer();

    expect(await getReminders()).toMatchObject([
      { at: new Date('2027-01-10T10:10:00Z'), title: 'Time’s up', body: 'Water the plants' },
    ]);
  });

  test.each([
    ['paused', () => timerPaused(Date.now())],
    ['stopped', () => timerStopped()],
  ])('has none once it is %s', async (_name, createAction) => {
    const { store, getReminders } = await launchWithTimer();

    store.dispatch(createAction());

    expect(await getReminders()).toEqual([]);
  });

  test('notifies later by the length of a pause', async () => {
    const { store, getReminders } = await launchWithTimer();

    store.dispatch(timerPaused(Date.now()));
    store.dispatch(timerResumed(Date.now() + 3 * MINUTE));

    expect(await getReminders()).toMatchObject([{ at: new Date('2027-01-10T10:13:00Z') }]);
  });
});
