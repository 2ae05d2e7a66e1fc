import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../testing/renderApp';
import { selectUsualGapMinutes } from '../../store/selectors/account';

async function openGapSetup() {
  const { store } = await renderApp({ isFirstLaunch: true });
  await pressControl('Start');
  return () => selectUsualGapMinutes(store.getState());
}

async function saveCustomGap(text) {
  await pressControl(/Custom/, 'radio');
  fireEvent.changeText(screen.getByLabelText('Minutes'), text);
  await pressControl('Save');
}

test('stores the chosen preset and opens Capture', async () => {
  const getGapMinutes = await openGapSetup();

  await pressControl(/30 minutes/, 'radio');
  await pressControl('Save');

  expect(getGapMinutes()).toBe(30);
  expect(screen.getByRole('tab', { name: 'Capture' })).toBeSelected();
});

test('keeps 15 minutes when the step is skipped', async () => {
  const getGapMinutes = await openGapSetup();

  await pressControl(/60 minutes/, 'radio');
  await pressControl('Skip');

  expect(getGapMinutes()).toBe(15);
});

test('stores a custom gap', async () => {
  const getGapMinutes = await openGapSetup();

  await saveCustomGap('45');

  expect(getGapMinutes()).toBe(45);
});

test('names the range for a custom gap outside it', async () => {
  await openGapSetup();

  await saveCustomGap('241');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 5 to 240.');
});
