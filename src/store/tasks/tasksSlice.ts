import type { Task } from '@curbnote/common';
import { createSlice } from '@reduxjs/toolkit';
import { createCollectionReducers, createCollectionState } from '../collection';

export const tasksSlice = createSlice({
  name: 'tasks',
  initialState: createCollectionState<Task>(null),
  reducers: createCollectionReducers<Task>(),
});

export const taskActions = tasksSlice.actions;
