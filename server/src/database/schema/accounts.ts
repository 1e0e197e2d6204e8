import type { NotNull } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  pgTable,
  type PgUUIDBuilderInitial,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns';

export const users = pgTable('users', {
  id: createIdColumn().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text(),
  emailVerifiedAt: createInstantColumn(),
  aiNoticeAckAt: createInstantColumn(),
  timezone: text().notNull(),
  currency: text().notNull().default('USD'),
  createdAt: createInstantColumn().notNull(),
});

/** Deleting the user deletes every row that has this column. */
export function createUserIdColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn(),
    method: text({ enum: ['password', 'code'] }).notNull(),
    createdAt: createInstantColumn().notNull(),
    lastUsedAt: createInstantColumn().notNull(),
  },
  table => [index('sessions_user_index').on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: createInstantColumn().notNull(),
});

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
