import { act, screen } from '@testing-library/react-native';

import { createLinkedServices, LOGIN } from '../../../testing/accounts';
import { buildDailyPlan, buildItem, buildPlanEntry, buildStep } from '../../../testing/builders';
import { createProServices } from '../../../testing/createProServices';
import { pressControl, renderApp } from '../../../testing/renderApp';
import { ApiError } from '../../services/apiErrors';
import { selectActiveTimer } from '../../store/selectors/timer';
import { signIn } from '../../store/thunks/session';

const bill = buildItem({ title: 'Electricity bill' });
const report = buildItem({ title: 'Quarterly report' });
const garden = buildItem({ title: 'Plan the garden' });
const items = [bill, report, garden];
const payStep = buildStep(bill, { text: 'Pay it online', minutes: 5 });
const steps = [payStep, buildStep(bill, { text: 'File the receipt', order: 1 })];
const entries = [
  buildPlanEntry(bill, { stepId: payStep.id, startTime: '10:00', minutes: 5 }),
  buildPlanEntry(report, { startTime: '12:30', minutes: 60 }),
  buildPlanEntry(garden, { startTime: '15:00', minutes: 15 }),
];
let services;

beforeEach(() => {
  services = createProServices();
});

function openPlan(records = {}) {
  return renderApp({ tab: 'Plan', services, records: { items, steps, ...records } });
}

async function openStoredPlan(planOverrides = {}, records = {}) {
  const plan = buildDailyPlan({ entries, ...planOverrides });
  return { plan, ...(await openPlan({ dailyPlans: [plan], ...records })) };
}

describe('a plan', () => {
  test('sums up the day', async () => {
    await openStoredPlan();

    expect(screen.getByText('3 things, 1 h 20 min in all')).toBeOnTheScreen();
  });

  test('counts the due items that it leaves out', async () => {
    const rent = buildItem({ title: 'Pay the rent', deadlineDate: '2027-01-10' });

    await openStoredPlan({}, { items: [{ ...bill, deadlineDate: '2027-01-10' }, rent] });

    expect(screen.getByText('1 due thing isn’t in this plan')).toBeOnTheScreen();
  });

  test('does not count a due item that the user set aside', async () => {
    const rent = buildItem({ deadlineDate: '2027-01-10', postponedUntil: '2027-01-11' });

    await openStoredPlan({}, { items: [...items, rent] });

    expect(screen.queryByText(/in this plan/)).not.toBeOnTheScreen();
  });

  test('marks the block that is under way', async () => {
    await openStoredPlan();

    expect(screen.getByText('Now')).toBeOnTheScreen();
  });

  test('counts a ticked block', async () => {
    await openStoredPlan();

    await pressControl('Done: Pay it online', 'checkbox');

    expect(screen.getByLabelText('1 of 3 done')).toBeOnTheScreen();
  });

  test('reopens a block that is ticked again', async () => {
    await openStoredPlan({}, { items: [{ ...bill, status: 'done' }, report, garden] });

    await pressControl('Done: Pay it online', 'checkbox');

    expect(screen.getByLabelText('0 of 3 done')).toBeOnTheScreen();
  });

  test('starts the timer for the length of a block', async () => {
    const { store } = await openStoredPlan();

    await pressControl('Start timer: Quarterly report');

    expect(selectActiveTimer(store.getState()).timer).toMatchObject({
      itemId: report.id,
      durationMinutes: 60,
    });
  });

  test('opens the item of a block', async () => {
    await openStoredPlan();

    await pressControl(/^Pay it online, 5 min, Electricity bill/);

    expect(await screen.findByDisplayValue('Electricity bill')).toBeOnTheScreen();
  });

  test('says when a postponed block comes back', async () => {
    await openStoredPlan(
      {},
      { items: [bill, report, { ...garden, postponedUntil: '2027-01-11' }] },
    );

    expect(screen.getByText('Postponed · Tomorrow')).toBeOnTheScreen();
  });

  test('says when everything is done', async () => {
    await openStoredPlan({}, { items: items.map((item) => ({ ...item, status: 'done' })) });

    expect(screen.getByText('All done for today')).toBeOnTheScreen();
  });

  test('says that nothing is left when all its items were deleted', async () => {
    await openStoredPlan(
      {},
      { items: items.map((item) => ({ ...item, deletedAt: item.updatedAt })) },
    );

    expect(screen.getByText('Nothing left in today’s plan')).toBeOnTheScreen();
  });

  test('explains that there were too few items', async () => {
    await openStoredPlan({ entries: [entries[0]] }, { items: [bill] });

    expect(screen.getByText('That’s all there is to plan')).toBeOnTheScreen();
  });

  test('does not suggest Regenerate for items that the planner saw and left out', async () => {
    await openStoredPlan({ entries: [entries[0]], updatedAt: new Date().toISOString() });

    expect(screen.getByText('That’s all there is to plan')).toBeOnTheScreen();
  });

  test('suggests Regenerate when items were added after a short plan', async () => {
    await openStoredPlan({ entries: [entries[0]] });

    expect(screen.getByText('There’s more to plan now')).toBeOnTheScreen();
  });
});

