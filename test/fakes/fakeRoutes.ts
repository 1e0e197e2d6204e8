import { applyTaskUpdate } from '@curbnote/common';
import {
  buildAnswer,
  buildClient,
  buildFactDetail,
  buildNote,
  buildProposal,
  buildTask,
} from '../fixtures/builders';

/** Throw it from a route handler to send an error response. */
export class ErrorResponse extends Error {
  constructor(code, message = `The server answered ${code}.`, headers = {}) {
    super(message);
    this.code = code;
    this.headers = headers;
  }
}

function findRecord(list, id) {
  const record = list.find(candidate => candidate.id === id);
  if (record === undefined) {
    throw new ErrorResponse('not_found', 'That no longer exists.');
  }
  return record;
}

function putRecord(list, record) {
  const index = list.findIndex(candidate => candidate.id === record.id);
  list[index === -1 ? list.length : index] = record;
  return record;
}

function patchRecord(list, id, fields) {
  return putRecord(list, { ...findRecord(list, id), ...fields });
}

function deleteRecord(list, id) {
  list.splice(list.indexOf(findRecord(list, id)), 1);
}

function getPage(list, { limit = 100, cursor = 0, status, clientId }) {
  const matches = list
    .filter(record => !status || [status].flat().includes(record.status))
    .filter(record => !clientId || record.clientId === clientId);
  const endIndex = Number(cursor) + limit;
  return {
    items: matches.slice(Number(cursor), endIndex),
    nextCursor: endIndex < matches.length ? String(endIndex) : null,
  };
}

/** The default handlers. They echo requests into `records`, and validate and derive nothing. */
export function createFakeRoutes(records) {
  const getAuthResult = () => ({
    token: `token-${records.user.id}`,
    user: records.user,
    passwordRemoved: false,
  });
  const sendNoContent = () => undefined;

  return {
    'POST /auth/signup': getAuthResult,
    'POST /auth/login': getAuthResult,
    'POST /auth/code/request': sendNoContent,
    'POST /auth/code/verify': getAuthResult,
    'POST /auth/logout': sendNoContent,
    'GET /account': () => records.user,
    'PATCH /account': ({ body: { aiNoticeAcknowledged, ...fields } }) => {
      const aiNoticeAckAt = aiNoticeAcknowledged
        ? new Date().toISOString()
        : records.user.aiNoticeAckAt;
      records.user = { ...records.user, ...fields, aiNoticeAckAt };
      return records.user;
    },
    'PUT /account/password': sendNoContent,
    'DELETE /account': sendNoContent,

    'POST /recordings': ({ body }) => ({
      id: body.id,
      durationSec: 5,
      transcript: records.transcript,
    }),
    'POST /notes': ({ body }) =>
      putRecord(
        records.notes,
        buildNote({ ...body, proposals: records.proposals }),
      ),
    'GET /notes': ({ query }) =>
      getPage(
        [...records.notes].sort((first, second) =>
          second.capturedAt.localeCompare(first.capturedAt),
        ),
        query,
      ),
    'GET /notes/:id': ({ id }) => findRecord(records.notes, id),
    'GET /proposals/:id': ({ id }) => buildProposal({ id }),
    'POST /notes/:id/confirm': ({ id }) => ({
      note: patchRecord(records.notes, id, { status: 'filed', proposals: [] }),
      clients: [],
      tasks: [],
    }),
    'POST /notes/:id/discard': ({ id }) =>
      patchRecord(records.notes, id, { status: 'discarded', proposals: [] }),
    'POST /notes/:id/revert': ({ id }) =>
      patchRecord(records.notes, id, {
        status: 'proposed',
        proposals: records.proposals,
        filings: [],
      }),

    'GET /clients': ({ query }) => getPage(records.clients, query),
    'POST /clients': ({ body }) =>
      putRecord(records.clients, buildClient(body)),
    'GET /clients/:id': ({ id }) => findRecord(records.clients, id),
    'PATCH /clients/:id': ({ id, body }) =>
      patchRecord(records.clients, id, body),
    'DELETE /clients/:id': ({ id }) => deleteRecord(records.clients, id),
    'POST /clients/:id/merge': ({ id, body }) => {
      deleteRecord(records.clients, id);
      return findRecord(records.clients, body.targetClientId);
    },

    'POST /clients/:id/facts': ({ id, body }) =>
      putRecord(
        records.facts,
        buildFactDetail({
          ...body,
          clientId: id,
          amountCents: null,
          currency: null,
        }),
      ),
    'GET /facts/:id': ({ id }) => findRecord(records.facts, id),
    'PATCH /facts/:id': ({ id, body }) => patchRecord(records.facts, id, body),
    'DELETE /facts/:id': ({ id }) => deleteRecord(records.facts, id),

    'GET /tasks': ({ query }) =>
      getPage(records.tasks, { status: 'open', ...query }),
    'POST /tasks': ({ body }) => putRecord(records.tasks, buildTask(body)),
    'GET /tasks/:id': ({ id }) => findRecord(records.tasks, id),
    'PATCH /tasks/:id': ({ id, body }) =>
      putRecord(
        records.tasks,
        applyTaskUpdate(findRecord(records.tasks, id), body, new Date()),
      ),

    'POST /questions': () => buildAnswer(),
  };
}
