import {
  buildDeletionPatch,
  editRecords,
  type NewRecord,
  type RecordEdit,
  type RecordPatch,
} from './editRecords';
import type { NextStep } from '../../domain/records';
import type { EditableStep } from '../../domain/steps';
import type { AppThunk } from '../types';

/**
 * Saves the difference between `previousSteps`, which the user saw, and `editedSteps`, so that a
 * step which arrived meanwhile is left alone. A step that the user changed counts as user-written.
 */
export function saveSteps(
  itemId: string,
  previousSteps: readonly NextStep[],
  editedSteps: readonly EditableStep[],
): AppThunk<RecordEdit> {
  const newSteps: NewRecord<NextStep>[] = [];
  const patches: RecordPatch<NextStep>[] = previousSteps
    .filter((previous) => !editedSteps.some(({ id }) => id === previous.id))
    .map(({ id }) => buildDeletionPatch(id));
  editedSteps.forEach(({ id, text, minutes }, order) => {
    const previous = previousSteps.find((step) => step.id === id);
    if (!previous) {
      newSteps.push({ id, itemId, text, minutes, order, done: false, aiGenerated: false });
    } else if (text !== previous.text || minutes !== previous.minutes) {
      patches.push({ id, text, minutes, order, aiGenerated: false });
    } else if (order !== previous.order) {
      patches.push({ id, order });
    }
  });
  return editRecords({ create: { steps: newSteps }, update: { steps: patches } });
}
