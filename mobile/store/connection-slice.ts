import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  isOffline: boolean;
  isSocketConnected: boolean;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = {
  isOffline: false,
  isSocketConnected: false,
  clockOffsetMs: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Partial<ConnectionState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;
