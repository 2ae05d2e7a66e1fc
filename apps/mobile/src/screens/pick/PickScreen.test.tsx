import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { buildItem, buildPlace, buildStep } from '../../../testing/builders';
import { pressControl, renderApp } from '../../../testing/renderApp';
import { selectItem } from '../../store/selectors/records';
import { recordsReceived } from '../../store/slices/recordsSlice';

const MINUTE = 60_000;
const urgent = buildItem({ title: 'Pay the bill', priority: 1 });
const normal = buildItem({ title: 'Water the plants', priority: 3 });

async function showPick(records) {
  const app = await renderApp({ tab: 'Pick', records });
  await pressControl('Pick for me');
  return app;
}

function getOutcomes(store) {
  return [...store.getState().records.pickEvents.values()].map(({ outcome }) => outcome);
}

test('acceptance 4: shows the low-energy task at low energy', async () => {
  const demanding = buildItem({ title: 'Write the report', priority: 1, energy: 'high' });
  await renderApp({ tab: 'Pick', records: { items: [demanding, urgent] } });

  await pressControl('Low energy', 'radio');
  await pressControl('Pick for me');

  expect(screen.getByText('Pay the bill')).toBeOnTheScreen();
  expect(screen.getByText('The one that fits')).toBeOnTheScreen();
});

test('acceptance 5: shows the overdue task before a higher priority', async () => {
  const overdue = buildItem({ title: 'Return the books', priority: 3, deadlineDate: '2027-01-09' });

  await showPick({ items: [buildItem({ priority: 2 }), overdue] });

  expect(screen.getByText('Return the books')).toBeOnTheScreen();
});

test('acceptance 6: says that nothing fits when every step is too long', async () => {
  await showPick({ items: [normal], steps: [buildStep(normal, { minutes: 60 })] });

  expect(screen.getByText('Nothing fits this gap')).toBeOnTheScreen();
});

test('acceptance 7: excludes a Home item when location is denied', async () => {
  const home = buildPlace();
  const { services } = await renderApp({
    records: { items: [{ ...urgent, placeId: home.id }, normal], places: [home] },
  });
  services.location.permissionStatus = 'denied';

  await pressControl('Pick', 'tab');
  await pressControl('Pick for me');

  expect(screen.getByText('Water the plants')).toBeOnTheScreen();
});

test('counts what fits as the inputs change, without using a Pick', async () => {
  const { store } = await renderApp({
    tab: 'Pick',
    records: { items: [normal, buildItem({ estimatedMinutes: 30 })] },
  });

  await pressControl('30 minutes', 'radio');

  expect(screen.getByText(/^2 things fit this moment/)).toBeOnTheScreen();
  expect(getOutcomes(store)).toEqual([]);
});

test('tells VoiceOver the time after a step', async () => {
  await renderApp({ tab: 'Pick', records: { items: [normal] } });
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await pressControl('More time');

  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['20 minutes']] : []);
});

test('widens the time to the shortest step', async () => {
  await showPick({
    items: [buildItem({ estimatedMinutes: 25 }), buildItem({ estimatedMinutes: 60 })],
  });

  await pressControl('Widen time');

  expect(screen.getByRole('button', { name: 'Time, 25 min' })).toBeOnTheScreen();
});

test('offers more energy when that is the obstacle', async () => {
  await showPick({ items: [buildItem({ title: 'Write the report', energy: 'high' })] });

  await pressControl('Try high energy');

  expect(screen.getByText('Write the report')).toBeOnTheScreen();
});

test('still offers more time when energy is the only obstacle', async () => {
  await showPick({ items: [buildItem({ energy: 'high' })] });

  await pressControl('Widen time');

  expect(screen.getByRole('button', { name: 'Time, 30 min' })).toBeOnTheScreen();
});

