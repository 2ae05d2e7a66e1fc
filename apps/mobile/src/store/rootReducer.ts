import { combineReducers } from '@reduxjs/toolkit';

import { accountSlice } from './slices/accountSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { recordsReducer } from './slices/recordsSlice';
import { sessionSlice } from './slices/sessionSlice';

export const rootReducer = combineReducers({
  account: accountSlice.reducer,
  preferences: preferencesSlice.reducer,
  records: recordsReducer,
  session: sessionSlice.reducer,
});
