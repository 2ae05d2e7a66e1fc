/**
 * The device's copy of the user's records, soft-deleted ones included.
 *
 * This is a plain reducer over `Map`s. With tens of thousands of records, Immer's pass over an
 * object's keys would cost several times as much as the copy of a `Map`.
 */
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import {
  type Collection,
  COLLECTIONS,
  isLive,
  type NextStep,
  type RecordBatch,
  type RecordMap,
  type RecordTypes,
  type StepsByItemId,
} from '../../domain/records';
import { compareSteps } from '../../domain/steps';

export type RecordsState = { [Name in Collection]: RecordMap<RecordTypes[Name]> } & {
  stepsByItemId: StepsByItemId;
};

/** Whole, stamped records that the user changed. Dispatch it through `editRecords`. */
export const recordsEdited = createAction<RecordBatch>('records/edited');

/** Whole records from storage or the server. */
export const recordsReceived = createAction<RecordBatch>('records/received');

const initialState: RecordsState = {
  items: new Map(),
  steps: new Map(),
  categories: new Map(),
  places: new Map(),
  captures: new Map(),
  pickEvents: new Map(),
  sortResults: new Map(),
  dailyPlans: new Map(),
  stepsByItemId: new Map(),
};

function indexSteps(index: StepsByItemId, changedSteps: readonly NextStep[]): StepsByItemId {
  const nextIndex = new Map(index);
  for (const step of changedSteps) {
    const steps = (nextIndex.get(step.itemId) ?? []).filter(({ id }) => id !== step.id);
    if (isLive(step)) steps.push(step);
    nextIndex.set(step.itemId, steps.sort(compareSteps));
  }
  return nextIndex;
}

function putRecords(state: RecordsState, batch: RecordBatch): RecordsState {
  let nextState = state;
  for (const collection of COLLECTIONS) {
    const records = batch[collection];
    if (!records?.length) continue;
    const recordMap = new Map<string, RecordTypes[Collection]>(state[collection]);
    for (const record of records) recordMap.set(record.id, record);
    nextState = { ...nextState, [collection]: recordMap };
  }
  if (!batch.steps?.length) return nextState;
  return { ...nextState, stepsByItemId: indexSteps(state.stepsByItemId, batch.steps) };
}

export function recordsReducer(state = initialState, action: UnknownAction): RecordsState {
  if (recordsEdited.match(action) || recordsReceived.match(action)) {
    return putRecords(state, action.payload);
  }
  return state;
}
