import { selectUsualGapMinutes } from '../selectors/account';
import { selectHasSession } from '../selectors/sync';
import { updateWidget } from '../thunks/widget';
import type { AppStartListening, RootState } from '../types';

/** The app covers the widget while it is on the screen, so a burst of edits can share an update. */
export const WIDGET_DEBOUNCE_MS = 2000;

/** The snapshot also depends on the time and the timezone, so showing or hiding the app counts. */
const INPUT_SELECTORS: ((state: RootState) => unknown)[] = [
  (state) => state.session.phase,
  (state) => state.records.items,
  (state) => state.records.stepsByItemId,
  (state) => state.records.places,
  (state) => state.pick.energy,
  (state) => state.device.isInForeground,
  selectUsualGapMinutes,
];

/** Rewrites the widget after each change to what it shows. */
export function watchWidget(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      INPUT_SELECTORS.some((selectInput) => selectInput(state) !== selectInput(previousState)),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      // Timers stop in the background, and a sign-out must clear the widget at once.
      const canWait = getState().device.isInForeground && selectHasSession(getState());
      if (canWait) await delay(WIDGET_DEBOUNCE_MS);
      await dispatch(updateWidget());
    },
  });
}
