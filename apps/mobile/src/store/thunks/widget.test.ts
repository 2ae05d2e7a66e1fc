import { refreshInBackground } from './widget';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { buildDailyPlan, buildItem, buildPlanEntry } from '../../../testing/builders';
import { createProServices } from '../../../testing/createProServices';
import { seedServices, stopStore } from '../../../testing/createTestStore';
import { createStore } from '../createStore';
import { loadStore } from '../persistence/loadStore';

/** As the system runs the task while the app is closed: in a new process, which then ends. */
async function runBackgroundTask(services: FakeServices) {
  services.appState.setActive(false);
  const store = createStore(services);
  await store.dispatch(refreshInBackground());
  await stopStore(store);
}

async function seedProAccount() {
  const item = buildItem();
  const services = createProServices();
  await seedServices(services, { items: [item] });
  const plan = buildDailyPlan({ entries: [buildPlanEntry(item)] });
  services.api.createPlan = jest.fn().mockResolvedValue(plan);
  return { services, plan };
}

test('draws the stored items while offline', async () => {
  const services = createFakeServices();
  await seedServices(services, { items: [buildItem({ title: 'Pay the bill' })] });
  services.connectivity.setConnected(false);

  await runBackgroundTask(services);

  expect(services.widget.getVisibleEntry()?.title).toBe('Pay the bill');
});

test('draws an item that another device added', async () => {
  const services = createFakeServices();
  await seedServices(services, {});
  services.api.account.storeRecords({ items: [buildItem({ title: 'Book the dentist' })] });

  await runBackgroundTask(services);

  expect(services.widget.getVisibleEntry()?.title).toBe('Book the dentist');
});

test('stores the day’s plan after the morning time', async () => {
  const { services, plan } = await seedProAccount();
  await runBackgroundTask(services);
  services.connectivity.setConnected(false);

  const store = createStore(services);
  await store.dispatch(loadStore());

  expect(store.getState().records.dailyPlans.get(plan.id)).toEqual(plan);
});

test('asks for no plan before the morning time', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 7));
  const { services } = await seedProAccount();

  await runBackgroundTask(services);

  expect(services.api.createPlan).not.toHaveBeenCalled();
});

test('draws the invitation before Start has been tapped', async () => {
  const services = createFakeServices();

  await runBackgroundTask(services);

  expect(services.widget.getVisibleEntry()?.kind).toBe('invitation');
});
