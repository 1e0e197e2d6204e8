import type { Answer, Citation } from '@curbnote/common';
import type { AnswerDraft } from './draftAnswer';
import { formatCitationDate } from './localTime';
import type { ClientsById, Question } from './Question';
import type { EvidenceRecord } from './retrieval/Evidence';

type AnswerContent = Omit<Answer, 'id'>;

const NOT_FOUND_ANSWER: AnswerContent = {
  outcome: 'not_found',
  answer: 'I have nothing on that yet.',
  citedNoteIds: [],
  claims: [],
};

const OUT_OF_SCOPE_ANSWER: AnswerContent = {
  outcome: 'out_of_scope',
  answer:
    "I only answer from your own client notes. I can't search listings, look up property data or message clients.",
  citedNoteIds: [],
  claims: [],
};

/** Returns one citation for each source, with a span where a record has one. */
function buildCitations(
  records: EvidenceRecord[],
  question: Question,
  clientsById: ClientsById,
): Citation[] {
  const citationsById = new Map<string, Citation>();
  for (const { source, clientId, statedAt } of records) {
    if (!citationsById.get(source.id)?.sourceSpan) {
      const clientName = clientsById.get(clientId)?.name ?? 'No client';
      const label = `${clientName} · ${formatCitationDate(statedAt, question)}`;
      citationsById.set(source.id, { ...source, label });
    }
  }
  return [...citationsById.values()];
}

export function buildAnswer(
  question: Question,
  {
    isOutOfScope,
    claims: checkedClaims,
    clientsById,
    omissionNotice,
  }: AnswerDraft,
): AnswerContent {
  if (isOutOfScope) {
    return OUT_OF_SCOPE_ANSWER;
  }
  if (checkedClaims.length === 0) {
    return NOT_FOUND_ANSWER;
  }
  const claims = checkedClaims.map(({ text, records }) => ({
    text,
    citations: buildCitations(records, question, clientsById),
  }));
  const noteIds = claims
    .flatMap(claim => claim.citations)
    .filter(citation => citation.type === 'note')
    .map(citation => citation.id);
  const lines = claims.map(claim => claim.text).concat(omissionNotice ?? []);
  return {
    outcome: 'answered',
    answer: lines.join('\n'),
    citedNoteIds: [...new Set(noteIds)],
    claims,
    omissionNotice,
  };
}
