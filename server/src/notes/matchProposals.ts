import type { ClientMatch } from '@curbnote/common';
import { listClientNames } from '../clients/nameQueries';
import type { Database } from '../database/connection';
import { matchMentions } from '../filing/clients/matchMentions';
import { groupBy } from './groupBy';
import type { NoteRow, ProposalRow } from './noteQueries';

export type MatchedRow = {
  note: NoteRow;
  row: ProposalRow;
  /** Every proposal of `note`, `row` included. */
  noteRows: ProposalRow[];
  clientMatch: ClientMatch;
};

/** Matches the `proposalRows` of `notes` against the user's current clients. */
export async function matchProposals(
  database: Database,
  userId: string,
  notes: NoteRow[],
  proposalRows: ProposalRow[],
): Promise<MatchedRow[]> {
  const rowsByNoteId = groupBy(proposalRows, row => row.noteId);
  const texts = [
    ...notes.map(note => note.text),
    ...proposalRows.flatMap(row => row.payload.name ?? []),
  ];
  const clientIds = [
    ...notes.flatMap(note => note.clientId ?? []),
    ...proposalRows.flatMap(row => row.payload.matchedClientId ?? []),
  ];

  async function matchRows(similarNames: string[]): Promise<MatchedRow[]> {
    const clients = await listClientNames(database, userId, {
      texts,
      clientIds,
      similarNames,
    });
    return notes.flatMap(note => {
      const noteRows = rowsByNoteId.get(note.id) ?? [];
      const mentions = noteRows.map(row => row.payload);
      return matchMentions(mentions, note, clients).map(
        (clientMatch, index) => ({
          note,
          row: noteRows[index],
          noteRows,
          clientMatch,
        }),
      );
    });
  }

  // Only a new name needs the similar clients, of which there can be many.
  const matchedRows = await matchRows([]);
  const newNames = matchedRows
    .filter(({ clientMatch }) => clientMatch.status === 'new')
    .flatMap(({ clientMatch }) => clientMatch.name ?? []);
  return newNames.length === 0 ? matchedRows : matchRows(newNames);
}
