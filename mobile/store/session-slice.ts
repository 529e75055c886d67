import type { Role } from '@hearthcut/core/schemas/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionUser {
  id: string;
  /** From the access token. It only selects screens: the server checks the role on every call. */
  role: Role | null;
}

interface SessionState {
  isRestored: boolean;
  user: SessionUser | null;
}

const initialState: SessionState = { isRestored: false, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<SessionUser>) => ({
      isRestored: true,
      user: payload,
    }),
    signedOut: () => ({ isRestored: true, user: null }),
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
