import { useState } from 'react';

import { formatCoordinates, parseCoordinates } from '../../domain/coordinates';
import { normalizeLine } from '../../domain/itemFields';
import { getNameError } from '../../domain/names';
import type { Coordinates } from '../../domain/places';
import type { Place } from '../../domain/records';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlaceItemIds } from '../../store/selectors/places';
import { selectPlaces } from '../../store/selectors/records';
import type { PlaceFields } from '../../store/thunks/places';

const DEFAULT_RADIUS_M = 150;

export interface PlaceFormValues {
  name: string;
  radiusM: number;
  /** Null while the place takes the device's position. */
  coordinatesText: string | null;
  itemIds: readonly string[];
}

export interface PlaceForm {
  values: PlaceFormValues;
  errors: { name?: string; position?: string };
  isDirty: boolean;
  changeValues: (changes: Partial<PlaceFormValues>) => void;
  /** Calls `onValid` with the fields to save, or else shows the errors. */
  submitForm: (onValid: (fields: PlaceFields) => void) => void;
}

function getPositionError({ coordinatesText }: PlaceFormValues): string {
  return coordinatesText === null
    ? 'We don’t have your position yet. Type the coordinates instead.'
    : 'Enter latitude (up to 90) and longitude (up to 180), like 51.5072, -0.1276.';
}

export function usePlaceForm(
  place: Place | undefined,
  devicePosition: Coordinates | null,
): PlaceForm {
  const places = useAppSelector(selectPlaces);
  const itemIds = useAppSelector((state) => selectPlaceItemIds(state, place?.id));
  // Only touched fields are held, so the others follow a change from another device.
  const [changedValues, setChangedValues] = useState<Partial<PlaceFormValues>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const values = {
    name: place?.name ?? '',
    radiusM: place?.radiusM ?? DEFAULT_RADIUS_M,
    coordinatesText: place ? formatCoordinates(place) : null,
    itemIds,
    ...changedValues,
  };

  const name = normalizeLine(values.name);
  const nameError = getNameError('place', name, places, place);
  const position =
    values.coordinatesText === null ? devicePosition : parseCoordinates(values.coordinatesText);
  const errors = { name: nameError, position: position ? undefined : getPositionError(values) };

  return {
    values,
    errors: wasSubmitted ? errors : {},
    isDirty: Object.values(changedValues).some(Boolean),
    changeValues: (changes) => setChangedValues({ ...changedValues, ...changes }),
    submitForm(onValid) {
      setWasSubmitted(true);
      if (nameError || !position) return;
      onValid({
        name,
        radiusM: values.radiusM,
        lat: position.lat,
        lng: position.lng,
        itemIds: values.itemIds,
      });
    },
  };
}
