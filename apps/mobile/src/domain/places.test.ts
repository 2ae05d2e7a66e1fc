import { findPlaceAt, getDistanceM } from './places';
import { buildPlace } from '../../testing/builders';

const METRES_PER_DEGREE = 111_195.08;

test('measures London to New York along the great circle', () => {
  const distanceM = getDistanceM({ lat: 51.5074, lng: -0.1278 }, { lat: 40.7128, lng: -74.006 });

  expect(distanceM / 1000).toBeCloseTo(5570, 0);
});

test('measures the short way across the date line', () => {
  expect(getDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111, 0);
});

test('counts a position exactly on the radius as inside', () => {
  const position = { lat: 0.001, lng: 0 };
  const place = buildPlace({ lat: 0, lng: 0, radiusM: getDistanceM(position, { lat: 0, lng: 0 }) });

  expect(findPlaceAt(position, [place])).toBe(place);
});

test('counts a position a metre beyond the radius as outside', () => {
  const place = buildPlace({ lat: 0, lng: 0, radiusM: 150 });

  expect(findPlaceAt({ lat: 151 / METRES_PER_DEGREE, lng: 0 }, [place])).toBeUndefined();
});

test('chooses the nearest centre where places overlap', () => {
  const farther = buildPlace({ lat: 0.004, lng: 0, radiusM: 1000 });
  const nearer = buildPlace({ lat: 0.001, lng: 0, radiusM: 300 });

  expect(findPlaceAt({ lat: 0, lng: 0 }, [farther, nearer])).toBe(nearer);
});
