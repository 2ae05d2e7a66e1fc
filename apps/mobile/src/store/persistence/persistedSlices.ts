import type { RootState } from '../types';

interface SliceStorage<State> {
  /** The fields to store, where not all of them. */
  fields?: readonly (keyof State & string)[];
  /** Holds the user's input, so open browser tabs take over each other's writes of it. */
  isSharedByTabs?: boolean;
}

export type SliceName = Exclude<keyof RootState, 'records'>;

/** The small slices that survive a restart, each as one JSON value. See also `migrations.ts`. */
export const PERSISTED_SLICES: { [Name in SliceName]?: SliceStorage<RootState[Name]> } = {
  account: {},
  pick: {},
  draft: { isSharedByTabs: true },
  preferences: {},
  timer: {},
  session: { fields: ['phase', 'ownerId', 'endReason'] },
  sorting: { fields: ['editsByCaptureId', 'arrivedIds'], isSharedByTabs: true },
  voice: { fields: ['recordingIds'], isSharedByTabs: true },
  sync: { fields: ['cursor', 'clockOffsetMs', 'lastSyncedAt'] },
};
