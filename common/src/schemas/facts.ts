import { z } from 'zod';
import { FACT_LABEL_MAX_LENGTH, FACT_VALUE_MAX_LENGTH } from '../limits';
import {
  createLineSchema,
  createTextSchema,
  instantSchema,
  textSpanSchema,
} from './primitives';

export const FACT_KEYS = [
  'budget',
  'timing',
  'area',
  'preference',
  'other',
] as const;
export const factKeySchema = z.enum(FACT_KEYS);
export type FactKey = z.infer<typeof factKeySchema>;

export const CHANGE_AUTHORS = ['assistant', 'user'] as const;
export const changeAuthorSchema = z.enum(CHANGE_AUTHORS);
export type ChangeAuthor = z.infer<typeof changeAuthorSchema>;

export const factLabelSchema = createLineSchema('label', FACT_LABEL_MAX_LENGTH);
export const factTextSchema = createTextSchema('value', FACT_VALUE_MAX_LENGTH);

export const factValueSchema = z.object({
  value: z.string(),
  amountCents: z.int().nullable(),
  currency: z.string().nullable(),
  amountPeriod: z.literal('month').nullable(),
});
export type FactValue = z.infer<typeof factValueSchema>;

export const factSchema = factValueSchema.extend({
  id: z.string(),
  key: factKeySchema,
  label: z.string(),
  currentVersionId: z.string(),
  /** `statedAt` of the current version. */
  updatedAt: instantSchema,
});
export type Fact = z.infer<typeof factSchema>;

export const factVersionSchema = factValueSchema.extend({
  id: z.string(),
  changedBy: changeAuthorSchema,
  sourceNoteId: z.string().nullable(),
  sourceExcerpt: z.string().nullable(),
  sourceSpan: textSpanSchema.nullable(),
  /** The source note's capture time, or the time of a manual edit. */
  statedAt: instantSchema,
  /** Set when the filing of the source note was undone. */
  revertedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type FactVersion = z.infer<typeof factVersionSchema>;

export const factDetailSchema = factSchema.extend({
  clientId: z.string(),
  /** Newest first. */
  versions: z.array(factVersionSchema),
});
export type FactDetail = z.infer<typeof factDetailSchema>;

export const createFactBodySchema = z.object({
  key: factKeySchema,
  label: factLabelSchema,
  value: factTextSchema,
});
export type CreateFactBody = z.infer<typeof createFactBodySchema>;

export const updateFactBodySchema = z.object({ value: factTextSchema });
export type UpdateFactBody = z.infer<typeof updateFactBodySchema>;
