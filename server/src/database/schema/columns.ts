import { randomUUID } from 'node:crypto';
import type { TextSpan } from '@curbnote/common';
import type {
  $Type,
  HasDefault,
  HasRuntimeDefault,
  NotNull,
} from 'drizzle-orm';
import {
  type AnyPgColumn,
  customType,
  foreignKey,
  type ForeignKeyBuilder,
  jsonb,
  type PgJsonbBuilderInitial,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export function createIdColumn(): HasRuntimeDefault<
  HasDefault<NotNull<PgUUIDBuilderInitial<''>>>
> {
  return uuid().notNull().$defaultFn(randomUUID);
}

/** Millisecond precision, so that a JavaScript Date is an exact cursor. */
export function createInstantColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function createSpanColumn(): $Type<PgJsonbBuilderInitial<''>, TextSpan> {
  return jsonb().$type<TextSpan>();
}

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Written with `buildSearchVector`. */
export function createSearchVectorColumn(): HasDefault<
  NotNull<ReturnType<typeof tsvector>>
> {
  return tsvector().notNull().default('');
}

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
