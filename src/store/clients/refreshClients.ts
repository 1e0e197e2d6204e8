import type { Client } from '@curbnote/common';
import { fetchAllPages, refreshCollection } from '../refreshCollection';
import type { AppThunk } from '../types';
import { clientActions } from './clientsSlice';

export function refreshClients(): AppThunk {
  return (dispatch, _getState, { api }) =>
    dispatch(
      refreshCollection<Client>(clientActions, onItems =>
        fetchAllPages(api.listClients, onItems),
      ),
    );
}
