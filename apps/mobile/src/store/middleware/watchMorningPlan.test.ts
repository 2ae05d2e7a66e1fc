import { buildDailyPlan, buildItem, buildPlanEntry } from '../../../testing/builders';
import { createProServices } from '../../../testing/createProServices';
import { createTestStore, restartTestStore } from '../../../testing/createTestStore';
import { NO_ENTITLEMENT } from '../../domain/usage';
import { ApiError } from '../../services/apiErrors';
import { userDataCleared } from '../lifecycle';
import { selectPlanPhase, selectTodaysPlan } from '../selectors/plan';
import { syncNow } from '../sync/syncNow';
import { purchasePlan } from '../thunks/billing';
import { requestMorningPlan } from '../thunks/plan';
import { updateSettings } from '../thunks/settings';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const item = buildItem();
let services;

const buildPlan = (overrides) => buildDailyPlan({ entries: [buildPlanEntry(item)], ...overrides });
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function launchApp(records = { items: [item] }) {
  const testStore = await createTestStore({ services, records });
  await advanceTime();
  return testStore;
}

async function reopenApp() {
  services.appState.setActive(false);
  await advanceTime();
  services.appState.setActive(true);
  await advanceTime();
}

beforeEach(() => {
  services = createProServices();
  services.api.createPlan = jest.fn(async () => buildPlan());
});

test('asks for the plan at a launch after the morning time', async () => {
  await launchApp();

  expect(services.api.createPlan.mock.calls).toEqual([[{ regenerate: false }]]);
});

test('does not ask again on the same date', async () => {
  await restartTestStore(await launchApp());
  await reopenApp();

  expect(services.api.createPlan).toHaveBeenCalledTimes(1);
});

test('uses the plan that another device asked for', async () => {
  services.api.account.storeRecords({ dailyPlans: [buildPlan()] });

  await launchApp();

  expect(services.api.createPlan).not.toHaveBeenCalled();
});

test('does not ask for a free user', async () => {
  services.api.account.entitlement = NO_ENTITLEMENT;

  await launchApp();

  expect(services.api.createPlan).not.toHaveBeenCalled();
});

test('asks after a purchase', async () => {
  services.api.account.entitlement = NO_ENTITLEMENT;
  const { store } = await launchApp();

  await store.dispatch(purchasePlan('annual'));
  await advanceTime();

  expect(services.api.createPlan).toHaveBeenCalledTimes(1);
});

describe('before the morning time', () => {
  beforeEach(() => jest.setSystemTime(new Date(2027, 0, 10, 7)));

  test('does not ask', async () => {
    await launchApp();

    await advanceTime(29 * MINUTE);

    expect(services.api.createPlan).not.toHaveBeenCalled();
  });

  test('asks when the time passes with the app open', async () => {
    await launchApp();

    await advanceTime(30 * MINUTE);

    expect(services.api.createPlan).toHaveBeenCalledTimes(1);
  });

  test('follows a changed morning time', async () => {
    const { store } = await launchApp();
    store.dispatch(updateSettings({ morningPlanTime: '07:10' }));

    await advanceTime(10 * MINUTE);

    expect(services.api.createPlan).toHaveBeenCalledTimes(1);
  });

  test('asks on foreground when the time passed while timers were suspended', async () => {
    await launchApp();
    jest.setSystemTime(new Date(2027, 0, 10, 8));

    await reopenApp();

    expect(services.api.createPlan).toHaveBeenCalledTimes(1);
  });

  test('requestMorningPlan resolves with the plan in the store once the time has passed', async () => {
    const { store } = await launchApp();
    jest.setSystemTime(new Date(2027, 0, 10, 8));

    await store.dispatch(requestMorningPlan());

    expect(selectTodaysPlan(store.getState(), new Date())).toBeDefined();
  });
});

test('asks once each morning while the app stays open', async () => {
  await launchApp();

  await advanceTime(48 * HOUR);

  expect(services.api.createPlan).toHaveBeenCalledTimes(3);
});

test('asks on reconnect when the morning time passed offline', async () => {
  await launchApp();
  services.connectivity.setConnected(false);
  await advanceTime(22 * HOUR);

  services.connectivity.setConnected(true);
  await advanceTime();

  expect(services.api.createPlan).toHaveBeenCalledTimes(2);
});

test('waits for the first plannable item', async () => {
  await launchApp({ items: [buildItem({ kind: 'idea' })] });
  expect(services.api.createPlan).not.toHaveBeenCalled();

  services.api.account.storeRecords({ items: [item] });
  await advanceTime();

  expect(services.api.createPlan).toHaveBeenCalledTimes(1);
});

test('asks again for a stored plan that is empty', async () => {
  await launchApp({ items: [item], dailyPlans: [buildDailyPlan()] });

  expect(services.api.createPlan).toHaveBeenCalled();
});

test('does not loop when the server keeps answering with an empty plan', async () => {
  services.api.createPlan.mockResolvedValue(buildDailyPlan());
  await launchApp();
  services.api.createPlan.mockClear();

  await advanceTime(HOUR);

  expect(services.api.createPlan).not.toHaveBeenCalled();
});

describe('after a failure', () => {
  beforeEach(() => services.api.createPlan.mockRejectedValue(new ApiError('planning_failed')));

  test('neither time nor a sync repeats the request', async () => {
    const { store } = await launchApp();

    await store.dispatch(syncNow());
    await advanceTime(HOUR);

    expect(services.api.createPlan).toHaveBeenCalledTimes(1);
  });

  test('the next foreground repeats it', async () => {
    await launchApp();

    await reopenApp();

    expect(services.api.createPlan).toHaveBeenCalledTimes(2);
  });
});

test('reports a failure when the server plans another date', async () => {
  services.api.createPlan.mockResolvedValue(buildPlan({ date: '2027-01-11' }));

  const { store } = await launchApp();

  expect(selectPlanPhase(store.getState(), new Date())).toBe('failed');
});

test('drops a plan that arrives after sign-out', async () => {
  let resolveRequest;
  services.api.createPlan.mockReturnValue(new Promise((resolve) => (resolveRequest = resolve)));
  const { store } = await launchApp();
  store.dispatch(userDataCleared());

  resolveRequest(buildPlan());
  await advanceTime();

  expect(store.getState().records.dailyPlans.size).toBe(0);
});

test('drops a failure that arrives after sign-out', async () => {
  let rejectRequest;
  services.api.createPlan.mockReturnValue(
    new Promise((_resolve, reject) => (rejectRequest = reject)),
  );
  const { store } = await launchApp();
  store.dispatch(userDataCleared());

  rejectRequest(new ApiError('planning_failed'));
  await advanceTime();

  expect(store.getState().plan.failure).toBeNull();
});
