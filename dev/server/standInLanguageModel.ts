import type { LanguageModel } from '../../server/src/ai/LanguageModel';
import { standInQuestionAnswerer } from './standInAnswers/standInQuestionAnswerer';
import { standInNoteExtractor } from './standInExtraction/standInNoteExtractor';

export const standInLanguageModel: LanguageModel = {
  modelVersion: 'stand-in',
  ...standInNoteExtractor,
  ...standInQuestionAnswerer,
};
