import type {
  KeyValueDatabase,
  KeyValueStorage,
} from '../../../src/device/KeyValueStorage';

function openDatabase(databaseName: string): KeyValueDatabase {
  const prefix = `database:${databaseName}:`;
  const readValue = (key: string): string | null =>
    localStorage.getItem(prefix + key);
  const writeValue = (key: string, value: string): void =>
    localStorage.setItem(prefix + key, value);
  const removeValue = (key: string): void =>
    localStorage.removeItem(prefix + key);
  const listKeys = (): string[] =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));

  return {
    getItem: async key => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async key => removeValue(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readValue(key)])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => writeValue(key, value)),
    removeMany: async keys => keys.forEach(removeValue),
    getAllKeys: async () => listKeys(),
    clear: async () => listKeys().forEach(removeValue),
  };
}

export const storage: KeyValueStorage = { openDatabase };
