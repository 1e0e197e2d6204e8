import type {
  ConfirmedProposal,
  FilingResult,
  TextSpan,
} from '@curbnote/common';
import type { UserRow } from '../auth/requireSession';
import { listClientsByIds, touchClients } from '../clients/clientQueries';
import type { Transaction } from '../database/connection';
import { filings } from '../database/schema';
import { buildSearchVector } from '../database/searchVector';
import { addFactVersion } from '../facts/factVersions';
import { buildExcerpts } from '../filing/buildExcerpts';
import { ApiError, createNotFoundError } from '../http/ApiError';
import { getTask, insertTasks } from '../tasks/taskQueries';
import { loadFilings } from './loadFilings';
import { serializeNote } from './loadNotes';
import {
  changeNoteStatus,
  getNoteRow,
  listProposalRows,
  type NoteRow,
} from './noteQueries';
import {
  type FilingTarget,
  resolveFilingTargets,
} from './resolveFilingTargets';
import { applyTaskChanges } from './taskChangeQueries';

/** Replaces an empty `confirmedProposals`, so that every filed note has a filing. */
const NOTE_ONLY_PROPOSAL: ConfirmedProposal = {
  client: null,
  factChanges: [],
  tasks: [],
  taskChanges: [],
};

function listSourceSpans(target: FilingTarget, text: string): TextSpan[] {
  const items = [...target.factChanges, ...target.tasks, ...target.taskChanges];
  const spans = items.flatMap(item => item.sourceSpan ?? []);
  if (spans.some(({ start, end }) => start > end || end > text.length)) {
    throw new ApiError(
      'invalid_input',
      'An item refers to text that is not in this note.',
    );
  }
  return spans;
}

async function insertFilings(
  transaction: Transaction,
  { userId, id: noteId, text, capturedAt }: NoteRow,
  targets: FilingTarget[],
): Promise<void> {
  const proposalRows = await listProposalRows(transaction, userId, [noteId]);
  const sources = targets.map(target => ({
    hasClient: target.clientId !== null,
    itemSpans: listSourceSpans(target, text),
    mentions: target.proposalIds.map(proposalId => {
      const row = proposalRows.find(({ id }) => id === proposalId);
      if (!row) {
        throw createNotFoundError('proposal');
      }
      return row.payload;
    }),
  }));
  const mentions = proposalRows.map(row => row.payload);
  await transaction.insert(filings).values(
    buildExcerpts(text, sources, mentions).map((excerpt, filingIndex) => ({
      userId,
      noteId,
      clientId: targets[filingIndex].clientId,
      filingIndex,
      capturedAt,
      excerpt,
      searchVector: buildSearchVector(excerpt),
    })),
  );
}

async function fileProposals(
  transaction: Transaction,
  note: NoteRow,
  confirmedProposals: ConfirmedProposal[],
  now: Date,
): Promise<void> {
  const { userId, id: sourceNoteId, capturedAt: statedAt } = note;
  const targets = await resolveFilingTargets(
    transaction,
    userId,
    confirmedProposals.length > 0 ? confirmedProposals : [NOTE_ONLY_PROPOSAL],
    now,
  );
  await insertFilings(transaction, note, targets);

  const versions = targets.flatMap(({ clientId, factChanges }) =>
    clientId === null
      ? []
      : factChanges.map(item => ({
          ...item,
          clientId,
          sourceNoteId,
          statedAt,
        })),
  );
  for (const version of versions) {
    await addFactVersion(transaction, userId, version, now);
  }

  const newTasks = targets.flatMap(({ clientId, tasks }) =>
    tasks.map(task => ({ ...task, clientId, sourceNoteId })),
  );
  await insertTasks(transaction, userId, newTasks, now);

  const taskChanges = targets.flatMap(target => target.taskChanges);
  await applyTaskChanges(transaction, note, taskChanges, now);

  const clientIds = targets.flatMap(target => target.clientId ?? []);
  await touchClients(transaction, userId, clientIds, now);
}

async function loadFilingResult(
  transaction: Transaction,
  user: UserRow,
  row: NoteRow,
): Promise<FilingResult> {
  const filingsByNoteId = await loadFilings(transaction, user.id, [row.id]);
  const note = serializeNote(row, { filings: filingsByNoteId.get(row.id) });
  const clientIds = note.filings.flatMap(filing => filing.client?.id ?? []);
  const clients = await listClientsByIds(transaction, user.id, clientIds);
  const tasks = note.filings.flatMap(filing => filing.tasks);
  for (const { taskId } of note.filings.flatMap(item => item.taskChanges)) {
    tasks.push(await getTask(transaction, user.id, taskId));
  }
  return { note, clients, tasks };
}

/** Files a proposed note. For a filed note, it only returns the result. */
export async function confirmNote(
  transaction: Transaction,
  user: UserRow,
  noteId: string,
  confirmedProposals: ConfirmedProposal[],
  now: Date,
): Promise<FilingResult> {
  let note = await getNoteRow(transaction, user.id, noteId);
  if (note.status !== 'filed') {
    note = await changeNoteStatus(transaction, note, {
      from: ['proposed'],
      to: 'filed',
    });
    await fileProposals(transaction, note, confirmedProposals, now);
  }
  return loadFilingResult(transaction, user, note);
}
