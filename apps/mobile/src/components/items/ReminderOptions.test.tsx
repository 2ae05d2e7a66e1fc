import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildItem } from '../../../testing/builders';
import { advanceTime, pressControl, renderApp } from '../../../testing/renderApp';
import { selectItem } from '../../store/selectors/records';

const MINUTE = 60_000;
const datedItem = buildItem({ title: 'Call the plumber', deadline: '2027-01-11T17:00:00Z' });
const remindedItem = { ...datedItem, reminder: 'at' };

async function launchApp(item, notifierFields, tab) {
  const services = { ...createFakeServices(), openSystemSettings: jest.fn() };
  Object.assign(services.notifier, notifierFields);
  const { store } = await renderApp({ tab, records: { items: [item] }, services });
  return { ...services, getSaved: () => selectItem(store.getState(), item.id) };
}

async function openItem(item, notifierFields = {}) {
  const app = await launchApp(item, notifierFields, 'Items');
  await pressControl(/^Call the plumber/);
  return app;
}

describe('acceptance 8', () => {
  async function setReminderInTwoMinutes() {
    const { notifier } = await openItem({ ...datedItem, deadline: null });
    await pressControl('Has a deadline', 'switch');
    await pressControl('At time', 'radio');
    await pressControl('toggle keyboard');
    fireEvent.changeText(screen.getByDisplayValue('11'), '10');
    fireEvent.changeText(screen.getByDisplayValue('00'), '02');
    await pressControl('Set time');
    return notifier;
  }

  test('a notification arrives at the deadline', async () => {
    const notifier = await setReminderInTwoMinutes();

    await advanceTime(2 * MINUTE);
    notifier.showDueReminders();

    expect(notifier.shownReminders).toMatchObject([
      { title: 'Call the plumber', at: new Date('2027-01-10T10:02:00Z') },
    ]);
  });

  test('marking the item done prevents it', async () => {
    const notifier = await setReminderInTwoMinutes();

    await pressControl('Mark done');
    await advanceTime(2 * MINUTE);
    notifier.showDueReminders();

    expect(notifier.shownReminders).toEqual([]);
  });
});

test('the first reminder asks for permission, and is scheduled', async () => {
  const { notifier } = await openItem(datedItem, { permission: 'undetermined' });

  await pressControl('1 hour before', 'radio');

  expect(notifier.promptCount).toBe(1);
  expect(notifier.scheduledReminders).toHaveLength(1);
});

test('a refused prompt leaves the reminder off', async () => {
  const app = await openItem(datedItem, { permission: 'undetermined', promptAnswer: 'denied' });

  await pressControl('At time', 'radio');

  expect(app.getSaved().reminder).toBe('none');
});

test('denied permission disables the options, and leads to the system settings', async () => {
  const { openSystemSettings } = await openItem(datedItem, { permission: 'denied' });

  await pressControl('Open settings');

  expect(screen.getByRole('radio', { name: 'At time' })).toBeDisabled();
  expect(openSystemSettings).toHaveBeenCalled();
});

test('a reminder can be turned off without permission', async () => {
  const { getSaved } = await openItem(remindedItem, { permission: 'denied' });

  await pressControl('None', 'radio');

  expect(getSaved().reminder).toBe('none');
});

test('a browser says that the page has to stay open', async () => {
  await openItem(remindedItem, { needsOpenPage: true });

  expect(screen.getByText(/need this page to stay open/)).toBeOnTheScreen();
});

test('a browser without notifications says where reminders work', async () => {
  await openItem(remindedItem, { isSupported: false, permission: 'denied' });

  expect(screen.getByText(/Use the app or a computer/)).toBeOnTheScreen();
});

test('Today offers to allow a reminder that another device set', async () => {
  const { notifier } = await launchApp(remindedItem, { permission: 'undetermined' }, 'Today');

  await pressControl(/1 reminder can’t reach you here/);

  expect(notifier.scheduledReminders).toHaveLength(1);
  expect(screen.queryByText(/can’t reach you here/)).not.toBeOnTheScreen();
});

test('the first timer asks for permission', async () => {
  const { notifier } = await launchApp(datedItem, { permission: 'undetermined' }, 'Pick');
  await pressControl('Pick for me');

  await pressControl('Do it');

  expect(notifier.scheduledReminders).toMatchObject([{ title: 'Time’s up' }]);
});

describe('a tap on the notification', () => {
  test('opens the item', async () => {
    const { notifier } = await launchApp(remindedItem, {});

    await act(async () => notifier.tapReminder(remindedItem.id));

    expect(screen.getByDisplayValue('Call the plumber')).toBeOnTheScreen();
  });

  test('opens the item from a cold start', async () => {
    const services = createFakeServices();
    services.notifier.tapReminder(remindedItem.id);

    await renderApp({ records: { items: [remindedItem] }, services });

    expect(screen.getByDisplayValue('Call the plumber')).toBeOnTheScreen();
  });
});
