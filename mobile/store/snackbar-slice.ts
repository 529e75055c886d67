import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session-slice';

interface SnackbarMessage {
  text: string;
  isError: boolean;
}

interface SnackbarState {
  message: SnackbarMessage | null;
  /** Increments per message, so that a new one restarts the display timer. */
  sequenceNumber: number;
}

const initialState: SnackbarState = { message: null, sequenceNumber: 0 };

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState,
  reducers: {
    snackbarShown(state, { payload }: PayloadAction<SnackbarMessage>) {
      state.message = payload;
      state.sequenceNumber += 1;
    },
    snackbarDismissed(state) {
      state.message = null;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions;
