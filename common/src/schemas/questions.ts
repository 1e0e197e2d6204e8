import { z } from 'zod';
import { QUESTION_TEXT_MAX_LENGTH } from '../limits';
import { createTextSchema, idSchema, textSpanSchema } from './primitives';

export const questionTextSchema = createTextSchema(
  'question',
  QUESTION_TEXT_MAX_LENGTH,
);

export const askQuestionBodySchema = z.object({
  text: questionTextSchema,
  clientId: idSchema.nullish(),
  recordingId: idSchema.nullish(),
});
export type AskQuestionBody = z.infer<typeof askQuestionBodySchema>;

export const citationSchema = z.object({
  type: z.enum(['note', 'fact', 'task']),
  id: z.string(),
  label: z.string(),
  /** For a note: the span that holds the evidence, where it is known. */
  sourceSpan: textSpanSchema.nullable(),
});
export type Citation = z.infer<typeof citationSchema>;

export const claimSchema = z.object({
  text: z.string(),
  citations: z.array(citationSchema),
});

export const answerSchema = z.object({
  id: z.string(),
  outcome: z.enum(['answered', 'not_found', 'out_of_scope']),
  answer: z.string(),
  citedNoteIds: z.array(z.string()),
  claims: z.array(claimSchema),
  /** Follows the claims when they are not the whole list; `answer` ends with it. */
  omissionNotice: z.string().optional(),
});
export type Answer = z.infer<typeof answerSchema>;
