import type { Place } from './records';
import { PlaceSchema } from '../api/generated/schemas.gen';

export type Coordinates = Pick<Place, 'lat' | 'lng'>;

export interface LocationFix extends Coordinates {
  /** The radius of uncertainty; null when the device does not report one. */
  accuracyM: number | null;
}

export const MAX_PLACE_NAME_LENGTH: number = PlaceSchema.properties.name.maxLength;
export const MIN_RADIUS_M: number = PlaceSchema.properties.radiusM.minimum;
export const MAX_RADIUS_M: number = PlaceSchema.properties.radiusM.maximum;

/** Wi-Fi positioning stays within this; a cell tower's or an "approximate" fix does not. */
const MAX_ACCURACY_M = 200;
const EARTH_RADIUS_M = 6_371_008.8;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function isAccurateEnough({ accuracyM }: LocationFix): boolean {
  return accuracyM === null || accuracyM <= MAX_ACCURACY_M;
}

/** Where places overlap, the nearest centre wins. */
export function findPlaceAt(position: Coordinates, places: readonly Place[]): Place | undefined {
  return places
    .map((place) => ({ place, distanceM: getDistanceM(position, place) }))
    .filter(({ place, distanceM }) => distanceM <= place.radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)[0]?.place;
}
