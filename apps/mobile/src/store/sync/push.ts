import { groupByCollection, splitIntoPushes } from './batches';
import { correctClock } from './clock';
import { selectUnpushedRecords, type UnpushedRecord } from '../selectors/sync';
import { type SettingsEdit, settingsPushed } from '../slices/accountSlice';
import { recordsPushed } from '../slices/recordsSlice';
import type { AppThunk } from '../types';

function sendPush(records: UnpushedRecord[], user: SettingsEdit | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const response = await api.pushRecords({ ...groupByCollection(records), user });
    const codeById = new Map(response.rejectedRecords.map(({ id, code }) => [id, code]));
    const { records: currentRecords, session } = getState();

    // A record that was edited while the request was in flight stays queued.
    const answeredIds = records
      .filter(({ collection, record }) => currentRecords[collection].get(record.id) === record)
      .map(({ record }) => record.id);
    dispatch(
      recordsPushed({
        acceptedIds: answeredIds.filter((id) => !codeById.has(id)),
        rejectedIds: answeredIds.filter((id) => codeById.get(id) === 'invalid_record'),
      }),
    );
    if (user && codeById.get(session.ownerId ?? '') !== 'future_timestamp') {
      dispatch(settingsPushed(user));
    }
    dispatch(correctClock(response.serverTime));
  };
}

/** Pushes everything that is queued now. Later edits, and new stamps, start another sync. */
export function pushEdits(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { unpushedSettings } = getState().account;
    if (unpushedSettings) await dispatch(sendPush([], unpushedSettings));
    const records = selectUnpushedRecords(getState()).filter(({ isRejected }) => !isRejected);
    for (const group of splitIntoPushes(records)) await dispatch(sendPush(group, null));
  };
}
