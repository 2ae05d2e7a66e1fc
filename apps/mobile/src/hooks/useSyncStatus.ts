import { useEffect, useState } from 'react';

import { useAppSelector } from './useStore';
import type { SyncStatus } from '../domain/syncWording';
import { selectSyncStatus } from '../store/selectors/sync';

const SLOW_SYNC_MS = 800;

/** The status to show. A quick sync stays `synced`, so that nothing flickers after each edit. */
export function useSyncStatus(): SyncStatus {
  const status = useAppSelector(selectSyncStatus);
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (status !== 'syncing') return;
    const timeout = setTimeout(() => setIsSlow(true), SLOW_SYNC_MS);
    return () => {
      clearTimeout(timeout);
      setIsSlow(false);
    };
  }, [status]);
  return status === 'syncing' && !isSlow ? 'synced' : status;
}
