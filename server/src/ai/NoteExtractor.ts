import { type Fact, factKeySchema } from '@curbnote/common';
import { z } from 'zod';

export type ContextTask = {
  /** A short reference such as "t1", valid within one request. */
  id: string;
  title: string;
  /** Wall-clock time in the note's time zone: "2027-01-15T10:00". */
  dueLocal: string | null;
};

type ContextClient = {
  name: string;
  facts: Pick<Fact, 'key' | 'label' | 'value'>[];
  openTasks: ContextTask[];
};

export type ExtractionRequest = {
  text: string;
  capturedAt: Date;
  timezone: string;
  /** The client on whose screen the agent wrote the note. */
  selectedClientName: string | null;
  /** The selected client, and those whose names occur in `text`. */
  clients: ContextClient[];
};

// The reply schemas have no optional fields and no constraints, which strict
// `json_schema` endpoints reject. `sourceText` comes first, so that a model
// quotes the note before it interprets it.

const extractedFactSchema = z.object({
  sourceText: z.string(),
  key: factKeySchema,
  label: z.string(),
  operation: z.enum(['set', 'append', 'remove_item', 'increase', 'decrease']),
  value: z.string(),
  /** The note's words for the amount of money. */
  amountText: z.string().nullable(),
  /** In whole currency units, not cents. */
  estimatedAmount: z.number().nullable(),
});
export type ExtractedFact = z.infer<typeof extractedFactSchema>;

const extractedTaskSchema = z.object({
  sourceText: z.string(),
  title: z.string(),
  /** The note's words for the day and time. */
  dueText: z.string().nullable(),
  /** Wall-clock time in the note's time zone: "2027-01-15T10:00". */
  estimatedDue: z.string().nullable(),
});
export type ExtractedTask = z.infer<typeof extractedTaskSchema>;

const extractedTaskChangeSchema = extractedTaskSchema.extend({
  action: z.enum(['complete', 'move', 'cancel']),
  /** A `ContextTask` id. When it is null, the task is looked up by `title`. */
  taskId: z.string().nullable(),
});
export type ExtractedTaskChange = z.infer<typeof extractedTaskChangeSchema>;

/** What a note states about one client, or about none. */
const extractedMentionSchema = z.object({
  /** The client's name as the note spells it. */
  name: z.string().nullable(),
  /** True when the note itself calls the client new. */
  isNewClient: z.boolean(),
  /** The part of the note about this client, where the note has several. */
  passage: z.string().nullable(),
  facts: z.array(extractedFactSchema),
  tasks: z.array(extractedTaskSchema),
  taskChanges: z.array(extractedTaskChangeSchema),
});
export type ExtractedMention = z.infer<typeof extractedMentionSchema>;

export const extractionSchema = z.object({
  mentions: z.array(extractedMentionSchema),
});
export type Extraction = z.infer<typeof extractionSchema>;

export type NoteExtractor = {
  extractNote: (request: ExtractionRequest) => Promise<Extraction>;
};
