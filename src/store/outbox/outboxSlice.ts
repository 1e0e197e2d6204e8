import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { connectionChanged } from '../connectionSlice';
import type { OutboxItem } from './outboxItem';
import type { StoredOutbox } from './outboxStorage';

type Upload = { noteId: string; fraction: number };

type OutboxState = {
  entities: Record<string, OutboxItem>;
  unreadableCount: number;
  /** The number of consecutive drains that ended in a transient error. */
  retryCount: number;
  upload: Upload | null;
};

export function createOutboxState({
  items,
  unreadableCount,
}: StoredOutbox): OutboxState {
  return {
    entities: Object.fromEntries(items.map(item => [item.id, item])),
    unreadableCount,
    retryCount: 0,
    upload: null,
  };
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: createOutboxState({ items: [], unreadableCount: 0 }),
  reducers: {
    itemsStored(state, action: PayloadAction<OutboxItem[]>): void {
      for (const item of action.payload) {
        state.entities[item.id] = item;
      }
    },
    itemRemoved(state, action: PayloadAction<string>): void {
      delete state.entities[action.payload];
    },
    retryCountChanged(state, action: PayloadAction<number>): void {
      state.retryCount = action.payload;
    },
    uploadChanged(state, action: PayloadAction<Upload | null>): void {
      state.upload = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(connectionChanged, state => {
      state.retryCount = 0;
    });
  },
});

export const outboxActions = outboxSlice.actions;
