import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionStatus } from '../../services/permissions';

export interface NotificationsState {
  /** Null until the system has been asked. */
  permission: PermissionStatus | null;
}

const initialState: NotificationsState = { permission: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationPermissionRead(state, { payload }: PayloadAction<PermissionStatus>) {
      state.permission = payload;
    },
  },
});

export const { notificationPermissionRead } = notificationsSlice.actions;
