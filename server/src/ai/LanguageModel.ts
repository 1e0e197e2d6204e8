import type { NoteExtractor } from './NoteExtractor';
import type { QuestionAnswerer } from './questions/QuestionAnswerer';

export type LanguageModel = { modelVersion: string } & NoteExtractor &
  QuestionAnswerer;
