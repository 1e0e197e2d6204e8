import { z } from 'zod';

/** The Luxon format of the times in a request, in the user's time zone. */
export const MODEL_TIME_FORMAT = 'ccc yyyy-MM-dd HH:mm';

type QuestionRequest = { question: string; currentTime: string };

export type SearchPlanRequest = QuestionRequest & {
  /** Clients whose name resembles a word in the question. */
  possibleClientNames: string[];
};

/** Inclusive bounds in local time, "2027-01-12T15:00"; null is unbounded. */
const localTimeRangeSchema = z.object({
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type LocalTimeRange = z.infer<typeof localTimeRangeSchema>;

/** Inclusive bounds in whole currency units; null is unbounded. */
const budgetRangeSchema = z.object({
  min: z.number().nullable(),
  max: z.number().nullable(),
  isMonthly: z.boolean(),
  isLowestFirst: z.boolean(),
});
export type BudgetRange = z.infer<typeof budgetRangeSchema>;

export const searchPlanReplySchema = z.object({
  isOutOfScope: z.boolean(),
  clientNames: z.array(z.string()),
  terms: z.array(z.string()),
  budgetRange: budgetRangeSchema.nullable(),
  dueRange: localTimeRangeSchema.nullable(),
  noteRange: localTimeRangeSchema.nullable(),
  hasSingleAnswer: z.boolean(),
});
export type SearchPlanReply = z.infer<typeof searchPlanReplySchema>;

export type FactEntry = {
  id: string;
  label: string;
  value: string;
  status: 'current' | 'earlier';
  date: string;
};

export type TaskEntry = {
  id: string;
  title: string;
  status: 'open' | 'overdue' | 'done';
  due: string | null;
};

export type NoteEntry = {
  id: string;
  date: string;
  text: string;
  /** Set when the note's promises were filed as tasks. */
  hasTasks?: true;
};

/** `name` is null for the records that belong to no client. */
export type ClientEntry = {
  id: string;
  name: string | null;
  formerNames?: string[];
  facts: FactEntry[];
  tasks: TaskEntry[];
  notes: NoteEntry[];
};

/** The ids ("c1", "f1", "t1", "n1") are valid within one request only. */
export type AnswerRequest = QuestionRequest & { clients: ClientEntry[] };

export const answerReplySchema = z.object({
  isOutOfScope: z.boolean(),
  claims: z.array(
    z.object({ recordIds: z.array(z.string()), text: z.string() }),
  ),
  /** Clients or tasks that the search found but that do not fit the question. */
  excludedIds: z.array(z.string()),
});
export type AnswerReply = z.infer<typeof answerReplySchema>;
export type ClaimReply = AnswerReply['claims'][number];

export type QuestionAnswerer = {
  planSearch: (request: SearchPlanRequest) => Promise<SearchPlanReply>;
  answerQuestion: (request: AnswerRequest) => Promise<AnswerReply>;
};
