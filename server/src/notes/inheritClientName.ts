import { eq, lt, ne } from 'drizzle-orm';
import type { ExtractedMention } from '../ai/NoteExtractor';
import type { QueryExecutor } from '../database/connection';
import { notes } from '../database/schema';
import { listMentions } from './listMentions';
import type { NoteRow } from './noteQueries';

/** Returns the last client name in the earlier notes of `note`'s recording. */
async function findPrecedingName(
  executor: QueryExecutor,
  { userId, recordingId, capturedAt }: NoteRow,
): Promise<string | null> {
  if (recordingId === null) {
    return null;
  }
  const rows = await listMentions(executor, userId, [
    eq(notes.recordingId, recordingId),
    lt(notes.capturedAt, capturedAt),
    ne(notes.status, 'discarded'),
  ]);
  return rows.find(row => row.mention.name !== null)?.mention.name ?? null;
}

/**
 * A long transcript arrives as several notes, and a later one may begin with
 * "she". Its first mention, if unnamed, gets the last name spoken before it.
 * The match is flagged for review, because that name is not in `note.text`.
 */
export async function inheritClientName(
  executor: QueryExecutor,
  note: NoteRow,
  mentions: ExtractedMention[],
): Promise<ExtractedMention[]> {
  const [firstMention, ...otherMentions] = mentions;
  if (!firstMention || firstMention.name !== null || note.clientId !== null) {
    return mentions;
  }
  const name = await findPrecedingName(executor, note);
  return [{ ...firstMention, name }, ...otherMentions];
}
