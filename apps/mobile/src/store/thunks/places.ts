import type { Place } from '../../domain/records';
import type { AppThunk } from '../types';
import { buildDeletionPatch, editRecords, type RecordEdit } from './editRecords';

export type PlaceFields = Pick<Place, 'name' | 'lat' | 'lng' | 'radiusM'>;

/** Updates the place with `placeId`, or creates one. Returns its id. */
export function savePlace(fields: PlaceFields, placeId?: string): AppThunk<string> {
  return (dispatch, _getState, { createId }) => {
    const id = placeId ?? createId();
    const changes = { places: [{ id, ...fields }] };
    dispatch(editRecords(placeId ? { update: changes } : { create: changes }));
    return id;
  };
}

/** Its items keep their `placeId`, which then reads as "anywhere", so Undo restores the tie. */
export function deletePlace(placeId: string): AppThunk<RecordEdit> {
  return editRecords({ update: { places: [buildDeletionPatch(placeId)] } });
}
