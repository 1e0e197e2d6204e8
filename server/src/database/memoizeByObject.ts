/**
 * Returns `createValue` with one result kept for each key. Drizzle takes longer
 * to build a small query than PostgreSQL takes to run it, so frequent queries
 * are prepared once for each executor.
 */
export function memoizeByObject<Key extends object, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return key => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}
