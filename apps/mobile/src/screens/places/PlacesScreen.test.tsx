import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildItem, buildPlace } from '../../../testing/builders';
import { pressControl, renderApp } from '../../../testing/renderApp';
import { selectItem, selectPlace, selectPlaces } from '../../store/selectors/records';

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

describe('the items of a place', () => {
  const tap = buildItem({ title: 'Fix the tap' });

  async function openPlacesWithItem(item) {
    const services = createFakeServices();
    services.location.fix = { lat: 48.85, lng: 2.35, accuracyM: 12 };
    const { store } = await renderApp({ services, records: { places: [home], items: [item] } });
    await pressControl('Settings');
    await pressControl(/^Places/);
    return () => selectPlace(store.getState(), selectItem(store.getState(), item.id).placeId)?.name;
  }

  async function toggleItem() {
    await pressControl(/^Only done here/);
    await pressControl('Fix the tap', 'checkbox');
    await pressControl('Done');
  }

  test('ties an existing item to a new place', async () => {
    const getPlaceName = await openPlacesWithItem(tap);
    await startNewPlace('Cottage');

    await toggleItem();
    await pressControl('Save place');

    expect(getPlaceName()).toBe('Cottage');
  });

  test('unties an item that is unchecked', async () => {
    const getPlaceName = await openPlacesWithItem({ ...tap, placeId: home.id });
    await pressControl(/^Home/);

    await toggleItem();
    await pressControl('Save place');

    expect(getPlaceName()).toBeUndefined();
  });

  test('does not offer an item of another place', async () => {
    await openPlacesWithItem({ ...tap, placeId: home.id });

    await startNewPlace('Cottage');

    expect(screen.queryByText('Only done here')).not.toBeOnTheScreen();
  });
});
