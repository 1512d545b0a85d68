import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  userId: string | null;
  /** True when the server, not the member, ended the last session. */
  hasExpired: boolean;
}

const initialState: SessionState = { status: 'restoring', userId: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, action: PayloadAction<{ userId: string; isLockEnabled: boolean }>) => ({
      status: 'signedIn' as const,
      userId: action.payload.userId,
      hasExpired: false,
    }),
    endSession: (_state, action: PayloadAction<{ hasExpired: boolean }>) => ({
      status: 'signedOut' as const,
      userId: null,
      hasExpired: action.payload.hasExpired,
    }),
  },
});

export const { startSession, endSession } = sessionSlice.actions;
