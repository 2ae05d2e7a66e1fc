import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

import { correctClock, getCorrectedTime } from './clock';
import type { PullResponse } from '../../api/generated/types.gen';
import { COLLECTIONS, type RecordBatch } from '../../domain/records';
import { isNewer } from '../../domain/timestamps';
import { pullFinished } from '../lifecycle';
import { accountReceived } from '../slices/accountSlice';
import {
  getOutboxEntry,
  recordsReceived,
  recordsRemoved,
  type RecordsState,
} from '../slices/recordsSlice';
import { cursorAdvanced } from '../slices/syncSlice';
import type { AppThunk } from '../types';

/** The server's version wins, except over an unpushed edit that is newer. */
function findWinningRecords(page: PullResponse, local: RecordsState): RecordBatch {
  const batch: Record<string, object[]> = {};
  for (const collection of COLLECTIONS) {
    batch[collection] = page[collection].filter((pulled) => {
      const edit = getOutboxEntry(local, collection, pulled.id) && local[collection].get(pulled.id);
      return !edit || !isNewer(edit, pulled);
    });
  }
  return batch;
}

/** Synchronous, so that the page and its cursor reach storage in the same write. */
export function mergePage(page: PullResponse): AppThunk {
  return (dispatch, getState) => {
    const { user, usage, entitlement, purgedRecords } = page;
    dispatch(correctClock(page.serverTime));
    dispatch(accountReceived({ user, usage, entitlement }));
    dispatch(recordsReceived(findWinningRecords(page, getState().records)));
    if (purgedRecords.length > 0) dispatch(recordsRemoved(purgedRecords.map(({ id }) => id)));
    dispatch(cursorAdvanced(page.cursor));
  };
}

/** The device keeps the Pick events of this month and the last. */
function removeOldPickEvents(): AppThunk {
  return (dispatch, getState) => {
    const keptFrom = startOfMonth(subMonths(dispatch(getCorrectedTime()), 1)).getTime();
    const { pickEvents, outbox } = getState().records;
    const oldIds = [...pickEvents.values()]
      .filter(({ id, at }) => Date.parse(at) < keptFrom && !outbox.has(id))
      .map(({ id }) => id);
    if (oldIds.length > 0) dispatch(recordsRemoved(oldIds));
  };
}

export function pullChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    let page: PullResponse;
    do {
      page = await api.pullRecords(getState().sync.cursor);
      dispatch(mergePage(page));
    } while (page.hasMore);
    dispatch(removeOldPickEvents());
    dispatch(pullFinished());
  };
}
