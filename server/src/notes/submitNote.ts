import { randomUUID } from 'node:crypto';
import type { CreateNoteBody, Note } from '@curbnote/common';
import { and, eq, lte, or, sql } from 'drizzle-orm';
import type { ExtractedMention } from '../ai/NoteExtractor';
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

const EMPTY_MENTION: ExtractedMention = {
  name: null,
  isNewClient: false,
  passage: null,
  facts: [],
  tasks: [],
  taskChanges: [],
};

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
  // A retry replaces these fields, so that the text last sent is the one read.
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

/** Returns false, and stores nothing, when the result came too late. */
async function storeProposals(
  transaction: Transaction,
  note: NoteRow,
  rows: ProposalRow[],
): Promise<boolean> {
  const isCurrent = await finishExtraction(transaction, note, 'proposed');
  if (isCurrent && rows.length > 0) {
    await transaction.insert(proposals).values(rows);
  }
  return isCurrent;
}

/**
 * Makes the one model call, with no connection held. `deletedClientId` is the
 * note's client where that was deleted; it flags a match with a namesake.
 */
async function extractProposals(
  { database, languageModel }: ServerDependencies,
  note: NoteRow,
  deletedClientId: string | null,
): Promise<ProposalRow[]> {
  const { userId } = note;
  const clientNames = await listClientNames(database, userId);
  const clientIds = selectContextClientIds(note, clientNames);
  const [clients, openTasks] = await Promise.all([
    listClientsByIds(database, userId, clientIds),
    clientIds.length > 0 ? listOpenTasks(database, userId, clientIds) : [],
  ]);
  const { request, taskIdsByReference } = buildExtractionContext(
    note,
    clientIds.flatMap(id => clients.find(client => client.id === id) ?? []),
    openTasks,
  );
  const extraction = await languageModel.extractNote(request);
  const mentions = sanitizeExtraction(extraction, taskIdsByReference);
  // A note written for a client belongs on their timeline, whatever it holds.
  if (mentions.length === 0 && note.clientId !== null) {
    mentions.push(EMPTY_MENTION);
  }
  return matchMentions(mentions, note, clientNames).map(
    (match, mentionIndex) => ({
      userId,
      id: randomUUID(),
      noteId: note.id,
      mentionIndex,
      payload: {
        ...mentions[mentionIndex],
        matchedClientId: deletedClientId ?? match.clientId,
      },
      modelVersion: languageModel.modelVersion,
    }),
  );
}

/**
 * Extracts a claimed note. Returns undefined when the result came too late. Any
 * error releases the claim, so that a retry need not wait for the lease.
 */
async function proposeNote(
  dependencies: ServerDependencies,
  user: UserRow,
  note: NoteRow,
  body: CreateNoteBody,
): Promise<Note | undefined> {
  const { database } = dependencies;
  const deletedClientId = note.clientId ? null : (body.clientId ?? null);
  try {
    const rows = await extractProposals(dependencies, note, deletedClientId);
    // The records are read again, because they can change during the model call.
    const [isStored, reviews] = await Promise.all([
      runUserTransaction(database, user.id, transaction =>
        storeProposals(transaction, note, rows),
      ),
      loadReviews(database, user, [note], rows),
    ]);
    return isStored
      ? serializeNote({ ...note, status: 'proposed' }, reviews.get(note.id))
      : undefined;
  } catch (error) {
    await runUserTransaction(database, user.id, transaction =>
      finishExtraction(transaction, note, 'failed'),
    );
    throw error;
  }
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
  const { database, clock } = dependencies;
  const note = await runUserTransaction(database, user.id, transaction =>
    claimExtraction(transaction, user.id, body, clock.getNow()),
  );
  const proposedNote =
    note && (await proposeNote(dependencies, user, note, body));
  return (
    proposedNote ??
    loadNote(database, user, await getNoteRow(database, user.id, body.id))
  );
}
