import {
  appBackgrounded,
  appForegrounded,
  connectionLost,
  connectionRestored,
  storeLoaded,
} from '../lifecycle';
import type { AppStartListening } from '../types';

/** Turns changes of the network and of the app's visibility into actions. */
export function watchDevice(startListening: AppStartListening): void {
  startListening({
    actionCreator: storeLoaded,
    effect: (_action, { dispatch, getState, extra: { connectivity, appState } }) => {
      connectivity.subscribe((isConnected) => {
        if (isConnected === getState().device.isConnected) return;
        dispatch(isConnected ? connectionRestored() : connectionLost());
      });
      appState.subscribe((isInForeground) => {
        if (isInForeground === getState().device.isInForeground) return;
        dispatch(isInForeground ? appForegrounded() : appBackgrounded());
      });
    },
  });
}
