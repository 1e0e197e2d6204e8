import type { QuestionAnswerer } from '../../../server/src/ai/questions/QuestionAnswerer';
import { answerQuestion } from './answerQuestion';
import { planSearch } from './planSearch';

/** Answers by keyword rules, for development without a model provider. */
export const standInQuestionAnswerer: QuestionAnswerer = {
  planSearch,
  answerQuestion,
};
