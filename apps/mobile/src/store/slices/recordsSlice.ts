/**
 * The device's copy of the user's records, soft-deleted ones included, and which are unpushed.
 *
 * This is a plain reducer over `Map`s. With tens of thousands of records, Immer's pass over an
 * object's keys would cost several times as much as the copy of a `Map`.
 */
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import {
  type Collection,
  COLLECTIONS,
  EDITABLE_COLLECTIONS,
  type EditableCollection,
  isLive,
  type NextStep,
  type RecordBatch,
  type RecordMap,
  type RecordTypes,
  type StepsByItemId,
} from '../../domain/records';
import { compareSteps } from '../../domain/steps';
import { EPOCH } from '../../domain/timestamps';
import { ownerChanged } from '../lifecycle';

/** A record whose current version the server does not have. */
export interface OutboxEntry {
  collection: EditableCollection;
  /** The stamps of the versions that this one replaced, any of which the server may hold. */
  earlierStamps: readonly string[];
  /** The server refused this version. It is pushed again after an edit or a restart. */
  isRejected: boolean;
}

export type RecordsState = { [Name in Collection]: RecordMap<RecordTypes[Name]> } & {
  stepsByItemId: StepsByItemId;
  outbox: RecordMap<OutboxEntry>;
};

/** Whole, stamped records that the user changed. Dispatch it through `editRecords`. */
export const recordsEdited = createAction<RecordBatch>('records/edited');

/** Whole records from the server. They replace this device's versions, unpushed or not. */
export const recordsReceived = createAction<RecordBatch>('records/received');

/** The server has answered for the current versions of these records. */
export const recordsPushed = createAction<{ acceptedIds: string[]; rejectedIds: string[] }>(
  'records/pushed',
);

/** The records with these ids, and the steps of such items, leave the device without a trace. */
export const recordsRemoved = createAction<string[]>('records/removed');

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
  outbox: new Map(),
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

/** Returns `map` itself where it has none of `ids`. */
function omitIds<Value>(map: RecordMap<Value>, ids: readonly string[]): RecordMap<Value> {
  if (!ids.some((id) => map.has(id))) return map;
  const nextMap = new Map(map);
  for (const id of ids) nextMap.delete(id);
  return nextMap;
}

function queueRecords(state: RecordsState, batch: RecordBatch): RecordsState {
  const outbox = new Map(state.outbox);
  for (const collection of EDITABLE_COLLECTIONS) {
    for (const { id } of batch[collection] ?? []) {
      const replacedStamp = state[collection].get(id)?.updatedAt ?? EPOCH;
      const earlierStamps = [...(outbox.get(id)?.earlierStamps ?? []), replacedStamp];
      outbox.set(id, { collection, earlierStamps, isRejected: false });
    }
  }
  return { ...state, outbox };
}

function dequeueRecords(state: RecordsState, ids: readonly string[]): RecordsState {
  const outbox = omitIds(state.outbox, ids);
  return outbox === state.outbox ? state : { ...state, outbox };
}

function markRejected(state: RecordsState, ids: readonly string[]): RecordsState {
  const outbox = new Map(state.outbox);
  for (const id of ids) {
    const entry = outbox.get(id);
    if (entry) outbox.set(id, { ...entry, isRejected: true });
  }
  return { ...state, outbox };
}

function removeRecords(state: RecordsState, ids: readonly string[]): RecordsState {
  const idSet = new Set(ids);
  const steps = [...state.steps.values()].filter(
    (step) => idSet.has(step.id) || idSet.has(step.itemId),
  );
  const allIds = [...ids, ...steps.map(({ id }) => id)];
  const deletedSteps = steps.map((step) => ({ ...step, deletedAt: EPOCH }));
  let nextState = dequeueRecords(putRecords(state, { steps: deletedSteps }), allIds);
  for (const collection of COLLECTIONS) {
    nextState = { ...nextState, [collection]: omitIds<unknown>(nextState[collection], allIds) };
  }
  return nextState;
}

/** Plans stay behind. Sort results cannot be pushed, but stay on the device for their review. */
function queueAllRecords(state: RecordsState): RecordsState {
  const batch = Object.fromEntries(
    EDITABLE_COLLECTIONS.map((collection) => [collection, [...state[collection].values()]]),
  );
  return queueRecords({ ...state, dailyPlans: new Map() }, batch);
}

/** A sort result shares its id with its capture, so the id alone does not name a record. */
export function getOutboxEntry(
  state: RecordsState,
  collection: Collection,
  id: string,
): OutboxEntry | undefined {
  const entry = state.outbox.get(id);
  return entry?.collection === collection ? entry : undefined;
}

export function buildRecordsState(state: Omit<RecordsState, 'stepsByItemId'>): RecordsState {
  return { ...state, stepsByItemId: indexSteps(new Map(), [...state.steps.values()]) };
}

export function recordsReducer(state = initialState, action: UnknownAction): RecordsState {
  if (recordsEdited.match(action)) {
    return putRecords(queueRecords(state, action.payload), action.payload);
  }
  if (recordsReceived.match(action)) {
    const batch = action.payload;
    const ids = EDITABLE_COLLECTIONS.flatMap((name) => batch[name]?.map(({ id }) => id) ?? []);
    return putRecords(dequeueRecords(state, ids), batch);
  }
  if (recordsPushed.match(action)) {
    const { acceptedIds, rejectedIds } = action.payload;
    return markRejected(dequeueRecords(state, acceptedIds), rejectedIds);
  }
  if (recordsRemoved.match(action)) return removeRecords(state, action.payload);
  if (ownerChanged.match(action)) return queueAllRecords(state);
  return state;
}