test('disables "Widen time" at the longest gap', async () => {
  await showPick({ items: [buildItem({ energy: 'high' })] });
  await pressControl('Time, 15 min');
  await pressControl('120 minutes', 'radio');
  await pressControl('Pick again');

  await pressControl('Widen time');

  expect(screen.getByRole('button', { name: 'Widen time' })).toBeDisabled();
});

test('ranks again after an input changes', async () => {
  await showPick({ items: [{ ...urgent, estimatedMinutes: 30 }, normal] });

  await pressControl('Time, 15 min');
  await pressControl('30 minutes', 'radio');
  await pressControl('Pick again');

  expect(screen.getByText('Pay the bill')).toBeOnTheScreen();
});

test('shows the next candidate after Skip', async () => {
  await showPick({ items: [urgent, normal] });

  await pressControl('Skip');

  expect(screen.getByText('Water the plants')).toBeOnTheScreen();
});

test('brings a skipped item back on Undo, without counting it again', async () => {
  const { store } = await showPick({ items: [urgent, normal] });
  await pressControl('Skip');

  await pressControl('Undo');

  expect(screen.getByText('Pay the bill')).toBeOnTheScreen();
  expect(getOutcomes(store)).toEqual(['shown', 'skipped', 'shown']);
});

test('starts over after the last candidate is skipped', async () => {
  await showPick({ items: [urgent] });
  await pressControl('Skip');

  await pressControl('Start over');

  expect(screen.getByText('Pay the bill')).toBeOnTheScreen();
});

test('"Not today" postpones the item and leaves its deadline', async () => {
  const { store } = await showPick({ items: [{ ...urgent, deadlineDate: '2027-01-12' }] });

  await pressControl('Not today');

  expect(selectItem(store.getState(), urgent.id)).toMatchObject({
    postponedUntil: '2027-01-11',
    deadlineDate: '2027-01-12',
  });
});

test('shows the following step after Done', async () => {
  const steps = [buildStep(urgent, { order: 0 }), buildStep(urgent, { order: 1, text: 'Pay it' })];
  await showPick({ items: [urgent], steps });

  await pressControl('Done');

  expect(screen.getByText('Pay it')).toBeOnTheScreen();
});

test('completes the item when the user agrees after the last step', async () => {
  const { store } = await showPick({ items: [urgent], steps: [buildStep(urgent)] });

  await pressControl('Done');
  await pressControl('Mark done');

  expect(selectItem(store.getState(), urgent.id).status).toBe('done');
});

test('moves on to another item when the user keeps a finished one open', async () => {
  await showPick({ items: [urgent, normal], steps: [buildStep(urgent)] });

  await pressControl('Done');
  await pressControl('Not yet');

  expect(screen.getByText('Water the plants')).toBeOnTheScreen();
});

test('replaces a card whose item is finished on another device', async () => {
  const { store } = await showPick({ items: [urgent, normal] });

  await act(async () =>
    store.dispatch(recordsReceived({ items: [{ ...urgent, status: 'done' }] })),
  );

  expect(screen.getByText('Water the plants')).toBeOnTheScreen();
});

test('forgets skips after 30 idle minutes', async () => {
  await showPick({ items: [urgent, normal] });
  await pressControl('Skip');

  await act(() => jest.advanceTimersByTimeAsync(31 * MINUTE));
  await pressControl('Pick for me');

  expect(screen.getByText('Pay the bill')).toBeOnTheScreen();
});

test('invites a user with no items to capture', async () => {
  await renderApp({ tab: 'Pick' });

  await pressControl('Capture something');

  expect(screen.getByRole('tab', { name: 'Capture' })).toBeSelected();
});

test('explains that goals and ideas are not offered', async () => {
  await renderApp({ tab: 'Pick', records: { items: [buildItem({ kind: 'goal' })] } });

  expect(screen.getByText('Only goals and ideas so far')).toBeOnTheScreen();
});

test('shows a deadline that is too far off to be a reason', async () => {
  await showPick({ items: [buildItem({ deadlineDate: '2027-01-15' })] });

  expect(screen.getByText('Due Fri')).toBeOnTheScreen();
});
