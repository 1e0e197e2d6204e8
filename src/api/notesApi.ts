import type {
  ConfirmNoteBody,
  CreateNoteBody,
  FilingResult,
  ListNotesQuery,
  Note,
  Page,
  Proposal,
  ProposalQuery,
} from '@curbnote/common';
import { MODEL_TIMEOUT_MS, type HttpClient } from './httpClient';

export type NotesApi = {
  createNote: (body: CreateNoteBody) => Promise<Note>;
  listNotes: (query: Partial<ListNotesQuery>) => Promise<Page<Note>>;
  getNote: (noteId: string) => Promise<Note>;
  getProposal: (proposalId: string, query: ProposalQuery) => Promise<Proposal>;
  confirmNote: (noteId: string, body: ConfirmNoteBody) => Promise<FilingResult>;
  discardNote: (noteId: string) => Promise<Note>;
  revertNote: (noteId: string) => Promise<Note>;
};

export function createNotesApi({ sendRequest }: HttpClient): NotesApi {
  return {
    createNote: body =>
      sendRequest('POST', '/notes', {
        data: body,
        timeoutMs: MODEL_TIMEOUT_MS,
      }),
    listNotes: query => sendRequest('GET', '/notes', { params: query }),
    getNote: noteId => sendRequest('GET', `/notes/${noteId}`),
    getProposal: (proposalId, query) =>
      sendRequest('GET', `/proposals/${proposalId}`, { params: query }),
    confirmNote: (noteId, body) =>
      sendRequest('POST', `/notes/${noteId}/confirm`, { data: body }),
    discardNote: noteId =>
      sendRequest('POST', `/notes/${noteId}/discard`, { data: {} }),
    revertNote: noteId =>
      sendRequest('POST', `/notes/${noteId}/revert`, { data: {} }),
  };
}
