import {
  confirmNoteBodySchema,
  createNoteBodySchema,
  createPageSchema,
  filingResultSchema,
  idParamsSchema,
  listNotesQuerySchema,
  noteSchema,
  proposalQuerySchema,
  proposalSchema,
} from '@curbnote/common';
import { resolveClientIds } from '../clients/resolveClientIds';
import { runUserTransaction } from '../database/runUserTransaction';
import type { RoutePlugin } from '../http/types';
import { confirmNote } from './confirmNote';
import { loadNote, loadNotes, serializeNote } from './loadNotes';
import { loadProposal } from './loadProposals';
import { discardNote, getNoteRow, listNoteRows } from './noteQueries';
import { revertNote } from './revertNote';
import { submitNote } from './submitNote';

export const noteRoutes: RoutePlugin = async (server, dependencies) => {
  const { database, clock } = dependencies;

  server.post(
    '/notes',
    {
      onRequest: server.requireProviderAccess,
      schema: {
        summary: 'Store a note and propose how to file it',
        body: createNoteBodySchema,
        response: { 200: noteSchema, 202: noteSchema },
      },
    },
    async ({ user, body }, reply) => {
      const note = await submitNote(dependencies, user, body);
      return reply.status(note.status === 'pending' ? 202 : 200).send(note);
    },
  );

  server.get(
    '/notes',
    {
      schema: {
        summary: 'List notes, newest capture first',
        querystring: listNotesQuerySchema,
        response: { 200: createPageSchema(noteSchema) },
      },
    },
    async ({ user, query }) => {
      if (query.clientId) {
        await resolveClientIds(database, user.id, [query.clientId]);
      }
      const page = await listNoteRows(database, user.id, query);
      return { ...page, items: await loadNotes(database, user, page.items) };
    },
  );

  server.get(
    '/notes/:id',
    {
      schema: {
        summary: 'Read a note with its proposals or filings',
        params: idParamsSchema,
        response: { 200: noteSchema },
      },
    },
    async ({ user, params }) =>
      loadNote(database, user, await getNoteRow(database, user.id, params.id)),
  );

  server.get(
    '/proposals/:id',
    {
      schema: {
        summary: 'Recompute a proposal for another client',
        params: idParamsSchema,
        querystring: proposalQuerySchema,
        response: { 200: proposalSchema },
      },
    },
    ({ user, params, query }) => loadProposal(database, user, params.id, query),
  );

  server.post(
    '/notes/:id/confirm',
    {
      schema: {
        summary: 'File a proposed note',
        params: idParamsSchema,
        body: confirmNoteBodySchema,
        response: { 200: filingResultSchema },
      },
    },
    ({ user, params, body }) =>
      runUserTransaction(database, user.id, transaction =>
        confirmNote(
          transaction,
          user,
          params.id,
          body.proposals,
          clock.getNow(),
        ),
      ),
  );

  server.post(
    '/notes/:id/discard',
    {
      schema: {
        summary: 'Discard a note that is not filed',
        params: idParamsSchema,
        response: { 200: noteSchema },
      },
    },
    async ({ user, params }) => {
      const note = await runUserTransaction(database, user.id, transaction =>
        discardNote(transaction, user.id, params.id),
      );
      return serializeNote(note);
    },
  );

  server.post(
    '/notes/:id/revert',
    {
      schema: {
        summary: 'Undo the filing of a note',
        params: idParamsSchema,
        response: { 200: noteSchema },
      },
    },
    async ({ user, params }) => {
      const note = await runUserTransaction(database, user.id, transaction =>
        revertNote(transaction, user.id, params.id, clock.getNow()),
      );
      return loadNote(database, user, note);
    },
  );
};
