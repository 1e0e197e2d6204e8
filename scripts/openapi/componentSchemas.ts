import * as common from '@curbnote/common';
import { z } from 'zod';

/** A schema that a request uses gets the suffix "Input". */
const SCHEMAS_BY_NAME: Record<string, z.ZodType> = {
  Answer: common.answerSchema,
  AuthResult: common.authResultSchema,
  ChangeAuthor: common.changeAuthorSchema,
  Citation: common.citationSchema,
  Claim: common.claimSchema,
  Client: common.clientSchema,
  ClientMatch: common.clientMatchSchema,
  ClientReference: common.clientReferenceSchema,
  ConfirmedProposal: common.confirmedProposalSchema,
  Email: common.emailSchema,
  Error: common.errorBodySchema,
  Fact: common.factSchema,
  FactDetail: common.factDetailSchema,
  FactKey: common.factKeySchema,
  FactVersion: common.factVersionSchema,
  Filing: common.filingSchema,
  FilingResult: common.filingResultSchema,
  Id: common.idSchema,
  Instant: common.instantSchema,
  MissedItem: common.missedItemSchema,
  Note: common.noteSchema,
  NoteStatus: common.noteStatusSchema,
  OffsetInstant: common.instantInputSchema,
  Proposal: common.proposalSchema,
  Recording: common.recordingSchema,
  Task: common.taskSchema,
  TaskChange: common.taskChangeSchema,
  TaskStatus: common.taskStatusSchema,
  TextSpan: common.textSpanSchema,
  TimeZone: common.timeZoneSchema,
  User: common.userSchema,
};

export const schemaRegistry = z.registry<z.GlobalMeta>();
for (const [id, schema] of Object.entries(SCHEMAS_BY_NAME)) {
  schemaRegistry.add(schema, { ...schema.meta(), id });
}

/**
 * Returns the schemas that `paths` refers to, directly or not, by name. The
 * type provider emits an input and an output form of each, used or not.
 */
export function selectReferencedSchemas<Schema>(
  schemas: Record<string, Schema>,
  paths: unknown,
): Record<string, Schema> {
  const names = new Set<string>();
  function addReferences(node: unknown): void {
    const references = JSON.stringify(node).matchAll(
      /#\/components\/schemas\/(\w+)/g,
    );
    for (const [, name] of references) {
      if (!names.has(name)) {
        names.add(name);
        addReferences(schemas[name]);
      }
    }
  }
  addReferences(paths);
  return Object.fromEntries(
    [...names].sort().map(name => [name, schemas[name]]),
  );
}
