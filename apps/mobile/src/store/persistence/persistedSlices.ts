import type { RootState } from '../types';

interface SliceStorage<State> {
  /** Raise it when the slice's shape changes: a value of another version is discarded. */
  version: number;
  /** The fields to store, where not all of them. */
  fields?: readonly (keyof State & string)[];
}

export type SliceName = Exclude<keyof RootState, 'records'>;

/** The small slices that survive a restart, each as one JSON value. */
export const PERSISTED_SLICES: { [Name in SliceName]?: SliceStorage<RootState[Name]> } = {
  account: { version: 1 },
  pick: { version: 1 },
  preferences: { version: 1 },
  timer: { version: 1 },
  session: { version: 1, fields: ['phase', 'ownerId', 'endReason'] },
  sync: { version: 1, fields: ['cursor', 'clockOffsetMs', 'lastSyncedAt'] },
};
