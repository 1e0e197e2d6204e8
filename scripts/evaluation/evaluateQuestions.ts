import { randomUUID } from 'node:crypto';
import type { Answer, Client, Note } from '@curbnote/common';
import type { QuestionCase, QuestionFile } from './caseFiles';
import { type CaseResult, type Check, matchesKeywords } from './Check';
import {
  createEvaluationAccount,
  type EvaluationAccount,
  type EvaluationContext,
} from './EvaluationAccount';

/** The file format has no time zone. */
const TIME_ZONE = 'America/Chicago';

/** Files the notes oldest first, and returns their stored ids by case id. */
async function fileNotes(
  account: EvaluationAccount,
  clients: QuestionFile['clients'],
): Promise<Map<string, string>> {
  const clientIdsByName = new Map<string, string | undefined>();
  const noteIdsByCaseId = new Map<string, string>();
  const notes = clients
    .flatMap(client =>
      client.notes.map(note => ({ ...note, name: client.name })),
    )
    .sort(
      (first, second) =>
        Date.parse(first.capturedAt) - Date.parse(second.capturedAt),
    );

  for (const { id: caseId, name, text, capturedAt } of notes) {
    const id = randomUUID();
    noteIdsByCaseId.set(caseId, id);
    await account.runCase(caseId, new Date(capturedAt), async postRequest => {
      const clientId =
        clientIdsByName.get(name) ??
        (await postRequest<Client>('/clients', { name }))?.id;
      clientIdsByName.set(name, clientId);
      const note = await postRequest<Note>('/notes', {
        id,
        text,
        capturedAt,
        clientId,
        inputMode: 'typed',
        timezone: TIME_ZONE,
      });
      if (note) {
        const proposals = note.proposals.map(proposal => ({
          ...proposal,
          client: { id: clientId },
        }));
        await postRequest(`/notes/${id}/confirm`, { proposals });
      }
    });
  }
  return noteIdsByCaseId;
}

/** A correct answer also cites one of `evidenceNoteIds`, where there are any. */
function scoreAnswer(
  expected: QuestionCase,
  evidenceNoteIds: string[],
  answer: Answer | null,
): Check {
  const check = {
    metric: 'answers' as const,
    expected,
    actual: answer?.answer,
  };
  const isCorrect =
    answer?.outcome === expected.outcome &&
    matchesKeywords(answer.answer, expected.keywords) &&
    !expected.forbiddenKeywords.some(keyword => keyword.test(answer.answer)) &&
    (evidenceNoteIds.length === 0 ||
      evidenceNoteIds.some(id => answer.citedNoteIds.includes(id)));
  if (isCorrect) {
    return { ...check, verdict: 'correct' };
  }
  return {
    ...check,
    verdict: answer?.outcome === 'answered' ? 'unflagged' : 'missing',
  };
}

/** Asks each question at the capture time of the newest note. */
export async function evaluateQuestions(
  context: EvaluationContext,
  { clients, questions }: QuestionFile,
): Promise<CaseResult[]> {
  const account = await createEvaluationAccount(context, TIME_ZONE);
  const noteIdsByCaseId = await fileNotes(account, clients);
  const captureTimes = clients.flatMap(({ notes }) =>
    notes.map(note => Date.parse(note.capturedAt)),
  );
  const now = new Date(Math.max(0, ...captureTimes));

  const results: CaseResult[] = [];
  for (const question of questions) {
    const answer = await account.runCase(question.id, now, postRequest =>
      postRequest<Answer>('/questions', { text: question.text }),
    );
    const evidenceNoteIds = question.noteIds.map(
      caseId => noteIdsByCaseId.get(caseId) ?? caseId,
    );
    results.push({
      caseId: question.id,
      checks: [scoreAnswer(question, evidenceNoteIds, answer)],
    });
  }
  return results;
}
