import { storeLoadStarted } from '../lifecycle';
import { adoptOtherTabWrite } from '../thunks/otherTabs';
import { followOtherTab } from '../thunks/session';
import type { AppStartListening } from '../types';

/** Subscribes before storage is read, so that no write falls between the read and the subscription. */
export function watchOtherTabs(startListening: AppStartListening): void {
  startListening({
    actionCreator: storeLoadStarted,
    effect: (_action, { dispatch, extra: { recordStorage, tokenStorage } }) => {
      tokenStorage.subscribe(() => void dispatch(followOtherTab()));
      recordStorage.subscribe((entries) => void dispatch(adoptOtherTabWrite(entries)));
    },
  });
}
