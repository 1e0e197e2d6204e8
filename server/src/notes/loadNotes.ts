import type { Note, NoteStatus } from '@curbnote/common';
import type { UserRow } from '../auth/requireSession';
import type { Database } from '../database/connection';
import { loadFilings } from './loadFilings';
import { loadReviews } from './loadProposals';
import { listProposalRows, type NoteRow } from './noteQueries';

type NoteDetails = Pick<Note, 'proposals' | 'possiblyMissed' | 'filings'>;

export function serializeNote(
  row: NoteRow,
  {
    proposals = [],
    possiblyMissed = [],
    filings = [],
  }: Partial<NoteDetails> = {},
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
    proposals,
    possiblyMissed,
    filings,
  };
}

function listIdsByStatus(rows: NoteRow[], status: NoteStatus): string[] {
  return rows.filter(row => row.status === status).map(row => row.id);
}

/** Adds proposals and filings to `rows`, in a fixed number of queries. */
export async function loadNotes(
  database: Database,
  user: UserRow,
  rows: NoteRow[],
): Promise<Note[]> {
  const reviews = await loadReviews(
    database,
    user,
    rows.filter(row => row.status === 'proposed'),
    await listProposalRows(
      database,
      user.id,
      listIdsByStatus(rows, 'proposed'),
    ),
  );
  const filings = await loadFilings(
    database,
    user.id,
    listIdsByStatus(rows, 'filed'),
  );
  return rows.map(row =>
    serializeNote(row, {
      ...reviews.get(row.id),
      filings: filings.get(row.id),
    }),
  );
}

export async function loadNote(
  database: Database,
  user: UserRow,
  row: NoteRow,
): Promise<Note> {
  const [note] = await loadNotes(database, user, [row]);
  return note;
}
