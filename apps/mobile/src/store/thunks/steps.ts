import {
  buildDeletionPatch,
  editRecords,
  type NewRecord,
  type RecordEdit,
  type RecordPatch,
} from './editRecords';
import { StepsRequestSchema } from '../../api/generated/schemas.gen';
import type { NextStep } from '../../domain/records';
import { type EditableStep, isReplaceableStep } from '../../domain/steps';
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

function listTexts(steps: readonly NextStep[]): string[] {
  return steps.slice(0, MAX_LISTED_STEP_COUNT).map(({ text }) => text);
}

function describeContent(steps: readonly Pick<NextStep, 'text' | 'minutes'>[]): string {
  return JSON.stringify(steps.map(({ text, minutes }) => [text, minutes]));
}

/**
 * Replaces the item's open generated steps with new ones, after its finished and user-written ones.
 * To `rethink`, the server takes another approach; to `resize`, it only fits the usual gap.
 * Resolves with the edit that undoes this, or null where nothing changed. Rejects with an `ApiError`.
 */
export function replaceGeneratedSteps(
  itemId: string,
  purpose: 'rethink' | 'resize',
): AppThunk<Promise<RecordEdit | null>> {
  return async (dispatch, getState, { api, createId }) => {
    const item = selectItem(getState(), itemId);
    if (!item) return null;
    const stepsAtRequest = selectSteps(getState(), itemId);
    const { steps: suggestions } = await api.suggestSteps({
      title: item.title,
      kind: item.kind,
      notes: item.notes,
      estimatedMinutes: item.estimatedMinutes,
      isScheduled: Boolean(item.deadline) && !item.deadlineDate,
      usualGapMinutes: selectUsualGapMinutes(getState()),
      keptSteps: listTexts(stepsAtRequest.filter((step) => !isReplaceableStep(step))),
      replacedSteps:
        purpose === 'rethink' ? listTexts(stepsAtRequest.filter(isReplaceableStep)) : [],
    });

    // The user can tick, edit or delete while the request is in flight.
    if (!selectItem(getState(), itemId) || suggestions.length === 0) return null;
    const steps = selectSteps(getState(), itemId);
    const replacedSteps = steps.filter(isReplaceableStep);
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

/** "Regenerate steps". It syncs first, which creates the account where there is none yet. */
export function regenerateSteps(itemId: string): AppThunk<Promise<RecordEdit | null>> {
  return async (dispatch) => {
    await dispatch(syncOrThrow());
    return dispatch(replaceGeneratedSteps(itemId, 'rethink'));
  };
}
