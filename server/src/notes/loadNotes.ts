import type { Filing, Note, NoteStatus } from '@curbnote/common';
import type { UserRow } from '../auth/requireSession';
import type { QueryExecutor } from '../database/connection';
import { loadFilings } from './loadFilings';
import { loadReviews, type NoteReview } from './loadProposals';
import { listProposalRows, type NoteRow } from './noteQueries';

export function serializeNote(
  row: NoteRow,
  review: NoteReview = { proposals: [], possiblyMissed: [] },
  filings: Filing[] = [],
): Note {
  const filedClient = filings.find(filing => filing.client)?.client;
  return {
    id: row.id,
    clientId: row.status === 'filed' ? (filedClient?.id ?? null) : row.clientId,
    text: row.text,
    inputMode: row.inputMode,
    recordingId: row.recordingId,
    status: row.status,
    capturedAt: row.capturedAt.toISOString(),
    timezone: row.timezone,
    createdAt: row.createdAt.toISOString(),
    ...review,
    filings,
  };
}

function listIds(rows: NoteRow[], status: NoteStatus): string[] {
  return rows.filter(row => row.status === status).map(row => row.id);
}

/** Adds proposals and filings to `rows`, with no query for a single note. */
export async function loadNotes(
  executor: QueryExecutor,
  user: UserRow,
  rows: NoteRow[],
): Promise<Note[]> {
  const reviews = await loadReviews(
    executor,
    user,
    rows.filter(row => row.status === 'proposed'),
    await listProposalRows(executor, user.id, listIds(rows, 'proposed')),
  );
  const filings = await loadFilings(executor, user.id, listIds(rows, 'filed'));
  return rows.map(row =>
    serializeNote(row, reviews.get(row.id), filings.get(row.id)),
  );
}

export async function loadNote(
  executor: QueryExecutor,
  user: UserRow,
  row: NoteRow,
): Promise<Note> {
  const [note] = await loadNotes(executor, user, [row]);
  return note;
}
