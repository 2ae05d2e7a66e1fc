import type { Timestamps } from '../../domain/records';
import { type ClockCorrection, correctStamp, isTooFarAhead } from '../../domain/timestamps';
import { selectUnpushedRecords } from '../selectors/sync';
import { settingsEdited } from '../slices/accountSlice';
import { recordsEdited } from '../slices/recordsSlice';
import { clockOffsetMeasured } from '../slices/syncSlice';
import type { AppThunk } from '../types';
import { groupByCollection } from './batches';

/** Returns the device's time, corrected by what it last heard of the server's. */
export function getCorrectedTime(): AppThunk<number> {
  return (_dispatch, getState, { getDeviceTime }) =>
    getDeviceTime() + getState().sync.clockOffsetMs;
}

function replaceStamp<Value extends Timestamps>(record: Value, stamp: string): Value {
  const wasCreatedAhead = Date.parse(record.createdAt) > Date.parse(stamp);
  return {
    ...record,
    createdAt: wasCreatedAhead ? stamp : record.createdAt,
    updatedAt: stamp,
    deletedAt: record.deletedAt && stamp,
  };
}

function restampFutureEdits(correction: ClockCorrection): AppThunk {
  return (dispatch, getState) => {
    const restampedRecords = selectUnpushedRecords(getState())
      .filter(({ record }) => isTooFarAhead(record, correction))
      .map(({ collection, record, earlierStamps }) => ({
        collection,
        record: replaceStamp(record, correctStamp(record, earlierStamps, correction)),
      }));
    if (restampedRecords.length > 0) dispatch(recordsEdited(groupByCollection(restampedRecords)));

    const { unpushedSettings, settingsUpdatedAt } = getState().account;
    if (unpushedSettings && isTooFarAhead(unpushedSettings, correction)) {
      const updatedAt = correctStamp(unpushedSettings, [settingsUpdatedAt], correction);
      dispatch(settingsEdited({ updatedAt }));
    }
  };
}

/** Takes in a response's `serverTime`, and stamps again the edits that the server would reject. */
export function correctClock(serverInstant: string): AppThunk {
  return (dispatch, _getState, { getDeviceTime }) => {
    const serverTime = Date.parse(serverInstant);
    const errorMs = dispatch(getCorrectedTime()) - serverTime;
    dispatch(clockOffsetMeasured(serverTime - getDeviceTime()));
    dispatch(restampFutureEdits({ serverTime, errorMs }));
  };
}
