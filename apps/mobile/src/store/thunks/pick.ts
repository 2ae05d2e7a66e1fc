import { addDays } from 'date-fns/addDays';

import { toDayKey } from '../../domain/calendar';
import type { PickInputs } from '../../domain/pick/ranking';
import type { PickEvent } from '../../domain/records';
import { selectPickSession } from '../selectors/pick';
import { energyChosen, type PickSession, pickSessionUpdated } from '../slices/pickSlice';
import type { AppThunk } from '../types';
import { editRecords, type RecordEdit } from './editRecords';
import { updateItem } from './items';

export type PickTarget = Pick<PickEvent, 'itemId' | 'stepId'>;

export function getPickKey({ itemId, stepId }: PickTarget): string {
  return stepId ?? itemId;
}

/** Applies the changes that `getChanges` returns, and restarts the session's idle time. */
function updateSession(getChanges: (session: PickSession) => Partial<PickSession>): AppThunk {
  return (dispatch, getState) => {
    const now = new Date();
    const session = selectPickSession(getState(), now);
    dispatch(
      pickSessionUpdated({ ...session, ...getChanges(session), lastActiveAt: now.getTime() }),
    );
  };
}

export function recordPickEvent(
  outcome: PickEvent['outcome'],
  { itemId, stepId }: PickTarget,
  { minutesAvailable, energy, placeId }: PickInputs,
): AppThunk {
  return (dispatch, _getState, { createId }) => {
    const event = {
      id: createId(),
      itemId,
      stepId,
      minutesAvail: minutesAvailable,
      energy,
      placeId,
      outcome,
      at: new Date().toISOString(),
    };
    dispatch(editRecords({ create: { pickEvents: [event] } }));
  };
}

export function choosePickInputs({ energy, ...otherInputs }: Partial<PickInputs>): AppThunk {
  return (dispatch) => {
    if (energy) dispatch(energyChosen(energy));
    dispatch(
      updateSession(({ chosenInputs }) => ({ chosenInputs: { ...chosenInputs, ...otherInputs } })),
    );
  };
}

/** Fixes the place as well, so that a late location fix cannot replace the card. */
export function showPickResult({ minutesAvailable, placeId }: PickInputs): AppThunk {
  return updateSession(() => ({
    chosenInputs: { minutesAvailable, placeId },
    isShowingResult: true,
  }));
}

/** Returns to the inputs, at their defaults, with every skipped item back among the candidates. */
export function restartPick(): AppThunk {
  return updateSession(() => ({
    chosenInputs: {},
    isShowingResult: false,
    skippedItemIds: [],
    finishedItemIds: [],
  }));
}

export function restoreSkippedItems(): AppThunk {
  return updateSession(() => ({ skippedItemIds: [], finishedItemIds: [] }));
}

/** Each step counts as one Pick, once per session. */
export function countShownPick(target: PickTarget, inputs: PickInputs): AppThunk {
  return (dispatch, getState) => {
    const key = getPickKey(target);
    if (selectPickSession(getState(), new Date()).countedKeys.includes(key)) return;
    dispatch(updateSession(({ countedKeys }) => ({ countedKeys: [...countedKeys, key] })));
    dispatch(recordPickEvent('shown', target, inputs));
  };
}

export function skipPick(target: PickTarget, inputs: PickInputs): AppThunk {
  return (dispatch) => {
    dispatch(recordPickEvent('skipped', target, inputs));
    dispatch(
      updateSession(({ skippedItemIds }) => ({
        skippedItemIds: [...skippedItemIds, target.itemId],
      })),
    );
  };
}

export function undoSkip(itemId: string): AppThunk {
  return updateSession(({ skippedItemIds }) => ({
    skippedItemIds: skippedItemIds.filter((id) => id !== itemId),
  }));
}

/** Records the outcome. The caller completes the step, because that may ask a question. */
export function finishPick(target: PickTarget, inputs: PickInputs): AppThunk {
  return (dispatch) => {
    dispatch(recordPickEvent('done', target, inputs));
    dispatch(
      updateSession(({ finishedItemIds }) => ({
        finishedItemIds: target.stepId ? [...finishedItemIds, target.itemId] : finishedItemIds,
      })),
    );
  };
}

/** "Not today": hides the item from Pick until tomorrow and leaves its deadline alone. */
export function setAsideUntilTomorrow(itemId: string): AppThunk<RecordEdit> {
  return updateItem({ id: itemId, postponedUntil: toDayKey(addDays(new Date(), 1)) });
}
