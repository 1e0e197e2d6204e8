import type { Client } from '@curbnote/common';
import { createSlice } from '@reduxjs/toolkit';
import { createCollectionReducers, createCollectionState } from '../collection';

export const clientsSlice = createSlice({
  name: 'clients',
  initialState: createCollectionState<Client>(null),
  reducers: createCollectionReducers<Client>(),
});

export const clientActions = clientsSlice.actions;
