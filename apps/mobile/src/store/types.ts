import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { StateWriter } from './persistence/StateWriter';
import type { rootReducer } from './rootReducer';
import type { TaskQueue } from './sync/taskQueue';
import type { Services } from '../services/services';

/** The third argument of a thunk, and a watcher's `extra`. */
export interface ThunkContext extends Services {
  stateWriter: StateWriter;
  /** Syncs and changes of account run here, one at a time. */
  syncQueue: TaskQueue;
  /** Requests for the day's first plan run here, one at a time. */
  planQueue: TaskQueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, ThunkContext>;
