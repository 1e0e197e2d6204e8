import { randomUUID } from 'node:crypto';
import { utimes } from 'node:fs/promises';
import { runCleanup } from '../../../server/src/cleanupJob';
import { runUserTransaction } from '../../../server/src/database/runUserTransaction';
import {
  notes,
  pendingErasures,
  questions,
} from '../../../server/src/database/schema';
import { deleteUnreferencedRecordings } from '../../../server/src/recordings/deleteUnreferencedRecordings';
import { erasePendingFiles } from '../../../server/src/recordings/pendingErasures';
import { buildWav } from '../../support/buildWav';
import { proposeNote } from '../../support/noteHelpers';
import {
  createRecording,
  listStoredFiles,
  uploadRecording,
} from '../../support/recordingHelpers';
import { DAY_MS, MINUTE_MS } from '../support/durations';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

async function eraseRecording(userId, recordingId) {
  await runUserTransaction(context.database, userId, transaction =>
    deleteUnreferencedRecordings(transaction, userId, [recordingId]),
  );
  await erasePendingFiles(context, context.server.log);
}

async function runCleanupAfterDelay(durationMs) {
  context.clock.advanceTime(durationMs);
  await runCleanup(context, context.server.log);
}

test('an unreferenced recording is erased with its pending erasure', async () => {
  const { id } = await createRecording(context, user);

  await eraseRecording(user.id, id);

  expect(listStoredFiles(context)).toEqual([]);
  expect(await context.database.$count(pendingErasures)).toBe(0);
});

test.each([
  [
    'note',
    notes,
    {
      inputMode: 'voice',
      status: 'filed',
      capturedAt: new Date(0),
      timezone: 'UTC',
    },
  ],
  ['question', questions, { answer: 'Yes.', citedNoteIds: [] }],
])('a recording that a %s refers to is kept', async (_name, table, columns) => {
  const { id } = await createRecording(context, user);
  await context.database.insert(table).values({
    userId: user.id,
    recordingId: id,
    text: 'Call Amy',
    createdAt: context.clock.getNow(),
    ...columns,
  });

  await eraseRecording(user.id, id);

  expect(listStoredFiles(context)).toHaveLength(1);
});

test("another user's recording is kept", async () => {
  const { id } = await createRecording(context, await context.createUser());

  await eraseRecording(user.id, id);

  expect(listStoredFiles(context)).toHaveLength(1);
});

test('the next call finishes an erasure that failed', async () => {
  const { id } = await createRecording(context, user);
  jest
    .spyOn(context.recordingStore, 'erasePath')
    .mockRejectedValueOnce(new Error('EIO'));
  await eraseRecording(user.id, id);
  expect(listStoredFiles(context)).toHaveLength(1);

  await erasePendingFiles(context, context.server.log);

  expect(listStoredFiles(context)).toEqual([]);
});

test.each([
  [6, 1],
  [8, 0],
])(
  'after %d days, cleanup leaves %d untranscribed recordings',
  async (dayCount, expectedCount) => {
    context.transcriber.transcribeAudio.mockRejectedValue(new Error('timeout'));
    await uploadRecording(user);

    await runCleanupAfterDelay(dayCount * DAY_MS);

    expect(listStoredFiles(context)).toHaveLength(expectedCount);
  },
);

test.each([
  [6, 1],
  [8, 0],
])(
  'after %d days, cleanup leaves %d transcribed recordings without a note',
  async (dayCount, expectedCount) => {
    await createRecording(context, user);

    await runCleanupAfterDelay(dayCount * DAY_MS);

    expect(listStoredFiles(context)).toHaveLength(expectedCount);
  },
);

test('cleanup keeps the recording of a note', async () => {
  const { id } = await createRecording(context, user);
  await proposeNote(context, user, { inputMode: 'voice', recordingId: id });

  await runCleanupAfterDelay(30 * DAY_MS);

  expect(listStoredFiles(context)).toHaveLength(1);
});

test.each([
  [3, 1],
  [11, 0],
])(
  'after %d minutes, cleanup leaves %d staged uploads',
  async (minuteCount, expectedCount) => {
    await context.recordingStore.stageUpload(randomUUID(), [buildWav(1)]);
    const now = context.clock.getNow();
    await utimes(listStoredFiles(context)[0], now, now);

    await runCleanupAfterDelay(minuteCount * MINUTE_MS);

    expect(listStoredFiles(context)).toHaveLength(expectedCount);
  },
);
