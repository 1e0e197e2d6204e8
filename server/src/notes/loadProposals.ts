import {
  type ClientMatch,
  type ClientNames,
  createReviewFlag,
  type Fact,
  type Note,
  type Proposal,
  type ProposalQuery,
} from '@curbnote/common';
import type { UserRow } from '../auth/requireSession';
import { getClient, listClientsByIds } from '../clients/clientQueries';
import type { Database } from '../database/connection';
import { buildProposal, type BuiltProposal } from '../filing/buildProposal';
import { createMatch } from '../filing/clients/matchMentions';
import { findMissedItems } from '../filing/findMissedItems';
import { createNotFoundError } from '../http/ApiError';
import { listOpenTasks } from '../tasks/listOpenTasks';
import { groupBy } from './groupBy';
import { type MatchedRow, matchProposals } from './matchProposals';
import {
  getNoteRowOfProposal,
  listProposalRows,
  type NoteRow,
  type ProposalRow,
} from './noteQueries';

type NoteReview = Pick<Note, 'proposals' | 'possiblyMissed'>;

/** Builds each proposal against the current records of its client. */
async function buildProposals(
  database: Database,
  user: UserRow,
  matchedRows: MatchedRow[],
): Promise<(BuiltProposal & { noteId: string })[]> {
  const clientIds = matchedRows.flatMap(
    item => item.clientMatch.clientId ?? [],
  );
  // "The showing is off" names no client, so its task can be anyone's.
  const needsAllTasks = matchedRows.some(
    ({ row, clientMatch }) =>
      clientMatch.status === 'unnamed' && row.payload.taskChanges.length > 0,
  );
  const [clients, openTasks] = await Promise.all([
    listClientsByIds(database, user.id, clientIds),
    listOpenTasks(database, user.id, needsAllTasks ? 'all' : clientIds),
  ]);
  const factsByClientId = new Map<string | null, Fact[]>(
    clients.map(client => [client.id, client.facts]),
  );
  return matchedRows.map(({ note, row, noteRows, clientMatch }) => ({
    noteId: note.id,
    ...buildProposal({
      id: row.id,
      modelVersion: row.modelVersion,
      mention: row.payload,
      otherMentions: noteRows
        .filter(other => other !== row)
        .map(other => other.payload),
      clientMatch,
      note: { ...note, currency: user.currency },
      facts: factsByClientId.get(clientMatch.clientId) ?? [],
      openTasks,
    }),
  }));
}

/** Computes the reviews of `proposedNotes` from their `proposalRows`, by note id. */
export async function loadReviews(
  database: Database,
  user: UserRow,
  proposedNotes: NoteRow[],
  proposalRows: ProposalRow[],
): Promise<Map<string, NoteReview>> {
  if (proposedNotes.length === 0) {
    return new Map();
  }
  const matchedRows = await matchProposals(
    database,
    user.id,
    proposedNotes,
    proposalRows,
  );
  const resultsByNoteId = groupBy(
    await buildProposals(database, user, matchedRows),
    result => result.noteId,
  );
  return new Map(
    proposedNotes.map(note => {
      const results = resultsByNoteId.get(note.id) ?? [];
      const possiblyMissed = findMissedItems(
        note.text,
        results.flatMap(result => result.coveredSpans),
        { ...note, currency: user.currency },
      );
      const proposals = results.map(result => result.proposal);
      return [note.id, { proposals, possiblyMissed }];
    }),
  );
}

function applyClientChoice(
  { row, clientMatch }: MatchedRow,
  chosenClient: ClientNames | undefined,
  { newClient }: ProposalQuery,
): ClientMatch {
  if (chosenClient) {
    return { ...createMatch(chosenClient), candidates: clientMatch.candidates };
  }
  if (!newClient) {
    return clientMatch;
  }
  const name = clientMatch.clientId ? row.payload.name : clientMatch.name;
  return {
    ...clientMatch,
    ...createReviewFlag(null),
    status: name === null ? 'unnamed' : 'new',
    name,
    clientId: null,
  };
}

/** Computes one proposal for the client that the agent chose in `query`. */
export async function loadProposal(
  database: Database,
  user: UserRow,
  proposalId: string,
  query: ProposalQuery,
): Promise<Proposal> {
  const note = await getNoteRowOfProposal(database, user.id, proposalId);
  const noteRows = await listProposalRows(database, user.id, [note.id]);
  const matchedRows = await matchProposals(database, user.id, [note], noteRows);
  const matchedRow = matchedRows.find(({ row }) => row.id === proposalId);
  if (!matchedRow) {
    throw createNotFoundError('note');
  }
  const chosenClient = query.clientId
    ? await getClient(database, user.id, query.clientId)
    : undefined;
  const clientMatch = applyClientChoice(matchedRow, chosenClient, query);
  const [{ proposal }] = await buildProposals(database, user, [
    { ...matchedRow, clientMatch },
  ]);
  return proposal;
}
