import type { CreateNoteBody, Note } from '@curbnote/common';
import { and, eq, lte, or, sql } from 'drizzle-orm';
import type { UserRow } from '../auth/requireSession';
import { listClientNames, listClientsByIds } from '../clients/clientQueries';
import type { Transaction } from '../database/connection';
import { runUserTransaction } from '../database/runUserTransaction';
import { notes, proposals } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import {
  buildExtractionContext,
  selectContextClientIds,
} from '../filing/extractionContext';
import { sanitizeExtraction } from '../filing/sanitizeExtraction';
import { matchMentions } from '../filing/matchMentions';
import type { StoredMention } from '../filing/types';
import { getRecording } from '../recordings/recordingQueries';
import { loadNote, serializeNote } from './loadNotes';
import { loadReviews } from './loadProposals';
import {
  getNoteRow,
  isNote,
  type NoteRow,
  type ProposalRow,
} from './noteQueries';
import { listOpenTasks, resolveClientId } from './recordQueries';

/** After this time, the instance that began an extraction is presumed dead. */
const EXTRACTION_LEASE_MS = 30_000;

/**
 * Stores the note as `pending` and returns it. Returns undefined when it needs
 * no extraction, or when another request holds the lease.
 */
async function claimExtraction(
  transaction: Transaction,
  userId: string,
  body: CreateNoteBody,
  now: Date,
): Promise<NoteRow | undefined> {
  if (body.recordingId) {
    await getRecording(transaction, userId, body.recordingId);
  }
  // A retry replaces these fields, because the agent can edit a failed note.
  const fields = {
    text: body.text,
    inputMode: body.inputMode,
    capturedAt: new Date(body.capturedAt),
    timezone: body.timezone,
    recordingId: body.recordingId,
    clientId:
      body.clientId &&
      (await resolveClientId(transaction, userId, body.clientId)),
    status: 'pending' as const,
    extractionStartedAt: now,
  };
  const leaseCutoff = new Date(now.getTime() - EXTRACTION_LEASE_MS);
  const [note] = await transaction
    .insert(notes)
    .values({ ...fields, userId, id: body.id, createdAt: now })
    .onConflictDoUpdate({
      target: [notes.userId, notes.id],
      set: fields,
      setWhere: or(
        eq(notes.status, 'failed'),
        and(
          eq(notes.status, 'pending'),
          lte(notes.extractionStartedAt, leaseCutoff),
        ),
      ),
    })
    .returning();
  return note;
}

/** Returns false when `note` was discarded, deleted or claimed again meanwhile. */
async function finishExtraction(
  transaction: Transaction,
  note: NoteRow,
  status: 'proposed' | 'failed',
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(notes)
    .set({ status })
    .where(
      and(
        isNote(note.userId, note.id),
        eq(notes.status, 'pending'),
        sql`${notes.extractionStartedAt} = ${note.extractionStartedAt}`,
      ),
    );
  return rowCount === 1;
}

/** Returns the stored proposals, or null when the result came too late. */
async function storeProposals(
  transaction: Transaction,
  note: NoteRow,
  mentions: StoredMention[],
  modelVersion: string,
): Promise<ProposalRow[] | null> {
  if (!(await finishExtraction(transaction, note, 'proposed'))) {
    return null;
  }
  const rows = mentions.map((payload, mentionIndex) => ({
    userId: note.userId,
    noteId: note.id,
    mentionIndex,
    payload,
    modelVersion,
  }));
  return rows.length === 0
    ? []
    : transaction.insert(proposals).values(rows).returning();
}

/** Makes the one model call. No connection is held while it runs. */
async function extractMentions(
  { database, languageModel }: ServerDependencies,
  note: NoteRow,
): Promise<StoredMention[]> {
  const clientNames = await listClientNames(database, note.userId);
  const clientIds = selectContextClientIds(note, clientNames);
  const [clients, openTasks] = await Promise.all([
    listClientsByIds(database, note.userId, clientIds),
    clientIds.length > 0 ? listOpenTasks(database, note.userId, clientIds) : [],
  ]);
  const { request, taskIdsByReference } = buildExtractionContext(
    note,
    clientIds.flatMap(id => clients.find(client => client.id === id) ?? []),
    openTasks,
  );
  const extraction = await languageModel.extractNote(request);
  const mentions = sanitizeExtraction(extraction, taskIdsByReference);
  return matchMentions(mentions, note, clientNames).map((match, index) => ({
    ...mentions[index],
    matchedClientId: match.clientId,
  }));
}

/**
 * Stores and extracts a note. Sending an id again returns the stored note,
 * which is `pending` while another request extracts it.
 */
export async function submitNote(
  dependencies: ServerDependencies,
  user: UserRow,
  body: CreateNoteBody,
): Promise<Note> {
  const { database, languageModel, clock } = dependencies;
  const loadStoredNote = async (): Promise<Note> =>
    loadNote(database, user, await getNoteRow(database, user.id, body.id));

  const note = await runUserTransaction(database, user.id, transaction =>
    claimExtraction(transaction, user.id, body, clock.getNow()),
  );
  if (!note) {
    return loadStoredNote();
  }

  let mentions: StoredMention[];
  try {
    mentions = await extractMentions(dependencies, note);
  } catch (error) {
    await runUserTransaction(database, user.id, transaction =>
      finishExtraction(transaction, note, 'failed'),
    );
    throw error;
  }

  const proposalRows = await runUserTransaction(
    database,
    user.id,
    transaction =>
      storeProposals(transaction, note, mentions, languageModel.modelVersion),
  );
  if (!proposalRows) {
    return loadStoredNote();
  }
  const reviews = await loadReviews(database, user, [note], proposalRows);
  return serializeNote({ ...note, status: 'proposed' }, reviews.get(note.id));
}
