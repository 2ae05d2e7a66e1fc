import { createSlice } from '@reduxjs/toolkit';

import { appBackgrounded, appForegrounded, connectionLost, connectionRestored } from '../lifecycle';

export interface DeviceState {
  isConnected: boolean;
  isInForeground: boolean;
  /** The latest write to storage failed, so some changes exist only in memory. */
  hasFailedWrite: boolean;
}

const initialState: DeviceState = {
  isConnected: true,
  isInForeground: true,
  hasFailedWrite: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    writeFailed: (state) => ({ ...state, hasFailedWrite: true }),
    writeRecovered: (state) => ({ ...state, hasFailedWrite: false }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(connectionRestored, (state) => ({ ...state, isConnected: true }))
      .addCase(connectionLost, (state) => ({ ...state, isConnected: false }))
      .addCase(appForegrounded, (state) => ({ ...state, isInForeground: true }))
      .addCase(appBackgrounded, (state) => ({ ...state, isInForeground: false })),
});

export const { writeFailed, writeRecovered } = deviceSlice.actions;
