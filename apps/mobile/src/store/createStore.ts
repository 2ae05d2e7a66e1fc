import { configureStore, type Store } from '@reduxjs/toolkit';

import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState } from './types';
import type { Services } from '../services/services';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every record on every action, and the records are in `Map`s.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
