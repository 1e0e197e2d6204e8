import type { Note } from '@curbnote/common';
import { createSlice } from '@reduxjs/toolkit';
import { createCollectionReducers, createCollectionState } from '../collection';

export const notesSlice = createSlice({
  name: 'notes',
  initialState: createCollectionState<Note>(null),
  reducers: createCollectionReducers<Note>(),
});

export const noteActions = notesSlice.actions;