describe('Regenerate', () => {
  test('shows the new plan and the count left', async () => {
    const { plan } = await openStoredPlan();
    const updatedAt = new Date().toISOString();
    services.api.createPlan = async () => ({ ...plan, updatedAt, regenerationsLeft: 2 });

    await pressControl('Regenerate · 3 left today');

    expect(screen.getByRole('button', { name: 'Regenerate · 2 left today' })).toBeEnabled();
  });

  test('says when no other plan fits', async () => {
    const { plan } = await openStoredPlan();
    services.api.createPlan = async () => plan;

    await pressControl(/^Regenerate/);

    expect(screen.getByText('No other plan fits today')).toBeOnTheScreen();
  });

  test('keeps the plan when it fails', async () => {
    await openStoredPlan();

    await pressControl(/^Regenerate/);

    expect(screen.getByText(/^We couldn’t make a plan/)).toBeOnTheScreen();
    expect(screen.getByText('Pay it online')).toBeOnTheScreen();
  });

  test('is disabled with the reason after three', async () => {
    await openStoredPlan({ regenCount: 3, regenerationsLeft: 0 });

    expect(screen.getByRole('button', { name: /^Regenerate/ })).toBeDisabled();
    expect(screen.getByText(/today’s 3 new plans/)).toBeOnTheScreen();
  });

  test('is disabled with the reason offline', async () => {
    await openStoredPlan();

    await act(async () => services.connectivity.setConnected(false));

    expect(screen.getByRole('button', { name: /^Regenerate/ })).toBeDisabled();
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });
});

describe('without a plan', () => {
  test('a free user sees the upgrade card', async () => {
    await renderApp({ tab: 'Plan' });

    expect(screen.getByText('Your day, laid out by 07:30.')).toBeOnTheScreen();
  });

  test('the upgrade card replaces the plan when Pro expires', async () => {
    services = createProServices(new Date(2027, 0, 10, 10, 1).toISOString());
    await openStoredPlan();

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('Pro ended on 10 January')).toBeOnTheScreen();
  });

  test('an early riser can ask before the morning time', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 6));
    services.api.createPlan = async () => buildDailyPlan({ entries });
    await openPlan();

    await pressControl('Plan my day now');

    expect(screen.getByText('Pay it online')).toBeOnTheScreen();
  });

  test('a skeleton shows while it is made', async () => {
    services.api.createPlan = () => new Promise(() => {});

    await openPlan();

    expect(screen.getByText('Planning your day')).toBeOnTheScreen();
  });

  test('a failed request can be repeated', async () => {
    services.api.createPlan = jest
      .fn(async () => buildDailyPlan({ entries }))
      .mockRejectedValueOnce(new ApiError('planning_failed'));
    await openPlan();

    await pressControl('Try again');

    expect(screen.getByText('Pay it online')).toBeOnTheScreen();
  });

  test('an offline user is not shown yesterday’s', async () => {
    await openStoredPlan({ date: '2027-01-09' });

    await act(async () => services.connectivity.setConnected(false));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('a user with no items is invited to capture', async () => {
    await openPlan({ items: [], steps: [] });

    await pressControl('Capture something');

    expect(screen.getByRole('tab', { name: 'Capture' })).toBeSelected();
  });

  test('a late evening says that the day is nearly over', async () => {
    await openStoredPlan({ entries: [], isDayNearlyOver: true });

    expect(screen.getByText('The day is nearly over')).toBeOnTheScreen();
  });
});

test('shows a placeholder, not the offer of Pro, until the first pull after a sign-in', async () => {
  services = createLinkedServices();
  services.api.pullRecords = () => new Promise(() => {});
  const { store } = await renderApp({ isFirstLaunch: true, services });

  await act(() => store.dispatch(signIn(LOGIN)));
  await pressControl('Plan', 'tab');

  expect(screen.getByRole('progressbar', { name: 'Loading your items' })).toBeOnTheScreen();
});
