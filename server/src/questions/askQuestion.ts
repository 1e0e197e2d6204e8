import { randomUUID } from 'node:crypto';
import type { Answer, AskQuestionBody } from '@curbnote/common';
import type { UserRow } from '../auth/requireSession';
import { listClientNames } from '../clients/nameQueries';
import { resolveClientIds } from '../clients/resolveClientIds';
import type { Transaction } from '../database/connection';
import { runUserTransaction } from '../database/runUserTransaction';
import type { ServerDependencies } from '../dependencies';
import { getRecording } from '../recordings/recordingQueries';
import { buildAnswer } from './buildAnswer';
import type { CheckedClaim } from './claims/CheckedClaim';
import { type AnswerDraft, draftAnswer } from './draftAnswer';
import { createSearchPlan } from './planning/createSearchPlan';
import type { Question } from './Question';
import { insertQuestion } from './questionQueries';

function getCitedClientIds(claim: CheckedClaim): string[] {
  return claim.records.flatMap(record => record.clientId ?? []);
}

/**
 * A client can be deleted while the model answers. Claims about that client are
 * then left out, and a question that names the client is not stored.
 */
async function saveAnswer(
  transaction: Transaction,
  question: Question,
  namedClientIds: string[],
  draft: AnswerDraft,
): Promise<Answer> {
  const { userId, text, recordingId, now } = question;
  const clientIds = [
    ...namedClientIds,
    ...draft.claims.flatMap(getCitedClientIds),
  ];
  const liveClientIds = await resolveClientIds(transaction, userId, clientIds);
  const deletedClientIds = clientIds.filter(
    (_, index) => liveClientIds[index] === null,
  );
  const isLive = (clientId: string): boolean =>
    !deletedClientIds.includes(clientId);
  const claims = draft.claims.filter(claim =>
    getCitedClientIds(claim).every(isLive),
  );
  const id = randomUUID();
  const content = buildAnswer(question, { ...draft, claims });
  if (namedClientIds.every(isLive)) {
    const { answer, citedNoteIds } = content;
    await insertQuestion(
      transaction,
      { userId, id, text, answer, citedNoteIds, recordingId, createdAt: now },
      liveClientIds.filter(clientId => clientId !== null),
    );
  }
  return { id, ...content };
}

/** Answers a question from the records of `user`, and stores both. */
export async function askQuestion(
  dependencies: ServerDependencies,
  user: UserRow,
  { text, clientId = null, recordingId = null }: AskQuestionBody,
): Promise<Answer> {
  const { database, languageModel, clock } = dependencies;
  if (recordingId !== null) {
    await getRecording(database, user.id, recordingId);
  }
  const question: Question = {
    userId: user.id,
    text,
    clientId,
    recordingId,
    now: clock.getNow(),
    timeZone: user.timezone,
  };
  const { plan, namedClientIds } = await createSearchPlan(
    languageModel,
    question,
    filter => listClientNames(database, user.id, filter),
  );
  const draft = await draftAnswer(dependencies, question, plan);
  return runUserTransaction(database, user.id, transaction =>
    saveAnswer(transaction, question, namedClientIds, draft),
  );
}
