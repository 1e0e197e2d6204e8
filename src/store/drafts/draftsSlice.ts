import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../types';

const initialState: Record<string, string> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(
      state,
      { payload }: PayloadAction<{ key: string; text: string }>,
    ): void {
      state[payload.key] = payload.text;
    },
  },
});

export const { draftChanged } = draftsSlice.actions;

export function selectDraft(state: RootState, key: string): string {
  return state.drafts[key] ?? '';
}

export function selectDraftCount(state: RootState): number {
  return Object.values(state.drafts).filter(text => text.trim() !== '').length;
}
