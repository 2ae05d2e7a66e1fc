import { WIDGET_DEBOUNCE_MS } from './watchWidget';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildItem, buildStep } from '../../../testing/builders';
import { createTestStore, type TestStoreOptions } from '../../../testing/createTestStore';
import { buildDeadlineFields } from '../../domain/deadlines';
import { energyChosen } from '../slices/pickSlice';
import { setStepDone, updateItem } from '../thunks/items';
import { signOut } from '../thunks/session';
import { updateSettings } from '../thunks/settings';

/** Long enough for the server's echo of an edit, which restarts the debounce. */
function waitForWidget() {
  return jest.advanceTimersByTimeAsync(2 * WIDGET_DEBOUNCE_MS);
}

async function launchWithWidget(records: TestStoreOptions['records']) {
  const testStore = await createTestStore({ records });
  await waitForWidget();
  return { ...testStore, widget: testStore.services.widget };
}

test('replaces an item once it is completed', async () => {
  const urgentItem = buildItem({ title: 'Pay the bill', priority: 1 });
  const { store, widget } = await launchWithWidget({ items: [urgentItem, buildItem()] });

  store.dispatch(updateItem({ id: urgentItem.id, status: 'done' }));
  await waitForWidget();

  expect(widget.getVisibleEntry()?.title).toBe('Water the plants');
});

test('drops an item that another device completed', async () => {
  const item = buildItem();
  const { services, widget } = await launchWithWidget({ items: [item] });

  const updatedAt = new Date().toISOString();
  services.api.account.storeRecords({ items: [{ ...item, status: 'done', updatedAt }] });
  await waitForWidget();

  expect(widget.getVisibleEntry()?.kind).toBe('invitation');
});

test('does not say "today" the next day, although the app has not run', async () => {
  const item = buildItem(buildDeadlineFields('2027-01-10', null));

  const { widget } = await launchWithWidget({ items: [item] });

  expect(widget.getVisibleEntry()?.detail).toBe('Due today');
  expect(widget.getVisibleEntry(new Date(2027, 0, 11))?.detail).toBe('Overdue');
});

test('names the weekday instead of "today" on a widget without a timeline', async () => {
  const services = createFakeServices();
  services.widget.hasTimeline = false;
  const items = [buildItem(buildDeadlineFields('2027-01-10', '17:00'))];

  await createTestStore({ services, records: { items } });
  await waitForWidget();

  expect(services.widget.getVisibleEntry()?.detail).toBe('Due Sun 17:00');
});

test('moves on to the next step', async () => {
  const item = buildItem();
  const steps = [buildStep(item), buildStep(item, { text: 'Water them', order: 1 })];
  const { store, widget } = await launchWithWidget({ items: [item], steps });

  store.dispatch(setStepDone(steps[0].id, true));
  await waitForWidget();

  expect(widget.getVisibleEntry()?.title).toBe('Water them');
});

test('follows the last energy', async () => {
  const { store, widget } = await launchWithWidget({ items: [buildItem({ energy: 'high' })] });

  store.dispatch(energyChosen('high'));
  await waitForWidget();

  expect(widget.getVisibleEntry()?.kind).toBe('pick');
});

test('follows the usual gap', async () => {
  const { store, widget } = await launchWithWidget({
    items: [buildItem({ estimatedMinutes: 30 })],
  });

  store.dispatch(updateSettings({ usualGapMinutes: 60 }));
  await waitForWidget();

  expect(widget.getVisibleEntry()?.ring).toEqual({ minutes: 30, fraction: 0.5 });
});

test('writes once for a burst of edits', async () => {
  const item = buildItem();
  const { store, widget } = await launchWithWidget({ items: [item] });
  const previousCount = widget.snapshots.length;

  for (const title of ['C', 'Ca', 'Call']) store.dispatch(updateItem({ id: item.id, title }));
  await waitForWidget();

  expect(widget.snapshots).toHaveLength(previousCount + 1);
});

test('writes a waiting change at once when the app leaves the screen', async () => {
  const item = buildItem();
  const { store, services, widget } = await launchWithWidget({ items: [item] });
  store.dispatch(updateItem({ id: item.id, status: 'done' }));

  services.appState.setActive(false);

  expect(widget.getVisibleEntry()?.kind).toBe('invitation');
});

test('keeps no item in any entry after sign-out', async () => {
  const { store, widget } = await launchWithWidget({ items: [buildItem()] });

  await store.dispatch(signOut());

  expect(widget.snapshots.at(-1)).toMatchObject([{ kind: 'invitation' }]);
});

test('uses no Picks', async () => {
  const { store, widget } = await launchWithWidget({ items: [buildItem()] });

  expect(widget.getVisibleEntry()?.kind).toBe('pick');
  expect(store.getState().records.pickEvents.size).toBe(0);
});
