import { inputModeSchema, taskSchema } from '@curbnote/common';
import { z } from 'zod';

// These schemas are the stored format. Items written by an earlier release must
// still parse, so a new field needs a default, also one in `taskSchema`.

const itemBaseSchema = z.object({
  /** The id of the note or task. A newer item for it replaces the older one. */
  id: z.string(),
  /** Items are sent in ascending order. */
  sequence: z.number(),
});

const captureSchema = itemBaseSchema.extend({
  capturedAt: z.string(),
  timezone: z.string(),
  clientId: z.string().nullable(),
  /** A failed item is not sent again until the agent retries it. */
  failure: z
    .object({ code: z.string().nullable(), message: z.string() })
    .nullable(),
});

const queuedNoteSchema = captureSchema.extend({
  kind: z.literal('note'),
  text: z.string(),
  inputMode: inputModeSchema,
  recordingId: z.string().nullable(),
});
export type QueuedNote = z.infer<typeof queuedNoteSchema>;

/** A voice note before its upload, after which it becomes QueuedNotes. */
const queuedRecordingSchema = captureSchema.extend({
  kind: z.literal('recording'),
  recordingId: z.string(),
  fileName: z.string(),
});
export type QueuedRecording = z.infer<typeof queuedRecordingSchema>;

const queuedDiscardSchema = itemBaseSchema.extend({
  kind: z.literal('discard'),
});
export type QueuedDiscard = z.infer<typeof queuedDiscardSchema>;

const queuedTaskChangeSchema = itemBaseSchema.extend({
  kind: z.literal('task_change'),
  /** Absolute values, so sending them twice is harmless. */
  update: taskSchema
    .pick({ status: true, dueAt: true, reminderAt: true })
    .partial(),
  /** The task with `update` applied. */
  task: taskSchema,
});
export type QueuedTaskChange = z.infer<typeof queuedTaskChangeSchema>;

export const outboxItemSchema = z.discriminatedUnion('kind', [
  queuedNoteSchema,
  queuedRecordingSchema,
  queuedDiscardSchema,
  queuedTaskChangeSchema,
]);
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export type QueuedCapture = QueuedNote | QueuedRecording;

export function isCapture(item: OutboxItem | undefined): item is QueuedCapture {
  return item?.kind === 'note' || item?.kind === 'recording';
}
