import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildItem, buildPickEvent, buildPlace, buildStep } from '../../../testing/builders';
import { createProServices } from '../../../testing/createProServices';
import { pressControl, renderApp, restartApp } from '../../../testing/renderApp';
import { ApiError } from '../../services/apiErrors';
import { selectItems } from '../../store/selectors/records';

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

test('acceptance 1: a fresh start shows Capture, no items, and the chosen gap', async () => {
  const { store } = await renderApp({ isFirstLaunch: true });

  await pressControl('Start');
  await pressControl(/30 minutes/, 'radio');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Capture' })).toBeOnTheScreen();
  expect(selectItems(store.getState())).toEqual([]);
  await pressControl('Settings');
  expect(screen.getByRole('button', { name: 'Usual gap, 30 min' })).toBeOnTheScreen();
});

test('changes the usual gap', async () => {
  await openSettings();

  await pressControl(/^Usual gap/);
  await pressControl(/60 minutes/, 'radio');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Usual gap, 1 h' })).toBeOnTheScreen();
});

test('changes the morning plan time', async () => {
  await openSettings();

  await pressControl('Morning plan, 07:30');
  await pressControl('toggle keyboard');
  fireEvent.changeText(screen.getByDisplayValue('07'), '06');
  await pressControl('Set time');

  expect(screen.getByRole('button', { name: 'Morning plan, 06:30' })).toBeOnTheScreen();
});

test.each([
  ['Subscription, Free', createFakeServices],
  ['Subscription, Pro', createProServices],
])('shows "%s"', async (name, createServices) => {
  await openSettings({ services: createServices() });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('hands the chosen appearance to the platform, also after a restart', async () => {
  const services = { ...createFakeServices(), setPlatformAppearance: jest.fn() };
  const app = await openSettings({ services });
  await pressControl('Appearance, System');
  await pressControl('Dark', 'radio');
  services.setPlatformAppearance.mockClear();

  await restartApp(app);

  expect(services.setPlatformAppearance).toHaveBeenLastCalledWith('dark');
});

describe('export', () => {
  async function exportRecords(records) {
    const { services } = await openSettings({ records });
    await pressControl('Export my things');
    return services.fileSharing.sharedFiles[0];
  }

  test('shares the records and settings as a dated JSON file', async () => {
    const item = buildItem();
    const records = { items: [item], steps: [buildStep(item)], places: [buildPlace()] };

    const { fileName, json } = await exportRecords(records);

    expect(fileName).toBe('meantime-2027-01-10.json');
    expect(JSON.parse(json)).toMatchObject({ ...records, account: { usualGapMinutes: 15 } });
  });

  test('leaves out a deleted item and its steps', async () => {
    const item = buildItem({ deletedAt: '2027-01-09T09:00:00Z' });

    const { json } = await exportRecords({ items: [item], steps: [buildStep(item)] });

    expect(JSON.parse(json)).toMatchObject({ items: [], steps: [] });
  });

  test('includes the Pick events that only the server keeps', async () => {
    const pickEvents = [buildPickEvent({ at: '2026-06-01T09:00:00Z' }), buildPickEvent()];

    const { json } = await exportRecords({ pickEvents });

    expect(JSON.parse(json)).toMatchObject({ pickEvents, isPickHistoryComplete: true });
  });

  test('shares the records on the device while offline', async () => {
    const items = [buildItem()];
    const { services } = await openSettings({ records: { items } });
    services.api.pullRecords = () => Promise.reject(new ApiError('unreachable'));

    await pressControl('Export my things');

    const { json } = services.fileSharing.sharedFiles[0];
    expect(JSON.parse(json)).toMatchObject({ items, isPickHistoryComplete: false });
  });

  test('says that older Picks are missing while offline', async () => {
    const { services } = await openSettings();
    services.api.pullRecords = () => Promise.reject(new ApiError('unreachable'));

    await pressControl('Export my things');

    expect(screen.getByText(/without Picks from before last month/)).toBeOnTheScreen();
  });

  test('says so when the file cannot be written', async () => {
    const { services } = await openSettings();
    services.fileSharing.shareJsonFile = () => Promise.reject(new Error('ENOSPC'));

    await pressControl('Export my things');

    expect(screen.getByText(/We couldn’t export your things/)).toBeOnTheScreen();
  });
});
