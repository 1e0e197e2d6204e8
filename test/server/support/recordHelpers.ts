import { sql } from 'drizzle-orm';

async function readSuccessBody(responsePromise) {
  const response = await responsePromise;
  expect(response).toMatchObject({ status: 200 });
  return response.body;
}

export function createClient(user, name = 'Amy Chen') {
  return readSuccessBody(user.post('/clients', { name }));
}

export function createFact(user, client, overrides) {
  const body = { key: 'budget', label: 'Budget', value: '1.2M', ...overrides };
  return readSuccessBody(user.post(`/clients/${client.id}/facts`, body));
}

export function createTask(user, overrides) {
  return readSuccessBody(
    user.post('/tasks', { title: 'Call Amy', ...overrides }),
  );
}

/** Returns the target client after the merge. */
export function mergeClient(user, source, target) {
  return readSuccessBody(
    user.post(`/clients/${source.id}/merge`, { targetClientId: target.id }),
  );
}

/** Returns the items of the first page at `url`. */
export async function listItems(user, url) {
  return (await readSuccessBody(user.get(url))).items;
}

/** Follows `nextCursor` from `url`, which has a query; returns each page's items. */
export async function listPages(user, url) {
  let page = await readSuccessBody(user.get(url));
  const pages = [page.items];
  while (page.nextCursor !== null) {
    page = await readSuccessBody(user.get(`${url}&cursor=${page.nextCursor}`));
    pages.push(page.items);
  }
  return pages;
}

/** Returns the user's rows in every table that has `user_id`, by table name. */
export async function readUserRows({ database }, user) {
  const { rows: tables } = await database.execute(sql`
    SELECT table_name AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name = 'user_id'`);
  const rowsByTable = {};
  for (const { name } of tables) {
    const { rows } = await database.execute(sql`
      SELECT * FROM ${sql.identifier(name)} AS record
      WHERE user_id = ${user.id} ORDER BY record::text`);
    rowsByTable[name] = rows;
  }
  return rowsByTable;
}
