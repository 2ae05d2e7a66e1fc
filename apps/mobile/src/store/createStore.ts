import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { WATCHERS } from './middleware/watchers';
import { StateWriter } from './persistence/StateWriter';
import { rootReducer } from './rootReducer';
import { TaskQueue } from './sync/taskQueue';
import type { AppDispatch, RootState, ThunkContext } from './types';
import type { Services } from '../services/services';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** The store is empty and idle until `loadStore` is dispatched. */
export function createStore(services: Services): AppStore {
  const context: ThunkContext = {
    ...services,
    stateWriter: new StateWriter(services),
    syncQueue: new TaskQueue(),
    planQueue: new TaskQueue(),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkContext>({
    extra: context,
  });
  for (const watch of WATCHERS) watch(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk every record on every action, and the records are in `Map`s.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
