import { AMY_NOTE } from '../support/noteHelpers';
import {
  getButton,
  getClientRow,
  getVisibleText,
  openTab,
} from './support/actions';
import { dictateHandsFree, getNoteRow, submitNote } from './support/capture';
import { confirmNote } from './support/filing';
import { expect, signedInTest as test } from './support/fixtures';
import { getTaskRow } from './support/tasks';

/** A phone has the app's files installed, so only those load without a network. */
async function restartOffline(page) {
  await page.route(
    url => !url.pathname.startsWith('/api/'),
    async route => route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await page.reload();
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
}

function readStoredValues(page) {
  return page.evaluate(() => Object.values(window.localStorage).join());
}

test('an offline note is pending, and is proposed on reconnect', async ({
  page,
  context,
}) => {
  await expect(page.getByText('No notes yet')).toBeVisible();
  await context.setOffline(true);

  await submitNote(page, AMY_NOTE.text);
  await expect(getVisibleText(page, 'Saved on this phone')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getNoteRow(page, AMY_NOTE.text)).toContainText('Pending');

  await context.setOffline(false);

  await expect(getNoteRow(page, AMY_NOTE.text)).toContainText('To review');
  await expect(getButton(page, '1 note needs review')).toBeVisible();
});

test('offline notes survive a restart and are sent in order', async ({
  page,
  context,
  api,
}) => {
  await expect(page.getByText('No notes yet')).toBeVisible();
  await context.setOffline(true);
  await dictateHandsFree(page);
  await getButton(page, 'Done').click();
  await submitNote(page, 'Marcus wants a big garage');
  await getButton(page, 'Done').click();

  await restartOffline(page);
  await expect(getVisibleText(page, 'Pending')).toHaveCount(2);
  await context.setOffline(false);

  await expect(getVisibleText(page, 'To review')).toHaveCount(2);
  const { data } = await api.get('/notes');
  const notesByArrival = data.items.toSorted((first, second) =>
    first.createdAt.localeCompare(second.createdAt),
  );
  expect(notesByArrival.map(note => note.inputMode)).toEqual([
    'voice',
    'typed',
  ]);
});

test('a cold start without a network shows the cached tasks, clients and facts', async ({
  page,
}) => {
  await submitNote(page, AMY_NOTE.text);
  await confirmNote(page);
  await expect.poll(() => readStoredValues(page)).toContain('"status":"filed"');

  await restartOffline(page);

  await openTab(page, 'Tasks');
  await expect(getTaskRow(page, 'Call Amy')).toBeVisible();
  await openTab(page, 'Clients');
  await getClientRow(page, 'Amy').click();
  await expect(
    page.getByRole('button', { name: /^Budget.*1\.4M/ }),
  ).toBeVisible();
});
