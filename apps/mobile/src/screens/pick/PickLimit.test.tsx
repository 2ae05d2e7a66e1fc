import { screen } from '@testing-library/react-native';

import { buildItem, buildPickEvent } from '../../../testing/builders';
import { createProServices } from '../../../testing/createProServices';
import { pressControl, renderApp } from '../../../testing/renderApp';
import { selectAllowances } from '../../store/selectors/account';

const PAYWALL_MESSAGE = 'You’ve used this month’s free Picks. They come back on 1 February.';
const items = [buildItem({ title: 'Pay the bill', priority: 1 }), buildItem({ title: 'Text Sam' })];

function openPick(usedCount, services) {
  const pickEvents = Array.from({ length: usedCount }, () => buildPickEvent());
  return renderApp({ tab: 'Pick', services, records: { items, pickEvents } });
}

test('shows how many Picks are left before they run out', async () => {
  await openPick(57);

  expect(screen.getByText(/3 free Picks left$/)).toBeOnTheScreen();
});

test('shows the 60th Pick', async () => {
  await openPick(59);

  await pressControl('Pick for me');

  expect(screen.getByText('Pay the bill')).toBeOnTheScreen();
});

test('opens the Paywall for the 61st Pick, and counts nothing', async () => {
  const { store } = await openPick(60);

  await pressControl('Pick for me');

  expect(screen.getByText(PAYWALL_MESSAGE)).toBeOnTheScreen();
  expect(selectAllowances(store.getState(), new Date()).picks.usedCount).toBe(60);
});

test('opens the Paywall when Skip would show the 61st', async () => {
  await openPick(59);
  await pressControl('Pick for me');

  await pressControl('Skip');

  expect(screen.getByText(PAYWALL_MESSAGE)).toBeOnTheScreen();
});

test('hides the next item after the 60th is done', async () => {
  await openPick(59);
  await pressControl('Pick for me');

  await pressControl('Done');

  expect(screen.getByText('No free Picks left')).toBeOnTheScreen();
});

test('shows the hidden item after a purchase', async () => {
  await openPick(59);
  await pressControl('Pick for me');
  await pressControl('Done');

  await pressControl('See Meantime Pro');
  await pressControl('Continue');

  expect(screen.getByText('Text Sam')).toBeOnTheScreen();
});

test('sets no limit for Pro', async () => {
  await openPick(60, createProServices());

  await pressControl('Pick for me');

  expect(screen.getByText('Pay the bill')).toBeOnTheScreen();
});
