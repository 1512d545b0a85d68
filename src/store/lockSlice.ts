import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { endSession, startSession } from './sessionSlice';

export interface LockState {
  /** Whether the biometric lock is on for this device. */
  isEnabled: boolean;
  isLocked: boolean;
}

const initialState: LockState = { isEnabled: false, isLocked: false };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    setLockEnabled: (_state, action: PayloadAction<boolean>) => ({
      isEnabled: action.payload,
      isLocked: false,
    }),
    lockApp: (state) => ({ ...state, isLocked: state.isEnabled }),
    unlockApp: (state) => ({ ...state, isLocked: false }),
  },
  extraReducers: (builder) =>
    builder
      // One action starts the session and locks it, so no frame shows content before the lock.
      .addCase(startSession, (_state, { payload }) => ({
        isEnabled: payload.isLockEnabled,
        isLocked: payload.isLockEnabled,
      }))
      .addCase(endSession, () => initialState),
});

export const { setLockEnabled, lockApp, unlockApp } = lockSlice.actions;
