import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from './types';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    connectionChanged(state, action: PayloadAction<boolean>): void {
      state.isOnline = action.payload;
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;

export function selectIsOnline(state: RootState): boolean {
  return state.connection.isOnline;
}
