import { listClientNames } from '../clients/nameQueries';
import type { ServerDependencies } from '../dependencies';
import { buildContext } from './buildContext';
import { checkClaims } from './claims/checkClaims';
import type { CheckedClaim } from './claims/CheckedClaim';
import { correctStaleClaims } from './claims/correctStaleClaims';
import { traceSources } from './claims/traceSources';
import { describeOmissions } from './describeOmissions';
import type { SearchPlan } from './planning/SearchPlan';
import type { ClientsById, Question } from './Question';
import { retrieveEvidence } from './retrieval/retrieveEvidence';

export type AnswerDraft = {
  isOutOfScope: boolean;
  claims: CheckedClaim[];
  /** Has the clients that `claims` cite. */
  clientsById: ClientsById;
  omissionNotice?: string;
};

const EMPTY_DRAFT: AnswerDraft = {
  isOutOfScope: false,
  claims: [],
  clientsById: new Map(),
};
const OUT_OF_SCOPE_DRAFT: AnswerDraft = { ...EMPTY_DRAFT, isOutOfScope: true };

/**
 * Runs `plan`, where null is out of scope, and returns the model's claims that
 * the records support. No connection is held while the model answers.
 */
export async function draftAnswer(
  { database, languageModel }: ServerDependencies,
  question: Question,
  plan: SearchPlan | null,
): Promise<AnswerDraft> {
  if (plan === null) {
    return OUT_OF_SCOPE_DRAFT;
  }
  const { records, coverage } = await retrieveEvidence(
    database,
    question.userId,
    plan,
  );
  // The model has not yet judged the scope of a question that names a client.
  if (records.length === 0 && plan.kind !== 'named_clients') {
    return EMPTY_DRAFT;
  }
  const clients = await listClientNames(database, question.userId, {
    clientIds: [...new Set(records.flatMap(record => record.clientId ?? []))],
  });
  const clientsById = new Map(clients.map(client => [client.id, client]));
  const context = buildContext(question, records, clientsById);
  const reply = await languageModel.answerQuestion(context.request);
  if (reply.isOutOfScope) {
    return OUT_OF_SCOPE_DRAFT;
  }
  const claims = correctStaleClaims(
    checkClaims(reply.claims, context, clientsById),
    records,
    clientsById,
  );
  return {
    isOutOfScope: false,
    claims: await traceSources(database, question.userId, claims),
    clientsById,
    omissionNotice: describeOmissions(
      coverage,
      context,
      claims,
      reply.excludedIds,
    ),
  };
}
