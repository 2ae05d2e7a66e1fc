import {
  buildDeletionPatch,
  editRecords,
  type NewRecord,
  type RecordEdit,
  type RecordPatch,
} from './editRecords';
import { StepsRequestSchema } from '../../api/generated/schemas.gen';
import type { NextStep } from '../../domain/records';
import type { EditableStep } from '../../domain/steps';
import { selectUsualGapMinutes } from '../selectors/account';
import { selectItem, selectSteps } from '../selectors/records';
import { syncOrThrow } from '../sync/syncNow';
import type { AppThunk } from '../types';

const MAX_LISTED_STEP_COUNT: number = StepsRequestSchema.properties.keptSteps.maxItems;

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

function isReplaceable(step: NextStep): boolean {
  return step.aiGenerated && !step.done;
}

function listTexts(steps: readonly NextStep[]): string[] {
  return steps.slice(0, MAX_LISTED_STEP_COUNT).map(({ text }) => text);
}

function describeContent(steps: readonly Pick<NextStep, 'text' | 'minutes'>[]): string {
  return JSON.stringify(steps.map(({ text, minutes }) => [text, minutes]));
}

/**
 * Replaces the item's open generated steps with new ones, after its finished and user-written ones.
 * Resolves with the edit that undoes this, or null where nothing changed. Rejects with an `ApiError`.
 */
export function regenerateSteps(itemId: string): AppThunk<Promise<RecordEdit | null>> {
  return async (dispatch, getState, { api, createId }) => {
    await dispatch(syncOrThrow());
    const item = selectItem(getState(), itemId);
    if (!item) return null;
    const stepsAtRequest = selectSteps(getState(), itemId);
    const { steps: suggestions } = await api.suggestSteps({
      title: item.title,
      kind: item.kind,
      notes: item.notes,
      estimatedMinutes: item.estimatedMinutes,
      usualGapMinutes: selectUsualGapMinutes(getState()),
      keptSteps: listTexts(stepsAtRequest.filter((step) => !isReplaceable(step))),
      replacedSteps: listTexts(stepsAtRequest.filter(isReplaceable)),
    });

    // The user can tick, edit or delete while the request is in flight.
    if (!selectItem(getState(), itemId) || suggestions.length === 0) return null;
    const steps = selectSteps(getState(), itemId);
    const replacedSteps = steps.filter(isReplaceable);
    if (describeContent(suggestions) === describeContent(replacedSteps)) return null;

    const firstOrder = (steps.at(-1)?.order ?? -1) + 1;
    const newSteps = suggestions.map(({ text, minutes }, index) => ({
      id: createId(),
      itemId,
      text,
      minutes,
      order: firstOrder + index,
      done: false,
      aiGenerated: true,
    }));
    return dispatch(
      editRecords({
        create: { steps: newSteps },
        update: { steps: replacedSteps.map(({ id }) => buildDeletionPatch(id)) },
      }),
    );
  };
}
