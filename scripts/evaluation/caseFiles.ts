import { readFile } from 'node:fs/promises';
import {
  clientMatchSchema,
  createFactBodySchema,
  factKeySchema,
  inputModeSchema,
  answerSchema,
} from '@curbnote/common';
import { z } from 'zod';

/** Each entry is a case-insensitive regular expression. */
const keywordsSchema = z
  .array(z.string().transform(source => new RegExp(source, 'i')))
  .default([]);

const caseSchema = z.object({
  id: z.string(),
  tags: z.array(z.string()).default([]),
});

const expectedFactSchema = z.object({
  key: factKeySchema,
  keywords: keywordsSchema,
  amountCents: z.int().optional(),
});
export type ExpectedFact = z.infer<typeof expectedFactSchema>;

const expectedTaskSchema = z.object({
  keywords: keywordsSchema,
  dueLocal: z.string().nullable(),
});
export type ExpectedTask = z.infer<typeof expectedTaskSchema>;

const expectedProposalSchema = clientMatchSchema
  .pick({ status: true, name: true })
  .extend({
    facts: z.array(expectedFactSchema),
    tasks: z.array(expectedTaskSchema),
  });
export type ExpectedProposal = z.infer<typeof expectedProposalSchema>;

const noteCaseSchema = caseSchema.extend({
  text: z.string(),
  inputMode: inputModeSchema,
  capturedAt: z.string(),
  timezone: z.string(),
  /** The account's state before the note. */
  clients: z.array(
    z.object({ name: z.string(), facts: z.array(createFactBodySchema) }),
  ),
  expected: z.array(expectedProposalSchema),
});
export type NoteCase = z.infer<typeof noteCaseSchema>;

const dueTimeCaseSchema = caseSchema.extend({
  phrase: z.string(),
  referenceLocal: z.string(),
  expectedDate: z.string(),
  expectedTime: z.string().nullable(),
});
export type DueTimeCase = z.infer<typeof dueTimeCaseSchema>;

const amountCaseSchema = caseSchema.extend({
  phrase: z.string(),
  amountCents: z.int(),
});
export type AmountCase = z.infer<typeof amountCaseSchema>;

const lineCaseSchema = z.union([
  noteCaseSchema,
  dueTimeCaseSchema,
  amountCaseSchema,
]);
export type LineCase = z.infer<typeof lineCaseSchema>;

const questionCaseSchema = caseSchema.extend({
  text: z.string(),
  outcome: answerSchema.shape.outcome,
  keywords: keywordsSchema,
  forbiddenKeywords: keywordsSchema,
  /** The notes that hold the evidence. */
  noteIds: z.array(z.string()),
});
export type QuestionCase = z.infer<typeof questionCaseSchema>;

const questionFileSchema = z.object({
  clients: z.array(
    z.object({
      name: z.string(),
      notes: z.array(
        z.object({ id: z.string(), capturedAt: z.string(), text: z.string() }),
      ),
    }),
  ),
  questions: z.array(questionCaseSchema),
});
export type QuestionFile = z.infer<typeof questionFileSchema>;

/** `location` names the file and line in the error. */
function parseJson<Value>(
  json: string,
  schema: z.ZodType<Value>,
  location: string,
): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new Error(
      `${location} is not in a case format of docs/measurements.md.`,
      { cause },
    );
  }
}

export async function readLineCases(filePath: string): Promise<LineCase[]> {
  const lines = (await readFile(filePath, 'utf8')).split('\n');
  return lines.flatMap((line, index) =>
    line.trim() === ''
      ? []
      : parseJson(line.trim(), lineCaseSchema, `${filePath}:${index + 1}`),
  );
}

export async function readQuestionFile(
  filePath: string,
): Promise<QuestionFile> {
  return parseJson(
    (await readFile(filePath, 'utf8')).trim(),
    questionFileSchema,
    filePath,
  );
}
