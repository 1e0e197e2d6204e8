import { captureTypedNote, confirmNote } from '../../../src/store';
import { getInstantAfter } from '../../fixtures/builders';
import { advanceTime } from '../support/createTestSession';
import { launchHeadlessApp } from '../support/headlessApp';

const MINUTE_MS = 60_000;
let app;

beforeEach(async () => {
  app = await launchHeadlessApp();
});

const captureNote = () => app.dispatch(captureTypedNote({ text: 'Call Amy' }));
const getReviewReminder = () => app.device.reminders.reviewReminder;

test('is due 30 minutes after the first of several notes', async () => {
  await captureNote();
  await advanceTime(10 * MINUTE_MS);
  await captureNote();

  expect(getReviewReminder()).toEqual({
    reminderAt: getInstantAfter(30),
    noteCount: 2,
  });
});

test('is scheduled before the server has answered', async () => {
  app.backend.deferResponseOnce('POST /notes');

  await captureNote();

  expect(getReviewReminder()).toMatchObject({ noteCount: 1 });
});

test('is cancelled when the last note is confirmed', async () => {
  await app.dispatch(confirmNote(await captureNote(), []));

  expect(getReviewReminder()).toBeNull();
});

test('does not repeat for the notes that it has covered', async () => {
  await captureNote();
  await advanceTime(20 * MINUTE_MS);
  await captureNote();
  await advanceTime(15 * MINUTE_MS);

  await app.launch();

  expect(getReviewReminder()).toBeNull();
});

test('is scheduled again for a note captured after it fired', async () => {
  await captureNote();
  await advanceTime(60 * MINUTE_MS);

  await captureNote();

  expect(getReviewReminder()).toEqual({
    reminderAt: getInstantAfter(90),
    noteCount: 2,
  });
});

test('survives an offline launch with a corrupt cache', async () => {
  await captureNote();
  app.cacheEntries.set('notes:0', '[{');
  await app.setOnline(false);

  await app.launch();

  expect(getReviewReminder()).toMatchObject({ noteCount: 1 });
});
