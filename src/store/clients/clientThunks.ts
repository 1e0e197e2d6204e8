import type { Client, CreateClientBody } from '@curbnote/common';
import { ignoreNotFound } from '../../api/errors';
import { storeItem } from '../collection';
import { noteActions } from '../notes/notesSlice';
import { refreshNotes } from '../notes/refreshNotes';
import { fetchItem } from '../refreshCollection';
import { createRevision } from '../revision';
import { refreshTasks } from '../tasks/refreshTasks';
import { taskActions } from '../tasks/tasksSlice';
import { removeTasks } from '../tasks/taskThunks';
import type { AppThunk } from '../types';
import { clientActions } from './clientsSlice';

function filterByClient<Item extends { clientId: string | null }>(
  itemsById: Record<string, Item>,
  clientId: string,
): Item[] {
  return Object.values(itemsById).filter(item => item.clientId === clientId);
}

export function fetchClient(clientId: string): AppThunk<Client> {
  return (dispatch, _getState, { api }) =>
    dispatch(fetchItem<Client>(clientActions, clientId, api.getClient));
}

export function createClient(body: CreateClientBody): AppThunk<Client> {
  return async (dispatch, _getState, { api }) => {
    const client = await api.createClient(body);
    dispatch(storeItem(clientActions, client));
    return client;
  };
}

export function renameClient(clientId: string, name: string): AppThunk<Client> {
  return async (dispatch, _getState, { api }) => {
    const client = await api.renameClient(clientId, { name });
    dispatch(storeItem(clientActions, client));
    // Filings and proposals hold the client's name.
    dispatch(refreshNotes());
    return client;
  };
}

/** Resolves with the target client. */
export function mergeClient(
  clientId: string,
  targetClientId: string,
): AppThunk<Client> {
  return async (dispatch, getState, { api }) => {
    const target = await api.mergeClient(clientId, { targetClientId });
    const revision = createRevision();
    const movedTasks = filterByClient(getState().tasks.entities, clientId).map(
      task => ({ ...task, clientId: targetClientId }),
    );
    dispatch(storeItem(clientActions, target));
    dispatch(taskActions.itemsReceived({ items: movedTasks, revision }));
    dispatch(clientActions.itemsRemoved({ ids: [clientId], revision }));
    dispatch(refreshTasks());
    dispatch(refreshNotes());
    return target;
  };
}

export function deleteClient(clientId: string): AppThunk {
  return async (dispatch, getState, { api }) => {
    await api.deleteClient(clientId).catch(ignoreNotFound);
    const revision = createRevision();
    const noteIds = filterByClient(getState().notes.entities, clientId).map(
      note => note.id,
    );
    dispatch(noteActions.itemsRemoved({ ids: noteIds, revision }));
    dispatch(clientActions.itemsRemoved({ ids: [clientId], revision }));
    await dispatch(removeTasks(task => task.clientId === clientId));
    dispatch(refreshTasks());
    // Restores the notes that are filed under another client as well.
    dispatch(refreshNotes());
  };
}
