import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { slicesAdopted, storeLoaded, userDataCleared } from './lifecycle';
import { accountSlice } from './slices/accountSlice';
import { deviceSlice } from './slices/deviceSlice';
import { draftSlice } from './slices/draftSlice';
import { notificationsSlice } from './slices/notificationsSlice';
import { pickSlice } from './slices/pickSlice';
import { planSlice } from './slices/planSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { recordsReducer } from './slices/recordsSlice';
import { sessionSlice } from './slices/sessionSlice';
import { sortingSlice } from './slices/sortingSlice';
import { syncSlice } from './slices/syncSlice';
import { timerSlice } from './slices/timerSlice';
import { voiceSlice } from './slices/voiceSlice';

const slicesReducer = combineReducers({
  account: accountSlice.reducer,
  device: deviceSlice.reducer,
  notifications: notificationsSlice.reducer,
  pick: pickSlice.reducer,
  timer: timerSlice.reducer,
  draft: draftSlice.reducer,
  plan: planSlice.reducer,
  preferences: preferencesSlice.reducer,
  records: recordsReducer,
  session: sessionSlice.reducer,
  sorting: sortingSlice.reducer,
  sync: syncSlice.reducer,
  voice: voiceSlice.reducer,
});

type State = ReturnType<typeof slicesReducer>;

export function rootReducer(state: State | undefined, action: UnknownAction): State {
  if (state && (storeLoaded.match(action) || slicesAdopted.match(action))) {
    return slicesReducer({ ...state, ...action.payload }, action);
  }
  if (state && userDataCleared.match(action)) {
    return slicesReducer({ device: state.device, preferences: state.preferences }, action);
  }
  return slicesReducer(state, action);
}
