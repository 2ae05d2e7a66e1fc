import { createSelector } from '@reduxjs/toolkit';

import { type CaptureStatus, getCaptureStatus } from '../../domain/captures';
import {
  applyProposalEdits,
  type EditsByProposalId,
  type ReviewedProposal,
} from '../../domain/proposals';
import {
  type Capture,
  getLiveRecord,
  getLiveRecords,
  isLive,
  type SortResult,
} from '../../domain/records';
import { compareCreation } from '../../domain/timestamps';
import type { RootState } from '../types';

const NO_EDITS: EditsByProposalId = {};

export interface CaptureEntry {
  capture: Capture;
  status: CaptureStatus;
  /** The worker sorted it, and the user has not looked at its items. */
  hasArrived: boolean;
}

export function selectCapture(state: RootState, captureId: string): Capture | undefined {
  return getLiveRecord(state.records.captures, captureId);
}

export function selectSortResult(state: RootState, captureId: string): SortResult | undefined {
  return getLiveRecord(state.records.sortResults, captureId);
}

export function selectProposalEdits(state: RootState, captureId: string): EditsByProposalId {
  return state.sorting.editsByCaptureId[captureId] ?? NO_EDITS;
}

export const selectProposals = createSelector(
  [selectSortResult, selectProposalEdits],
  (result, edits): ReviewedProposal[] => applyProposalEdits(result?.items ?? [], edits),
);

/** Newest first. */
export const selectCaptureEntries = createSelector(
  [
    (state: RootState) => state.records.captures,
    (state: RootState) => state.records.sortResults,
    (state: RootState) => state.sorting.editsByCaptureId,
    (state: RootState) => state.sorting.arrivedIds,
  ],
  (captures, results, editsByCaptureId, arrivedIds): CaptureEntry[] =>
    getLiveRecords(captures)
      .sort((first, second) => compareCreation(second, first))
      .map((capture) => {
        const result = getLiveRecord(results, capture.id);
        return {
          capture,
          status: getCaptureStatus(capture, result, capture.id in editsByCaptureId),
          hasArrived: arrivedIds.includes(capture.id),
        };
      }),
);

export function selectCaptureEntry(state: RootState, captureId: string): CaptureEntry | undefined {
  return selectCaptureEntries(state).find(({ capture }) => capture.id === captureId);
}

/** The captures that the user should hear about. */
export const selectNoticeEntries = createSelector([selectCaptureEntries], (entries) =>
  entries.filter(({ status, hasArrived }) => status !== 'sorted' || hasArrived),
);

export const selectCaptureItems = createSelector(
  [(state: RootState) => state.records.items, (_state: RootState, captureId: string) => captureId],
  (items, captureId) =>
    [...items.values()]
      .filter((item) => item.captureId === captureId && isLive(item))
      .sort(compareCreation),
);
