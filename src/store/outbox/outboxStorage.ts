import { z } from 'zod';
import type { KeyValueDatabase } from '../../device/KeyValueStorage';
import { listKeySuffixes } from '../userDatabases';
import { outboxItemSchema, type OutboxItem } from './outboxItem';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'item:';

const storedItemSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  item: outboxItemSchema,
});

export type StoredOutbox = { items: OutboxItem[]; unreadableCount: number };

async function readItem(
  database: KeyValueDatabase,
  id: string,
): Promise<OutboxItem> {
  const json = await database.getItem(KEY_PREFIX + id);
  return storedItemSchema.parse(JSON.parse(json ?? '')).item;
}

/** An unreadable item stays in `database`, for a later launch or release. */
export async function readOutbox(
  database: KeyValueDatabase,
): Promise<StoredOutbox> {
  const ids = await listKeySuffixes(database, KEY_PREFIX);
  const results = await Promise.allSettled(
    ids.map(id => readItem(database, id)),
  );
  const items = results.flatMap(result =>
    result.status === 'fulfilled' ? [result.value] : [],
  );
  return { items, unreadableCount: ids.length - items.length };
}

/** Writes `items` in one transaction. */
export function writeStoredItems(
  database: KeyValueDatabase,
  items: OutboxItem[],
): Promise<void> {
  const entries = items.map(item => [
    KEY_PREFIX + item.id,
    JSON.stringify({ formatVersion: FORMAT_VERSION, item }),
  ]);
  return database.setMany(Object.fromEntries(entries));
}

export function removeStoredItem(
  database: KeyValueDatabase,
  id: string,
): Promise<void> {
  return database.removeItem(KEY_PREFIX + id);
}
