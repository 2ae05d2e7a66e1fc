import { storeLoaded } from '../lifecycle';
import { endRefusedSession } from '../thunks/session';
import type { AppStartListening } from '../types';

/** Gives the API the session's token, and tells the session when that token is no longer valid. */
export function watchCredentials(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      storeLoaded.match(action) || state.session.credentials !== previousState.session.credentials,
    effect: (_action, { getState, extra: { api } }) =>
      api.setToken(getState().session.credentials?.token ?? null),
  });

  startListening({
    actionCreator: storeLoaded,
    effect: (_action, { dispatch, extra: { api } }) =>
      api.setUnauthorizedListener((error, token) => void dispatch(endRefusedSession(error, token))),
  });
}
