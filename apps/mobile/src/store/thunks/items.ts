import type { Item } from '../../domain/records';
import type { AppThunk } from '../types';
import { editRecords, type RecordEdit, type RecordPatch } from './editRecords';

export function updateItem(patch: RecordPatch<Item>): AppThunk<RecordEdit> {
  return editRecords({ update: { items: [patch] } });
}

export function setStepDone(stepId: string, done: boolean): AppThunk<RecordEdit> {
  return editRecords({ update: { steps: [{ id: stepId, done }] } });
}
