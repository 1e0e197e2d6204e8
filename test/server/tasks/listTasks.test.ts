import { createClient, createTask, listPages } from '../support/recordHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const FRIDAY = '2027-01-15T18:00:00.000Z';
const MONDAY = '2027-01-18T18:00:00.000Z';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

test('is empty for a new account', async () => {
  await createTask(await context.createUser());

  const { body } = await user.get('/tasks');

  expect(body).toEqual({ items: [], nextCursor: null });
});

test('sorts by due time, with undated tasks last', async () => {
  for (const dueAt of [null, MONDAY, FRIDAY]) {
    await createTask(user, { dueAt });
  }

  const { body } = await user.get('/tasks');

  expect(body.items.map(task => task.dueAt)).toEqual([FRIDAY, MONDAY, null]);
});

test.each([1, 2, 3])(
  'pages of %i hold each task once, across equal and missing due times',
  async limit => {
    for (const dueAt of [null, FRIDAY, null, MONDAY, FRIDAY, null, FRIDAY]) {
      await createTask(user, { dueAt });
    }

    const pages = await listPages(user, `/tasks?limit=${limit}`);

    expect(pages).toHaveLength(Math.ceil(7 / limit));
    expect(pages.flat()).toEqual((await user.get('/tasks')).body.items);
  },
);

test('skips no task when an earlier one is completed between pages', async () => {
  const first = await createTask(user, { dueAt: FRIDAY });
  const second = await createTask(user, { dueAt: MONDAY });
  const { nextCursor } = (await user.get('/tasks?limit=1')).body;
  await user.patch(`/tasks/${first.id}`, { status: 'done' });

  const { body } = await user.get(`/tasks?cursor=${nextCursor}`);

  expect(body.items).toEqual([second]);
});

test.each(['done', 'deleted'])(
  'lists a %s task only under that status',
  async status => {
    const { id } = await createTask(user);

    await user.patch(`/tasks/${id}`, { status });

    expect((await user.get('/tasks')).body.items).toEqual([]);
    expect(
      (await user.get(`/tasks?status=${status}`)).body.items,
    ).toMatchObject([{ id }]);
  },
);

test('filters by client', async () => {
  const amy = await createClient(user, 'Amy Chen');
  const bob = await createClient(user, 'Bob Diaz');
  const amyTask = await createTask(user, { clientId: amy.id });
  await createTask(user, { clientId: bob.id });
  await createTask(user);

  const { body } = await user.get(`/tasks?clientId=${amy.id}`);

  expect(body.items).toEqual([amyTask]);
});
