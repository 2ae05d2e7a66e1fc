import { type PickContext, type Ranking, rankItems } from '../src/domain/pick/ranking';
import type { RecordBatch } from '../src/domain/records';
import { recordsReceived, recordsReducer } from '../src/store/slices/recordsSlice';

/** Ranks `records` for 15 minutes, high energy and no place, unless `overrides` say otherwise. */
export function rankRecords(records: RecordBatch, overrides: Partial<PickContext> = {}): Ranking {
  return rankItems(recordsReducer(undefined, recordsReceived(records)), {
    minutesAvailable: 15,
    energy: 'high',
    placeId: null,
    now: new Date(),
    usualGapMinutes: 15,
    skippedItemIds: [],
    ...overrides,
  });
}
