import type { Place } from '../../domain/records';
import { selectPlaceItemIds } from '../selectors/places';
import type { AppThunk } from '../types';
import { buildDeletionPatch, editRecords, type RecordEdit } from './editRecords';

export interface PlaceFields extends Pick<Place, 'name' | 'lat' | 'lng' | 'radiusM'> {
  /** The open items that are tied to the place. */
  itemIds: readonly string[];
}

/** Updates the place with `placeId`, or creates one. Returns its id. */
export function savePlace({ itemIds, ...fields }: PlaceFields, placeId?: string): AppThunk<string> {
  return (dispatch, getState, { createId }) => {
    const place = { id: placeId ?? createId(), ...fields };
    const previousIds = selectPlaceItemIds(getState(), placeId);
    const items = [
      ...itemIds.filter((id) => !previousIds.includes(id)).map((id) => ({ id, placeId: place.id })),
      ...previousIds.filter((id) => !itemIds.includes(id)).map((id) => ({ id, placeId: null })),
    ];
    const places = [place];
    dispatch(
      editRecords(
        placeId ? { update: { places, items } } : { create: { places }, update: { items } },
      ),
    );
    return place.id;
  };
}

/** Its items keep their `placeId`, which then reads as "anywhere", so Undo restores the tie. */
export function deletePlace(placeId: string): AppThunk<RecordEdit> {
  return editRecords({ update: { places: [buildDeletionPatch(placeId)] } });
}
