import { z } from 'zod';
import type { KeyValueDatabase } from '../../device/KeyValueStorage';

/** Increment when a cached type changes. Lists of other versions are ignored. */
const CACHE_VERSION = 1;
/** A UTF-16 code unit takes up to 3 bytes, so a shard stays under 1 MB. */
const SHARD_MAX_LENGTH = 300_000;

const manifestSchema = z.object({
  version: z.literal(CACHE_VERSION),
  shardKeys: z.array(z.string()),
  itemCount: z.int(),
});

function serializeShards(items: unknown[]): string[] {
  const shards: string[][] = [];
  let shardLength = Infinity;
  for (const item of items) {
    const json = JSON.stringify(item);
    if (shardLength + json.length > SHARD_MAX_LENGTH) {
      shards.push([]);
      shardLength = 0;
    }
    shards[shards.length - 1].push(json);
    shardLength += json.length + 1;
  }
  return shards.map(shard => `[${shard.join(',')}]`);
}

/** Returns null when the list is absent, corrupt or of another version. */
export async function readShardedList<Item>(
  database: KeyValueDatabase,
  listName: string,
  itemSchema: z.ZodType<Item>,
): Promise<Item[] | null> {
  try {
    const manifestJson = await database.getItem(listName);
    const { shardKeys, itemCount } = manifestSchema.parse(
      JSON.parse(manifestJson ?? ''),
    );
    const shards = await database.getMany(shardKeys);
    const items = shardKeys.flatMap((key): Item[] => {
      const shardItems = JSON.parse(shards[key] ?? '');
      // One release wrote the whole shard. Validating each item would slow the launch.
      itemSchema.parse(shardItems[0]);
      return shardItems;
    });
    return items.length === itemCount ? items : null;
  } catch {
    return null;
  }
}

export async function writeShardedList(
  database: KeyValueDatabase,
  listName: string,
  items: unknown[],
): Promise<void> {
  const keyPrefix = `${listName}:`;
  const shards = Object.fromEntries(
    serializeShards(items).map((json, index) => [keyPrefix + index, json]),
  );
  const manifest = {
    version: CACHE_VERSION,
    shardKeys: Object.keys(shards),
    itemCount: items.length,
  };
  try {
    await database.setMany({ ...shards, [listName]: JSON.stringify(manifest) });
  } catch (error) {
    // An outdated task list would cancel valid reminders at an offline launch.
    await database.removeItem(listName);
    throw error;
  }
  const keys = await database.getAllKeys();
  await database.removeMany(
    keys.filter(key => key.startsWith(keyPrefix) && !(key in shards)),
  );
}
