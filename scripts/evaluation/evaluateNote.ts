import { randomUUID } from 'node:crypto';
import type { Client, Note } from '@curbnote/common';
import type { NoteCase } from './caseFiles';
import type { Check } from './Check';
import {
  createEvaluationAccount,
  type EvaluationContext,
} from './EvaluationAccount';
import { scoreProposals } from './scoreProposals';

/** Sends the note from a new account that holds the case's clients. */
export async function evaluateNote(
  context: EvaluationContext,
  noteCase: NoteCase,
): Promise<Check[]> {
  const { id, text, inputMode, capturedAt, timezone } = noteCase;
  const account = await createEvaluationAccount(context, timezone);
  const note = await account.runCase(
    id,
    new Date(capturedAt),
    async postRequest => {
      for (const { name, facts } of noteCase.clients) {
        const client = await postRequest<Client>('/clients', { name });
        for (const fact of facts) {
          await postRequest(`/clients/${client?.id}/facts`, fact);
        }
      }
      return postRequest<Note>('/notes', {
        id: randomUUID(),
        text,
        inputMode,
        capturedAt,
        timezone,
      });
    },
  );
  return scoreProposals(noteCase.expected, note?.proposals ?? [], timezone);
}
