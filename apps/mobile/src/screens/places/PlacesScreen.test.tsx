import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildPlace } from '../../../testing/builders';
import { pressControl, renderApp } from '../../../testing/renderApp';
import { selectPlaces } from '../../store/selectors/records';

const home = buildPlace({ name: 'Home' });

async function openPlaces(location = {}, places = [home]) {
  const services = createFakeServices();
  Object.assign(services.location, location);
  const { store } = await renderApp({ services, records: { places } });
  await pressControl('Settings');
  await pressControl(/^Places/);
  return () => selectPlaces(store.getState());
}

async function startNewPlace(name) {
  await pressControl('Add place');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

test('adds a place at the current position, asking for permission then', async () => {
  const getPlaces = await openPlaces({ fix: { lat: 48.85, lng: 2.35, accuracyM: 12 } });
  await startNewPlace(' Gym ');

  await pressControl('500 metres', 'radio');
  await pressControl('Save place');

  expect(getPlaces()[0]).toMatchObject({ name: 'Gym', lat: 48.85, lng: 2.35, radiusM: 500 });
});

test('adds a place from typed coordinates when location is denied', async () => {
  const getPlaces = await openPlaces({ promptAnswer: 'denied' });
  await startNewPlace('Gym');

  await pressControl('Type coordinates');
  fireEvent.changeText(screen.getByLabelText('Coordinates'), '48.85, 2.35');
  await pressControl('Save place');

  expect(getPlaces()[0]).toMatchObject({ name: 'Gym', lat: 48.85, lng: 2.35 });
});

test('does not save a place that has no position', async () => {
  await openPlaces({ promptAnswer: 'denied' });
  await startNewPlace('Gym');

  await pressControl('Save place');

  expect(screen.getByRole('alert')).toHaveTextContent(/don’t have your position/);
});

test('refuses a name that another place has', async () => {
  await openPlaces({ fix: { lat: 48.85, lng: 2.35, accuracyM: 12 } });
  await startNewPlace('home');

  await pressControl('Save place');

  expect(screen.getByRole('alert')).toHaveTextContent(/already have a place/);
});

test('keeps the typed name when the user declines to discard it', async () => {
  await openPlaces();
  await startNewPlace('Gym');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
});

test('changes the radius of a place and keeps its position', async () => {
  const getPlaces = await openPlaces();
  await pressControl(/^Home/);

  await pressControl('Larger radius');
  await pressControl('Save place');

  expect(getPlaces()).toMatchObject([{ id: home.id, radiusM: 200, lat: home.lat, lng: home.lng }]);
});

test('deletes a place after confirmation', async () => {
  const getPlaces = await openPlaces();
  await pressControl(/^Home/);

  await pressControl('Delete place');
  await pressControl('Delete');

  expect(getPlaces()).toEqual([]);
});

test('edits a place whose name another device has also used', async () => {
  const getPlaces = await openPlaces({}, [home, buildPlace({ name: 'Home', radiusM: 300 })]);
  await pressControl(/^Home.*300 m/);

  await pressControl('500 metres', 'radio');
  await pressControl('Save place');

  expect(getPlaces().map(({ radiusM }) => radiusM)).toEqual([150, 500]);
});
