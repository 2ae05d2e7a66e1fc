import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildItem, buildPlace } from '../../../testing/builders';
import { pressControl, renderApp } from '../../../testing/renderApp';

const home = buildPlace({ name: 'Home' });
const homeItem = buildItem({ title: 'Unload the dishwasher', priority: 1, placeId: home.id });
const AT_HOME = { lat: home.lat, lng: home.lng, accuracyM: 20 };

function renderPick(location) {
  const services = createFakeServices();
  Object.assign(services.location, { permissionStatus: 'granted', ...location });
  return renderApp({
    tab: 'Pick',
    services,
    records: { places: [home], items: [homeItem, buildItem()] },
  });
}

function getPlaceChip(name) {
  return screen.getByRole('radio', { name });
}

test('picks an item of the detected place', async () => {
  await renderPick({ fix: AT_HOME });

  await pressControl('Pick for me');

  expect(screen.getByText('Unload the dishwasher')).toBeOnTheScreen();
});

test('lets a manual choice override the detected place', async () => {
  await renderPick({ fix: AT_HOME });

  await pressControl('Anywhere', 'radio');

  expect(getPlaceChip('Anywhere')).toBeChecked();
});

test('does not ask for permission on opening', async () => {
  const { services } = await renderPick({ permissionStatus: 'undetermined' });

  expect(services.location.promptCount).toBe(0);
});

test('detects the place once the user allows it', async () => {
  await renderPick({ permissionStatus: 'undetermined', fix: AT_HOME });

  await pressControl('Use my location');

  expect(getPlaceChip('Home')).toBeChecked();
});

test.each([
  [{ permissionStatus: 'denied' }, /can’t see your location/],
  [{ fix: 'switchedOff' }, /Location is off/],
  [{ fix: { ...AT_HOME, accuracyM: 3000 } }, /too rough/],
  [{ fix: 'neverArrives' }, /taking a while/],
])('falls back to Anywhere with a hint for %j', async (location, expectedHint) => {
  await renderPick(location);

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(getPlaceChip('Anywhere')).toBeChecked();
  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test('picks without waiting for a fix', async () => {
  await renderPick({ fix: 'neverArrives' });

  await pressControl('Pick for me');

  expect(screen.getByText('Water the plants')).toBeOnTheScreen();
});

test('saves and selects a place where the user is at none', async () => {
  await renderPick({ fix: { lat: 48.85, lng: 2.35, accuracyM: 12 } });

  await pressControl('Save this place');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Gym');
  await pressControl('Save place');

  expect(getPlaceChip('Gym')).toBeChecked();
});
