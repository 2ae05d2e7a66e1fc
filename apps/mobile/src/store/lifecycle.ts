/** The events that slices and watchers share. */
import { createAction } from '@reduxjs/toolkit';

import type { Credentials } from '../services/tokenStorage';

/** The state is about to be read from storage. */
export const storeLoadStarted = createAction('lifecycle/storeLoadStarted');

/** The state has been read from storage. The payload holds the slices that it replaces. */
export const storeLoaded = createAction<object>('lifecycle/storeLoaded');

/** Another browser tab has stored the slices that the payload replaces. */
export const slicesAdopted = createAction<object>('lifecycle/slicesAdopted');

export const appForegrounded = createAction('lifecycle/appForegrounded');
export const appBackgrounded = createAction('lifecycle/appBackgrounded');
export const connectionRestored = createAction('lifecycle/connectionRestored');
export const connectionLost = createAction('lifecycle/connectionLost');

/** The server has something to pull. */
export const changeNoticed = createAction('lifecycle/changeNoticed');

/** The morning plan time has passed while the app was running. */
export const morningTimeReached = createAction('lifecycle/morningTimeReached');

/** The last page of a pull, even an empty one, has been merged. */
export const pullFinished = createAction('lifecycle/pullFinished');

/** Resets every slice but those of the device, and removes the user's data from storage. */
export const userDataCleared = createAction('lifecycle/userDataCleared');

/**
 * The records on this device now belong to another account, to which all of them are pushed.
 * A null payload stands for the account that the next sync creates.
 */
export const ownerChanged = createAction<Credentials | null>('lifecycle/ownerChanged');
