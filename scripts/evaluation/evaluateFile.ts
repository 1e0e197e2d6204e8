import { type LineCase, readLineCases, readQuestionFile } from './caseFiles';
import type { CaseResult, Check } from './Check';
import { evaluateNote } from './evaluateNote';
import { evaluateQuestions } from './evaluateQuestions';
import type { EvaluationContext } from './EvaluationAccount';
import { scoreAmountParser, scoreDueTimeParser } from './scoreParsers';

async function evaluateLineCase(
  context: EvaluationContext,
  lineCase: LineCase,
): Promise<Check[]> {
  if ('text' in lineCase) {
    return evaluateNote(context, lineCase);
  }
  return [
    'amountCents' in lineCase
      ? scoreAmountParser(lineCase)
      : scoreDueTimeParser(lineCase),
  ];
}

/** Scores the cases in `filePath`, or only those that have `tag`. */
export async function evaluateFile(
  context: EvaluationContext,
  filePath: string,
  tag?: string,
): Promise<CaseResult[]> {
  const isSelected = ({ tags }: { tags: string[] }): boolean =>
    tag === undefined || tags.includes(tag);

  if (filePath.endsWith('.json')) {
    const { clients, questions } = await readQuestionFile(filePath);
    return evaluateQuestions(context, {
      clients,
      questions: questions.filter(isSelected),
    });
  }
  const results: CaseResult[] = [];
  for (const lineCase of (await readLineCases(filePath)).filter(isSelected)) {
    results.push({
      caseId: lineCase.id,
      checks: await evaluateLineCase(context, lineCase),
    });
  }
  return results;
}
