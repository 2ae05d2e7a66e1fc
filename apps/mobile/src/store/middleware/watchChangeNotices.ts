import { changeNoticed } from '../lifecycle';
import { selectHasSession, selectIsOnline } from '../selectors/sync';
import { getRetryDelay } from '../sync/backoff';
import type { AppStartListening, RootState } from '../types';

/** Returns the token with which the WebSocket should be open, or null where it should be closed. */
function selectSocketToken(state: RootState): string | null {
  const isNeeded = selectHasSession(state) && selectIsOnline(state) && state.device.isInForeground;
  return isNeeded ? (state.session.credentials?.token ?? null) : null;
}

/** Keeps the WebSocket open while the app is on the screen. */
export function watchChangeNotices(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectSocketToken(state) !== selectSocketToken(previousState),
    effect: async (_action, listener) => {
      const { cancelActiveListeners, delay, dispatch, getState, pause, signal, extra } = listener;
      cancelActiveListeners();
      const token = selectSocketToken(getState());
      if (token === null) return;

      let failureCount = 0;
      const handleNotice = (): void => {
        failureCount = 0;
        dispatch(changeNoticed());
      };
      while (!signal.aborted) {
        await pause(extra.changeNotices.listen(token, handleNotice, signal));
        // A sync tells a refused token from an outage, and stands in where sockets are blocked.
        dispatch(changeNoticed());
        await delay(getRetryDelay(failureCount));
        failureCount += 1;
      }
    },
  });
}
