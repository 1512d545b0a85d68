import { configureStore, type Store } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { lockSlice, type LockState } from './lockSlice';
import { sessionSlice, type SessionState } from './sessionSlice';

export interface AppState {
  session: SessionState;
  lock: LockState;
}

export type AppStore = Store<AppState>;

export function createAppStore(): AppStore {
  return configureStore({ reducer: { session: sessionSlice.reducer, lock: lockSlice.reducer } });
}

export const useAppSelector = useSelector.withTypes<AppState>();
