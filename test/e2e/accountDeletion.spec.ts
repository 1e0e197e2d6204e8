import { getInstantAfter } from '../fixtures/builders';
import {
  listStoredFiles,
  readAudioFixture,
  uploadRecording,
} from '../support/recordingHelpers';
import {
  getButton,
  getField,
  listScheduledNotifications,
  openTab,
} from './support/actions';
import { createNote } from './support/capture';
import { expect, signedInTest as test, TEST_LOGIN } from './support/fixtures';
import { enterEmailedCode, requestCode } from './support/signIn';

const CLIENT_NAME = 'Amy Chen';
const DRAFT_TEXT = 'An unsent draft';

function readLocalStorage(page) {
  return page.evaluate(() => ({ ...window.localStorage }));
}

async function submitDeletion(page) {
  await openTab(page, 'Me');
  await getButton(page, 'Data & privacy').click();
  await getButton(page, 'Delete account').click();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete').click();
}

// The account has a client, a voice note, a task with a reminder, and a draft.
test.beforeEach(async ({ page, api, backend }) => {
  const { data: recording } = await uploadRecording(api, {
    audio: readAudioFixture('silence.m4a'),
  });
  await createNote(api, {
    text: recording.transcript,
    inputMode: 'voice',
    recordingId: recording.id,
  });
  await api.post('/clients', { name: CLIENT_NAME });
  await api.post('/tasks', { title: 'Call Amy', dueAt: getInstantAfter(60) });
  await page.reload();
  await getField(page, 'Note').fill(DRAFT_TEXT);
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(2);
  expect(listStoredFiles(backend)).toHaveLength(1);
});

test('deletion erases the recordings and everything on the phone', async ({
  page,
  backend,
}) => {
  await submitDeletion(page);

  await expect(page.getByText('have been deleted')).toBeVisible();
  expect(listStoredFiles(backend)).toEqual([]);
  expect(await readLocalStorage(page)).toEqual({
    notificationPermission: 'granted',
    scheduledNotifications: '[]',
  });
});

test('the email of a deleted account signs in to an empty app', async ({
  page,
  backend,
}) => {
  await submitDeletion(page);

  await getButton(page, 'Email me a code').click();
  await requestCode(page, TEST_LOGIN.email);
  await enterEmailedCode(page, backend, TEST_LOGIN.email);
  await getButton(page, 'Agree and continue').click();

  await expect(getField(page, 'Note')).toHaveValue('');
  await openTab(page, 'Tasks');
  await expect(page.getByText('No open tasks')).toBeVisible();
  await openTab(page, 'Clients');
  await expect(page.getByText('No clients yet')).toBeVisible();
});

test('a failed deletion offers "Try again" and erases nothing', async ({
  page,
  backend,
}) => {
  await page.route('**/api/account', route =>
    route.request().method() === 'DELETE' ? route.abort() : route.continue(),
  );

  await submitDeletion(page);

  await expect(getButton(page, 'Try again')).toBeVisible();
  expect(listStoredFiles(backend)).toHaveLength(1);
  await page.reload();
  await expect(getField(page, 'Note')).toHaveValue(DRAFT_TEXT);
  await openTab(page, 'Clients');
  await expect(page.getByRole('button', { name: CLIENT_NAME })).toBeVisible();
});
