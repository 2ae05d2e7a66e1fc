/** The ways in which a capture ends: saved, saved without sorting, edited or discarded. */
import { buildDeletionPatch, editRecords, type RecordEdit } from './editRecords';
import { buildNewItem, deleteItem, updateItem } from './items';
import { saveSteps } from './steps';
import { getPlainItemId, splitIntoPlainItems } from '../../domain/captures';
import type { ProposalEdit } from '../../domain/proposals';
import type { Proposal } from '../../domain/records';
import { createNextStamp, isUnedited } from '../../domain/timestamps';
import {
  selectCapture,
  selectCaptureItems,
  selectProposalEdits,
  selectProposals,
  selectSortResult,
} from '../selectors/captures';
import { selectSteps } from '../selectors/records';
import { draftAppended, draftCleared } from '../slices/draftSlice';
import { recordsEdited } from '../slices/recordsSlice';
import { arrivalSeen, reviewEnded } from '../slices/sortingSlice';
import { getCorrectedTime } from '../sync/clock';
import type { AppThunk } from '../types';

const SORTED = { state: 'sorted', errorMessage: null } as const;

/** Items and steps take their proposal's id, as the worker's do, so none can exist twice. */
function insertMissingItems(captureId: string, proposals: readonly Proposal[]): AppThunk {
  return (dispatch, getState) => {
    const missingProposals = proposals.filter(({ id }) => !getState().records.items.has(id));
    const items = missingProposals.map(({ steps: _steps, duplicateOfId: _id, ...fields }) =>
      buildNewItem({ ...fields, captureId }),
    );
    const steps = missingProposals.flatMap(({ id: itemId, steps: proposedSteps }) =>
      proposedSteps.map((step, order) => ({
        ...step,
        itemId,
        order,
        done: false,
        aiGenerated: true,
      })),
    );
    dispatch(
      editRecords({
        create: { items, steps },
        update: { captures: [{ id: captureId, ...SORTED }] },
      }),
    );
  };
}

function applyEdit(itemId: string, { isRemoved, steps, ...fields }: ProposalEdit): AppThunk {
  return (dispatch, getState) => {
    if (isRemoved) {
      dispatch(deleteItem(itemId));
      return;
    }
    dispatch(updateItem({ id: itemId, ...fields }));
    if (steps) dispatch(saveSteps(itemId, selectSteps(getState(), itemId), steps));
  };
}

/**
 * Saves the proposals, and returns how many were kept. The user's edits are applied as edits of
 * the saved items, and a removal as a deletion, so they also win over the worker's copies.
 */
export function saveProposals(captureId: string): AppThunk<number> {
  return (dispatch, getState) => {
    const proposals = selectSortResult(getState(), captureId)?.items ?? [];
    const keptProposals = selectProposals(getState(), captureId);
    const edits = selectProposalEdits(getState(), captureId);
    dispatch(insertMissingItems(captureId, proposals));
    for (const [itemId, edit] of Object.entries(edits)) dispatch(applyEdit(itemId, edit));
    for (const { id, parentId } of keptProposals) {
      const savedParentId = getState().records.items.get(id)?.parentId;
      const hasLostParent =
        parentId === null && proposals.some((other) => other.id === savedParentId);
      if (hasLostParent) dispatch(updateItem({ id, parentId }));
    }
    dispatch(reviewEnded(captureId));
    dispatch(arrivalSeen(captureId));
    return keptProposals.length;
  };
}

/** Adds one plain item for each line of the capture, and returns their count. */
export function saveCaptureUnsorted(captureId: string): AppThunk<number> {
  return (dispatch, getState) => {
    const capture = selectCapture(getState(), captureId);
    if (!capture || capture.state === 'sorted') return 0;
    const items = splitIntoPlainItems(capture.rawText).map((fields, index) =>
      buildNewItem({ ...fields, id: getPlainItemId(captureId, index), captureId }),
    );
    dispatch(
      editRecords({ create: { items }, update: { captures: [{ id: captureId, ...SORTED }] } }),
    );
    return items.length;
  };
}

/**
 * Where the user saved a capture without sorting, deletes the worker's items that nobody edited.
 * The stamp is only just newer than the worker's, so that an edit that syncs later still wins.
 */
export function deleteWorkerDuplicates(captureId: string): AppThunk {
  return (dispatch, getState) => {
    if (!getState().records.items.has(getPlainItemId(captureId, 0))) return;
    const deletedAt = new Date(dispatch(getCorrectedTime())).toISOString();
    const items = selectCaptureItems(getState(), captureId)
      .filter((item) => isUnedited(item) && selectSteps(getState(), item.id).every(isUnedited))
      .map((item) => ({ ...item, deletedAt, updatedAt: createNextStamp(item.updatedAt) }));
    if (items.length > 0) dispatch(recordsEdited({ items }));
  };
}

/** Adds one plain item for each line of the draft, and returns their count. */
export function saveDraftUnsorted(): AppThunk<number> {
  return (dispatch, getState, { createId }) => {
    const items = splitIntoPlainItems(getState().draft.text).map((fields) =>
      buildNewItem({ ...fields, id: createId() }),
    );
    dispatch(editRecords({ create: { items } }));
    dispatch(draftCleared());
    return items.length;
  };
}

export function discardCapture(captureId: string): AppThunk<RecordEdit> {
  return editRecords({ update: { captures: [buildDeletionPatch(captureId)] } });
}

/** A capture's text never changes, so editing it discards the capture and starts a new one. */
export function moveCaptureToDraft(captureId: string): AppThunk {
  return (dispatch, getState) => {
    const capture = selectCapture(getState(), captureId);
    if (!capture) return;
    dispatch(draftAppended({ text: capture.rawText, source: capture.source }));
    dispatch(discardCapture(captureId));
  };
}
