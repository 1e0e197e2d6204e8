import path from 'node:path';

/** Resolves from server/src and from the bundle in server/dist alike. */
export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');
