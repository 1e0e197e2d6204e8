import { readdirSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { runCleanup } from '../../../server/src/cleanupJob';
import { scheduleErasures } from '../../../server/src/recordings/pendingErasures';
import {
  AMY_NOTE,
  buildNoteBody,
  confirmNote,
  fileNote,
  proposeNote,
} from '../../support/noteHelpers';
import {
  createRecording,
  listStoredFiles,
  SAMPLE_TRANSCRIPT,
  uploadRecording,
} from '../../support/recordingHelpers';
import { postCodeRequest, signInWithCode } from '../support/authHelpers';
import { buildAnswerReply } from '../support/questionHelpers';
import { createClient, mergeClient } from '../support/recordHelpers';
import { setUpTestServer } from '../support/setUpTestServer';
import { storeAnswer } from '../support/storeAnswer';

const NO_TRACES = { rowsByTable: {}, filePaths: [] };

const context = setUpTestServer();
let user;

async function listTableNames() {
  const { rows } = await context.database.execute(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  return rows.map(row => row.tablename);
}

/** Every row that holds the user's id or email, and every path with the id. */
async function findTraces({ id, email }) {
  const rowsByTable = {};
  for (const tableName of await listTableNames()) {
    const { rows } = await context.database.execute(sql`
      SELECT record::text FROM ${sql.identifier(tableName)} AS record
      WHERE strpos(record::text, ${id}) > 0 OR strpos(record::text, ${email}) > 0
      ORDER BY 1`);
    if (rows.length > 0) {
      rowsByTable[tableName] = rows;
    }
  }
  const filePaths = readdirSync(context.recordingsDirectory, {
    recursive: true,
  }).filter(filePath => filePath.includes(id));
  return { rowsByTable, filePaths };
}

async function createPopulatedUser() {
  const newUser = await context.createUser();
  const recording = await createRecording(context, newUser);
  const { clients, tasks } = await fileNote(context, newUser, {
    ...AMY_NOTE,
    inputMode: 'voice',
    recordingId: recording.id,
  });
  const secondNote = await proposeNote(context, newUser, {
    text: 'Called Amy',
  });
  await confirmNote(newUser, secondNote, [
    {
      client: clients[0],
      factChanges: [],
      tasks: [],
      taskChanges: [
        { taskId: tasks[0].id, status: 'done', previousDueAt: tasks[0].dueAt },
      ],
    },
  ]);
  await mergeClient(
    newUser,
    await createClient(newUser, 'A. Chen'),
    clients[0],
  );
  await storeAnswer(context, newUser, clients);
  await postCodeRequest(context, newUser.email);
  await scheduleErasures(context.database, [`${newUser.id}/deleted.m4a`]);
  return newUser;
}

beforeEach(async () => {
  user = await createPopulatedUser();
});

// A new table fails this test until `createPopulatedUser` gives it a row.
test('the populated user is in every table but the one with hashed keys', async () => {
  const { rowsByTable } = await findTraces(user);

  const tableNames = await listTableNames();
  expect(tableNames.filter(name => !rowsByTable[name])).toEqual([
    'rate_limits',
  ]);
});

test("leaves no row or file with the user's id or email", async () => {
  const response = await user.delete('/account');

  expect(response.status).toBe(204);
  expect(await findTraces(user)).toEqual(NO_TRACES);
});

test("leaves another user's rows and files unchanged", async () => {
  const otherUser = await createPopulatedUser();
  const expectedTraces = await findTraces(otherUser);

  await user.delete('/account');

  expect(await findTraces(otherUser)).toEqual(expectedTraces);
});

test('a code sign-in with the same email gives an empty account', async () => {
  await user.delete('/account');

  const { requester } = await signInWithCode(context, user.email);

  for (const url of ['/clients', '/notes', '/tasks?status=done']) {
    expect((await requester.get(url)).body.items).toEqual([]);
  }
});

describe('a request in flight stores nothing after the deletion', () => {
  function deleteAccountDuringCall(mock, mockResult) {
    mock.mockImplementationOnce(async () => {
      await user.delete('/account');
      return mockResult;
    });
  }

  test('an extraction', async () => {
    deleteAccountDuringCall(context.languageModel.extractNote, AMY_NOTE);

    const response = await user.post('/notes', buildNoteBody(context));

    expect(response.body.code).toBe('session_expired');
    expect(await findTraces(user)).toEqual(NO_TRACES);
  });

  test('a transcription', async () => {
    deleteAccountDuringCall(
      context.transcriber.transcribeAudio,
      SAMPLE_TRANSCRIPT,
    );

    const response = await uploadRecording(user);

    expect(response.body.code).toBe('session_expired');
    expect(await findTraces(user)).toEqual(NO_TRACES);
  });

  test('a question', async () => {
    deleteAccountDuringCall(
      context.languageModel.answerQuestion,
      buildAnswerReply(),
    );

    const response = await user.post('/questions', {
      text: "What's Amy's budget?",
    });

    expect(response.body.code).toBe('session_expired');
    expect(await findTraces(user)).toEqual(NO_TRACES);
  });

  test('an upload', async () => {
    const { stageUpload } = context.recordingStore;
    context.recordingStore.stageUpload = async (...parameters) => {
      const stagedAudio = await stageUpload(...parameters);
      await user.delete('/account');
      return stagedAudio;
    };

    await uploadRecording(user);

    expect(await findTraces(user)).toEqual(NO_TRACES);
    expect(listStoredFiles(context)).toEqual([]);
  });
});

test('the cleanup job finishes an erasure that failed', async () => {
  jest
    .spyOn(context.recordingStore, 'erasePath')
    .mockRejectedValueOnce(new Error('EIO'));
  await user.delete('/account');
  expect((await findTraces(user)).filePaths).not.toEqual([]);

  await runCleanup(context, context.server.log);

  expect(await findTraces(user)).toEqual(NO_TRACES);
});

describe("when the transaction's last statement fails", () => {
  beforeEach(() =>
    context.database.$client.query(
      'ALTER TABLE pending_erasures ADD CONSTRAINT reject_inserts CHECK (false) NOT VALID',
    ),
  );
  afterEach(() =>
    context.database.$client.query(
      'ALTER TABLE pending_erasures DROP CONSTRAINT reject_inserts',
    ),
  );

  test('every row and file is still there', async () => {
    const expectedTraces = await findTraces(user);

    const response = await user.delete('/account');

    expect(response.status).toBe(500);
    expect(await findTraces(user)).toEqual(expectedTraces);
  });
});
