import { randomUUID } from 'node:crypto';
import type { TextSpan } from '@curbnote/common';
import {
  type AnyPgColumn,
  customType,
  foreignKey,
  type ForeignKeyBuilder,
  jsonb,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const createIdColumn = () => uuid().notNull().$defaultFn(randomUUID);

/** Millisecond precision, so that a JavaScript Date is an exact cursor. */
export const createInstantColumn = () =>
  timestamp({ withTimezone: true, precision: 3 });

export const createSpanColumn = () => jsonb().$type<TextSpan>();

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Written with `buildSearchVector`. */
export const createSearchVectorColumn = () => tsvector().notNull().default('');

/** A composite key: the referenced row must belong to the same user. */
export function createOwnedForeignKey(
  name: string,
  columns: [userId: AnyPgColumn, targetId: AnyPgColumn],
  target: { userId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns,
    foreignColumns: [target.userId, target.id],
  });
}
