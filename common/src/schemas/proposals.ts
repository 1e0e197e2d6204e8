import { z } from 'zod';
import { PROPOSAL_MAX_ITEM_COUNT } from '../limits';
import { clientNameSchema, clientReferenceSchema } from './clients';
import {
  changeAuthorSchema,
  factKeySchema,
  factLabelSchema,
  factTextSchema,
  factValueSchema,
} from './facts';
import {
  currencySchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  textSpanSchema,
} from './primitives';
import { taskStatusSchema, taskTitleSchema } from './tasks';

/** `reviewReason` is shown to the agent, and is set when `needsReview` is. */
const reviewFlagSchema = z.object({
  needsReview: z.boolean(),
  reviewReason: z.string().nullable(),
});
export type ReviewFlag = z.infer<typeof reviewFlagSchema>;

export const clientMatchSchema = reviewFlagSchema.extend({
  status: z.enum(['matched', 'ambiguous', 'new', 'unnamed']),
  /** The client's name when matched, null when unnamed, else the mention. */
  name: z.string().nullable(),
  clientId: z.string().nullable(),
  candidates: z.array(clientReferenceSchema),
});
export type ClientMatch = z.infer<typeof clientMatchSchema>;

export const factChangeSchema = factValueSchema.extend({
  key: factKeySchema,
  label: z.string(),
  previousValue: z.string().nullable(),
  previousVersionId: z.string().nullable(),
  changedBy: changeAuthorSchema,
  sourceSpan: textSpanSchema.nullable(),
});
export type FactChange = z.infer<typeof factChangeSchema>;

const newTaskSchema = z.object({
  title: z.string(),
  dueAt: instantSchema.nullable(),
  sourceSpan: textSpanSchema.nullable(),
});
export type NewTask = z.infer<typeof newTaskSchema>;

/** A change to an open task. Status `open` moves its due time. */
export const taskChangeSchema = newTaskSchema.extend({
  taskId: z.string(),
  status: taskStatusSchema,
  previousDueAt: instantSchema.nullable(),
});
export type TaskChange = z.infer<typeof taskChangeSchema>;

export const proposalSchema = z.object({
  id: z.string(),
  modelVersion: z.string(),
  clientMatch: clientMatchSchema,
  factChanges: z.array(factChangeSchema.extend(reviewFlagSchema.shape)),
  tasks: z.array(newTaskSchema.extend(reviewFlagSchema.shape)),
  taskChanges: z.array(taskChangeSchema.extend(reviewFlagSchema.shape)),
});
export type Proposal = z.infer<typeof proposalSchema>;

/** An amount or a due time in the note that no proposed item covers. */
export const missedItemSchema = z.discriminatedUnion('kind', [
  reviewFlagSchema.extend({
    kind: z.literal('amount'),
    sourceSpan: textSpanSchema,
    ...factValueSchema.shape,
  }),
  reviewFlagSchema.extend({
    kind: z.literal('due_time'),
    sourceSpan: textSpanSchema,
    dueAt: instantSchema.nullable(),
  }),
]);
export type MissedItem = z.infer<typeof missedItemSchema>;

const sourceSpanInputSchema = textSpanSchema.nullable().default(null);
const dueAtInputSchema = instantInputSchema.nullable().default(null);

const confirmedFactChangeSchema = z.object({
  key: factKeySchema,
  label: factLabelSchema,
  value: factTextSchema,
  amountCents: z.int().min(0).nullable().default(null),
  currency: currencySchema.nullable().default(null),
  amountPeriod: z.literal('month').nullable().default(null),
  previousVersionId: idSchema.nullable().default(null),
  changedBy: changeAuthorSchema,
  sourceSpan: sourceSpanInputSchema,
});

const confirmedTaskSchema = z.object({
  title: taskTitleSchema,
  dueAt: dueAtInputSchema,
  sourceSpan: sourceSpanInputSchema,
});

const confirmedTaskChangeSchema = z.object({
  taskId: idSchema,
  status: taskStatusSchema,
  dueAt: dueAtInputSchema,
  previousDueAt: dueAtInputSchema,
  sourceSpan: sourceSpanInputSchema,
});

/** A proposal's items as the agent left them: edited, removed or added. */
export const confirmedProposalSchema = z.object({
  id: idSchema.optional(),
  client: z
    .union([z.object({ id: idSchema }), z.object({ name: clientNameSchema })])
    .nullable(),
  factChanges: z.array(confirmedFactChangeSchema).max(PROPOSAL_MAX_ITEM_COUNT),
  tasks: z.array(confirmedTaskSchema).max(PROPOSAL_MAX_ITEM_COUNT),
  taskChanges: z
    .array(confirmedTaskChangeSchema)
    .max(PROPOSAL_MAX_ITEM_COUNT)
    .default([]),
});
export type ConfirmedProposal = z.infer<typeof confirmedProposalSchema>;

export const proposalQuerySchema = z.object({
  /** Recompute the proposal for this existing client. */
  clientId: idSchema.optional(),
  /** Recompute it against no stored records: for a new client, or for none. */
  newClient: z.stringbool().optional(),
});
export type ProposalQuery = z.infer<typeof proposalQuerySchema>;
