import type { ServerDependencies } from '../dependencies';
import { buildContext } from './buildContext';
import { checkClaims } from './claims/checkClaims';
import type { CheckedClaim } from './claims/CheckedClaim';
import { correctStaleClaims } from './claims/correctStaleClaims';
import { describeOmissions } from './describeOmissions';
import type { SearchPlan } from './planning/SearchPlan';
import type { Question } from './Question';
import { retrieveEvidence } from './retrieval/retrieveEvidence';

export type AnswerDraft = {
  isOutOfScope: boolean;
  claims: CheckedClaim[];
  omissionNotice?: string;
};

const OUT_OF_SCOPE_DRAFT: AnswerDraft = { isOutOfScope: true, claims: [] };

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
    return { isOutOfScope: false, claims: [] };
  }
  const context = buildContext(question, records);
  const reply = await languageModel.answerQuestion(context.request);
  if (reply.isOutOfScope) {
    return OUT_OF_SCOPE_DRAFT;
  }
  const { clientsById } = question;
  const claims = correctStaleClaims(
    checkClaims(reply.claims, context, clientsById),
    records,
    clientsById,
  );
  return {
    isOutOfScope: false,
    claims,
    omissionNotice: describeOmissions(
      coverage,
      context,
      claims,
      reply.excludedIds,
    ),
  };
}
