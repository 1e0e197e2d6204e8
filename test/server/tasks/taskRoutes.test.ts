import { randomUUID } from 'node:crypto';
import { TEST_NOW } from '../../fakes/fakeClock';
import {
  createClient,
  createTask,
  readUserRows,
} from '../support/recordHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const FRIDAY = '2027-01-15T18:00:00.000Z';
const MONDAY = '2027-01-18T18:00:00.000Z';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

describe('POST /tasks', () => {
  test('creates an open task with its reminder at the due time', async () => {
    const client = await createClient(user);

    const { id } = await createTask(user, {
      dueAt: FRIDAY,
      clientId: client.id,
    });

    expect((await user.get(`/tasks/${id}`)).body).toEqual({
      id,
      clientId: client.id,
      sourceNoteId: null,
      sourceSpan: null,
      title: 'Call Amy',
      dueAt: FRIDAY,
      reminderAt: FRIDAY,
      status: 'open',
      completedAt: null,
    });
  });

  test('needs only a title', async () => {
    const task = await createTask(user, { title: 'Order signs' });

    expect(task).toMatchObject({
      clientId: null,
      dueAt: null,
      reminderAt: null,
    });
  });

  test('leaves one task, with the later fields, for a repeated id', async () => {
    const id = randomUUID();
    await createTask(user, { id, dueAt: FRIDAY });

    await createTask(user, { id, title: 'Text Amy', dueAt: MONDAY });

    expect((await user.get('/tasks')).body.items).toMatchObject([
      { id, title: 'Text Amy', dueAt: MONDAY, reminderAt: MONDAY },
    ]);
  });

  test('stores a pasted title as one line', async () => {
    const { title } = await createTask(user, { title: 'Order\n\nsigns' });

    expect(title).toBe('Order signs');
  });

  test('returns a due time with an offset in UTC', async () => {
    const task = await createTask(user, { dueAt: '2027-01-15T10:00:00-08:00' });

    expect(task.dueAt).toBe(FRIDAY);
  });
});

describe('PATCH /tasks/:id', () => {
  let taskUrl;

  beforeEach(async () => {
    const task = await createTask(user, { dueAt: FRIDAY });
    taskUrl = `/tasks/${task.id}`;
  });

  test('moves the reminder with the due time', async () => {
    await user.patch(taskUrl, { reminderAt: '2027-01-15T17:30:00Z' });

    const { body } = await user.patch(taskUrl, { dueAt: MONDAY });

    expect(body).toMatchObject({
      dueAt: MONDAY,
      reminderAt: '2027-01-18T17:30:00.000Z',
    });
  });

  test('turns the reminder off and keeps the due time', async () => {
    const { body } = await user.patch(taskUrl, { reminderAt: null });

    expect(body).toMatchObject({ dueAt: FRIDAY, reminderAt: null });
  });

  test('records the time of completion', async () => {
    const { body } = await user.patch(taskUrl, { status: 'done' });

    expect(body).toMatchObject({ status: 'done', completedAt: TEST_NOW });
  });

  test.each(['done', 'deleted'])(
    'restores a %s task as it was when reopened',
    async status => {
      const { body: original } = await user.get(taskUrl);
      await user.patch(taskUrl, { status });

      const { body } = await user.patch(taskUrl, { status: 'open' });

      expect(body).toEqual(original);
    },
  );

  test('applies both of two concurrent updates', async () => {
    await Promise.all([
      user.patch(taskUrl, { title: 'Text Amy' }),
      user.patch(taskUrl, { dueAt: MONDAY }),
    ]);

    expect((await user.get(taskUrl)).body).toMatchObject({
      title: 'Text Amy',
      dueAt: MONDAY,
    });
  });

  test.each([
    [{ title: 'Text Amy' }, true],
    [{ dueAt: MONDAY }, true],
    [{ dueAt: null }, true],
    [{ title: 'Call Amy', dueAt: '2027-01-15T10:00:00-08:00' }, false],
    [{ reminderAt: null }, false],
    [{ status: 'done' }, false],
  ])('counts %j as a manual edit: %s', async (update, isManualEdit) => {
    await user.patch(taskUrl, update);

    const { tasks } = await readUserRows(context, user);
    expect(tasks[0].edited_at !== null).toBe(isManualEdit);
  });
});
