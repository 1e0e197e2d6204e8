import { z } from 'zod';
import {
  NOTE_MAX_ITEM_COUNT,
  NOTE_MAX_PROPOSAL_COUNT,
  NOTE_TEXT_MAX_LENGTH,
} from '../limits';
import { clientReferenceSchema, clientSchema } from './clients';
import {
  createTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  pageQuerySchema,
  timeZoneSchema,
} from './primitives';
import {
  confirmedProposalSchema,
  factChangeSchema,
  missedItemSchema,
  proposalSchema,
  taskChangeSchema,
} from './proposals';
import { taskSchema } from './tasks';

export const NOTE_STATUSES = [
  'pending',
  'proposed',
  'filed',
  'failed',
  'discarded',
] as const;
export const noteStatusSchema = z.enum(NOTE_STATUSES);
export type NoteStatus = z.infer<typeof noteStatusSchema>;

export const INPUT_MODES = ['typed', 'voice'] as const;
export const inputModeSchema = z.enum(INPUT_MODES);

export const noteTextSchema = createTextSchema('note', NOTE_TEXT_MAX_LENGTH);

/** What a confirmed note saved under one client. */
export const filingSchema = z.object({
  client: clientReferenceSchema.nullable(),
  /** The part of the note's text that is about this client. */
  excerpt: z.string(),
  factChanges: z.array(factChangeSchema.extend({ factId: z.string() })),
  tasks: z.array(taskSchema),
  taskChanges: z.array(taskChangeSchema),
});
export type Filing = z.infer<typeof filingSchema>;

export const noteSchema = z.object({
  id: z.string(),
  clientId: z.string().nullable(),
  text: z.string(),
  inputMode: inputModeSchema,
  recordingId: z.string().nullable(),
  status: noteStatusSchema,
  capturedAt: instantSchema,
  timezone: z.string(),
  createdAt: instantSchema,
  /** Empty unless the status is `proposed`. */
  proposals: z.array(proposalSchema),
  /** Empty unless the status is `proposed`. */
  possiblyMissed: z.array(missedItemSchema),
  /** Empty unless the status is `filed`. */
  filings: z.array(filingSchema),
});
export type Note = z.infer<typeof noteSchema>;

export const createNoteBodySchema = z.object({
  id: idSchema,
  text: noteTextSchema,
  inputMode: inputModeSchema,
  capturedAt: instantInputSchema,
  timezone: timeZoneSchema,
  recordingId: idSchema.nullish(),
  clientId: idSchema.nullish(),
});
export type CreateNoteBody = z.infer<typeof createNoteBodySchema>;

export const listNotesQuerySchema = pageQuerySchema.extend({
  status: z.union([noteStatusSchema, z.array(noteStatusSchema)]).optional(),
  clientId: idSchema.optional(),
});
export type ListNotesQuery = z.infer<typeof listNotesQuerySchema>;

export const confirmNoteBodySchema = z.object({
  proposals: z
    .array(confirmedProposalSchema)
    .max(NOTE_MAX_PROPOSAL_COUNT)
    .refine(
      proposals =>
        proposals.flatMap(({ factChanges, tasks, taskChanges }) => [
          ...factChanges,
          ...tasks,
          ...taskChanges,
        ]).length <= NOTE_MAX_ITEM_COUNT,
      `A note can file up to ${NOTE_MAX_ITEM_COUNT.toLocaleString('en-US')} items.`,
    ),
});
export type ConfirmNoteBody = z.infer<typeof confirmNoteBodySchema>;

export const filingResultSchema = z.object({
  note: noteSchema,
  clients: z.array(clientSchema),
  /** The tasks that the note created or changed. */
  tasks: z.array(taskSchema),
});
export type FilingResult = z.infer<typeof filingResultSchema>;
