import { z } from 'zod';
import { CLIENT_NAME_MAX_LENGTH } from '../limits';
import { factSchema } from './facts';
import { createTextSchema, idSchema, instantSchema } from './primitives';

export const clientNameSchema = createTextSchema(
  'name',
  CLIENT_NAME_MAX_LENGTH,
);

export const clientReferenceSchema = z.object({
  id: z.string(),
  name: z.string(),
});
export type ClientReference = z.infer<typeof clientReferenceSchema>;

export const clientSchema = clientReferenceSchema.extend({
  /** Names of the clients that were merged into this one. */
  aliases: z.array(z.string()),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  facts: z.array(factSchema),
});
export type Client = z.infer<typeof clientSchema>;

/** The fields of a client that name matching reads. */
export type ClientNames = Pick<Client, 'id' | 'name' | 'aliases'>;

export const clientNameBodySchema = z.object({ name: clientNameSchema });
export type ClientNameBody = z.infer<typeof clientNameBodySchema>;

export const mergeClientBodySchema = z.object({ targetClientId: idSchema });
export type MergeClientBody = z.infer<typeof mergeClientBodySchema>;
