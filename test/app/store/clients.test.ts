import {
  createClient,
  createFact,
  deleteClient,
  deleteFact,
  mergeClient,
  renameClient,
  searchClients,
  selectClient,
  selectClients,
  selectClientsLoadState,
  selectOpenTasks,
  selectRecentNotes,
  updateFact,
} from '../../../src/store';
import {
  buildClient,
  buildFact,
  buildFactDetail,
  buildNote,
  buildTask,
} from '../../fixtures/builders';
import { advanceTime } from '../support/createTestSession';
import { createHeadlessApp, launchHeadlessApp } from '../support/headlessApp';

let app;

const getClientNames = () => app.select(selectClients).map(({ name }) => name);

describe('loading', () => {
  beforeEach(() => {
    app = createHeadlessApp({
      clients: Array.from({ length: 150 }, () => buildClient()),
    });
  });

  test('shows the first page before the rest arrive', async () => {
    app.backend.delayMs = 1000;
    await app.launch();

    await advanceTime(1000);
    expect(getClientNames()).toHaveLength(100);
    await advanceTime(1000);
    expect(getClientNames()).toHaveLength(150);
  });

  test('reports a failure in the load state', async () => {
    app.backend.failOnce('GET /clients', 'unavailable', 'Back soon.');

    await app.launch();

    expect(app.select(selectClientsLoadState)).toEqual({
      isComplete: false,
      errorMessage: 'Back soon.',
    });
  });

  test('tries again by itself after a failure', async () => {
    app.backend.failOnce('GET /clients', 'unavailable');
    await app.launch();

    await advanceTime(30_000);

    expect(app.select(selectClientsLoadState)).toEqual({
      isComplete: true,
      errorMessage: null,
    });
  });
});

describe('mutations', () => {
  const budget = buildFact();
  const amy = buildClient({ name: 'Amy', facts: [budget] });
  const zoe = buildClient({ name: 'Zoe' });
  const getFacts = () => app.select(selectClient, amy.id).facts;

  beforeEach(async () => {
    app = await launchHeadlessApp({
      clients: [zoe, amy],
      facts: [buildFactDetail({ ...budget, clientId: amy.id })],
      tasks: [buildTask({ clientId: amy.id })],
      notes: [buildNote({ clientId: amy.id, status: 'filed' })],
    });
    // The store must be right without the refreshes that follow a mutation.
    app.backend.deferResponseOnce('GET /tasks');
    app.backend.deferResponseOnce('GET /notes');
  });

  test('sort a new client by name, ignoring case and accents', async () => {
    await app.dispatch(createClient({ name: 'émile' }));

    expect(getClientNames()).toEqual(['Amy', 'émile', 'Zoe']);
  });

  test('rename a client', async () => {
    await app.dispatch(renameClient(amy.id, 'Amy Chen'));

    expect(getClientNames()).toEqual(['Amy Chen', 'Zoe']);
  });

  test("move a merged client's tasks to the target", async () => {
    await app.dispatch(mergeClient(amy.id, zoe.id));

    expect(getClientNames()).toEqual(['Zoe']);
    expect(app.select(selectOpenTasks)).toMatchObject([{ clientId: zoe.id }]);
  });

  test("remove a deleted client's tasks and notes", async () => {
    await app.dispatch(deleteClient(amy.id));

    expect(app.select(selectOpenTasks)).toEqual([]);
    expect(app.select(selectRecentNotes)).toEqual([]);
  });

  test('delete a client whose first deletion lost its response', async () => {
    app.backend.dropResponseOnce('DELETE /clients/:id');
    await expect(app.dispatch(deleteClient(amy.id))).rejects.toThrow();

    await app.dispatch(deleteClient(amy.id));

    expect(getClientNames()).toEqual(['Zoe']);
  });

  test('keep a client deleted when a slower refresh lists it', async () => {
    const releaseResponse = app.backend.deferResponseOnce('GET /clients');
    await app.enterForeground();
    await app.dispatch(deleteClient(amy.id));

    releaseResponse();
    await advanceTime();

    expect(getClientNames()).toEqual(['Zoe']);
  });

  test('add a fact to its client', async () => {
    await app.dispatch(
      createFact(amy.id, { key: 'area', label: 'Area', value: 'Oakdale' }),
    );

    expect(getFacts()).toMatchObject([budget, { value: 'Oakdale' }]);
  });

  test('replace an edited fact, without its history', async () => {
    await app.dispatch(updateFact(budget.id, '1.5M'));

    expect(getFacts()).toEqual([{ ...budget, value: '1.5M' }]);
  });

  test('remove a deleted fact', async () => {
    await app.dispatch(deleteFact(budget.id));

    expect(getFacts()).toEqual([]);
  });
});

describe('searchClients', () => {
  const clients = [
    buildClient({ name: 'José García' }),
    buildClient({ name: 'Pat O’Brien', aliases: ['Trish'] }),
  ];

  test.each([
    ['JOSE', ['José García']],
    [' garcía  jo', ['José García']],
    ["o'b", ['Pat O’Brien']],
    ['Garcia, Jose', ['José García']],
    ['jose-garcia', ['José García']],
    ['obrien', ['Pat O’Brien']],
    ['trish', ['Pat O’Brien']],
    ['', ['José García', 'Pat O’Brien']],
    ['(*', []],
  ])('finds for "%s": %j', (query, expectedNames) => {
    expect(searchClients(clients, query).map(({ name }) => name)).toEqual(
      expectedNames,
    );
  });
});
