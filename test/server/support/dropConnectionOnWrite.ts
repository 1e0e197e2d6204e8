/**
 * Runs `sendRequest` while PostgreSQL ends the connection of any transaction that
 * commits a row of `tableName` for which the SQL `condition` on `NEW` holds.
 */
export async function dropConnectionOnWrite(
  { database },
  { tableName, condition },
  sendRequest,
) {
  await database.$client.query(`
    CREATE FUNCTION drop_connection() RETURNS trigger LANGUAGE plpgsql AS
      'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER drop_connection AFTER INSERT OR UPDATE ON ${tableName}
      INITIALLY DEFERRED FOR EACH ROW WHEN (${condition})
      EXECUTE FUNCTION drop_connection()`);
  try {
    return await sendRequest();
  } finally {
    await database.$client.query('DROP FUNCTION drop_connection CASCADE');
  }
}
