import { randomUUID } from 'node:crypto';
import type { ClientNames, CreateNoteBody, Note } from '@curbnote/common';
import type { ExtractedMention } from '../ai/NoteExtractor';
import type { UserRow } from '../auth/requireSession';
import { listClientsByIds } from '../clients/clientQueries';
import { listClientNames } from '../clients/nameQueries';
import type { Database } from '../database/connection';
import { runUserTransaction } from '../database/runUserTransaction';
import type { ServerDependencies } from '../dependencies';
import { locateName, splitNameWords } from '../filing/clients/locateName';
import { matchMentions } from '../filing/clients/matchMentions';
import {
  buildExtractionContext,
  selectContextClientIds,
} from '../filing/extractionContext';
import { sanitizeExtraction } from '../filing/sanitizeExtraction';
import { listOpenTasks } from '../tasks/listOpenTasks';
import {
  claimExtraction,
  finishExtraction,
  storeProposals,
} from './extractionQueries';
import { inheritClientName } from './inheritClientName';
import { loadNote, serializeNote } from './loadNotes';
import { loadReviews } from './loadProposals';
import { getNoteRow, type NoteRow, type ProposalRow } from './noteQueries';

const EMPTY_MENTION: ExtractedMention = {
  name: null,
  isNewClient: false,
  passage: null,
  facts: [],
  tasks: [],
  taskChanges: [],
};

/** Returns the note's own client, and those that it or `otherNames` may name. */
function listNoteClients(
  database: Database,
  { userId, text, clientId }: NoteRow,
  otherNames: string[] = [],
): Promise<ClientNames[]> {
  return listClientNames(database, userId, {
    texts: [text, ...otherNames],
    clientIds: clientId ? [clientId] : [],
  });
}

function listAbsentNames(mentions: ExtractedMention[], text: string): string[] {
  const nameWords = splitNameWords(text);
  return mentions
    .flatMap(mention => mention.name ?? [])
    .filter(name => locateName(name, text, nameWords) === null);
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
  const clientNames = await listNoteClients(database, note);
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
  const mentions = await inheritClientName(
    database,
    note,
    sanitizeExtraction(extraction, taskIdsByReference),
  );
  // A note written for a client belongs on their timeline, whatever it holds.
  if (mentions.length === 0 && note.clientId !== null) {
    mentions.push(EMPTY_MENTION);
  }
  // Reusing `clientNames` records a match with a client that was deleted during
  // the model call, so that the proposal is flagged.
  const absentNames = listAbsentNames(mentions, note.text);
  const candidates =
    absentNames.length === 0
      ? clientNames
      : await listNoteClients(database, note, absentNames);
  return matchMentions(mentions, note, candidates).map(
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
