import type { Page } from '@curbnote/common';
import type { z } from 'zod';
import { ApiError } from './ApiError';

/** Returns the sort key that `buildPage` stored in `cursor`. */
export function decodeCursor<SortKey>(
  cursor: string,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey {
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch (cause) {
    throw new ApiError(
      'invalid_input',
      'That cursor is not valid. Reload the list.',
      { cause },
    );
  }
}

/** `rows` is the result of a query for `limit + 1` rows in keyset order. */
export function buildPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  if (rows.length <= limit) {
    return { items: rows, nextCursor: null };
  }
  const sortKey = JSON.stringify(getSortKey(rows[limit - 1]));
  return {
    items: rows.slice(0, limit),
    nextCursor: Buffer.from(sortKey).toString('base64url'),
  };
}
