import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EditsByProposalId, ProposalEdit } from '../../domain/proposals';

/** What only this device knows about its captures. */
export interface SortingState {
  /** The captures with a sort request in flight. Not stored, so that a launch sends them again. */
  requestedIds: string[];
  /** The unsaved edits of each capture's proposals. */
  editsByCaptureId: Record<string, EditsByProposalId>;
  /** The captures that the worker sorted and whose items the user has not looked at. */
  arrivedIds: string[];
}

interface ProposalEditPayload {
  captureId: string;
  proposalId: string;
  edit: ProposalEdit;
}

const initialState: SortingState = { requestedIds: [], editsByCaptureId: {}, arrivedIds: [] };

export const sortingSlice = createSlice({
  name: 'sorting',
  initialState,
  reducers: {
    sortRequested(state, { payload: captureId }: PayloadAction<string>) {
      state.requestedIds.push(captureId);
    },
    sortSettled(state, { payload: captureId }: PayloadAction<string>) {
      state.requestedIds = state.requestedIds.filter((id) => id !== captureId);
    },
    proposalEdited(state, { payload }: PayloadAction<ProposalEditPayload>) {
      const { captureId, proposalId, edit } = payload;
      const edits = state.editsByCaptureId[captureId];
      state.editsByCaptureId[captureId] = {
        ...edits,
        [proposalId]: { ...edits?.[proposalId], ...edit },
      };
    },
    removalsUndone(state, { payload: captureId }: PayloadAction<string>) {
      for (const edit of Object.values(state.editsByCaptureId[captureId] ?? {})) {
        edit.isRemoved = false;
      }
    },
    reviewEnded(state, { payload: captureId }: PayloadAction<string>) {
      delete state.editsByCaptureId[captureId];
    },
    capturesArrived(state, { payload: captureIds }: PayloadAction<string[]>) {
      state.arrivedIds.push(...captureIds);
    },
    arrivalSeen(state, { payload: captureId }: PayloadAction<string>) {
      if (!state.arrivedIds.includes(captureId)) return;
      state.arrivedIds = state.arrivedIds.filter((id) => id !== captureId);
    },
  },
});

export const {
  sortRequested,
  sortSettled,
  proposalEdited,
  removalsUndone,
  reviewEnded,
  capturesArrived,
  arrivalSeen,
} = sortingSlice.actions;
