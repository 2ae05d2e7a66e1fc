/** Takes over the input that another browser tab has stored and the server does not have. */
import { EDITABLE_COLLECTIONS } from '../../domain/records';
import { isNewer } from '../../domain/timestamps';
import type { StorageEntry } from '../../services/recordStorage';
import { slicesAdopted } from '../lifecycle';
import { getOwnerPrefix, SLICE_NAMES } from '../persistence/layout';
import { loadStore } from '../persistence/loadStore';
import { parseRecords } from '../persistence/parseRecords';
import { parseSlices } from '../persistence/parseSlices';
import { PERSISTED_SLICES } from '../persistence/persistedSlices';
import { selectHasSession } from '../selectors/sync';
import { settingsEdited } from '../slices/accountSlice';
import { getOutboxEntry, recordsEdited } from '../slices/recordsSlice';
import type { AppThunk } from '../types';

const SHARED_SLICE_NAMES = SLICE_NAMES.filter((name) => PERSISTED_SLICES[name]?.isSharedByTabs);

function adoptRecordEdits(entries: StorageEntry[], ownerPrefix: string): AppThunk {
  return (dispatch, getState) => {
    const { records: written } = parseRecords(entries, ownerPrefix);
    for (const collection of EDITABLE_COLLECTIONS) {
      const edits = [...written[collection].values()].filter((record) => {
        const current = getState().records[collection].get(record.id);
        const isUnpushed = getOutboxEntry(written, collection, record.id) !== undefined;
        return isUnpushed && (!current || isNewer(record, current));
      });
      if (edits.length > 0) dispatch(recordsEdited({ [collection]: edits }));
    }
  };
}

function adoptSettingsEdit(entries: StorageEntry[], ownerPrefix: string): AppThunk {
  return (dispatch, getState) => {
    const written = parseSlices(entries, ownerPrefix, ['account'], getState());
    const edit = written.account?.unpushedSettings;
    const { unpushedSettings, settingsUpdatedAt } = getState().account;
    if (edit && isNewer(edit, unpushedSettings ?? { updatedAt: settingsUpdatedAt })) {
      dispatch(settingsEdited(edit));
    }
  };
}

export function adoptOtherTabWrite(entries: StorageEntry[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { stateWriter }) => {
    await dispatch(loadStore());
    await stateWriter.adoptStoredSlices(() => {
      if (!selectHasSession(getState())) return {};
      const ownerPrefix = getOwnerPrefix(getState().session.ownerId);
      dispatch(adoptRecordEdits(entries, ownerPrefix));
      dispatch(adoptSettingsEdit(entries, ownerPrefix));
      const slices = parseSlices(entries, ownerPrefix, SHARED_SLICE_NAMES, getState());
      dispatch(slicesAdopted(slices));
      return slices;
    });
  };
}
