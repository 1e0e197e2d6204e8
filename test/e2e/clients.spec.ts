import { TEST_NOW } from '../fakes/fakeClock';
import { getInstantAfter } from '../fixtures/builders';
import { AMY_NOTE } from '../support/noteHelpers';
import {
  getButton,
  getClientRow,
  getVisibleText,
  listScheduledNotifications,
  openTab,
} from './support/actions';
import { createNote } from './support/capture';
import { expect, signedInTest as test } from './support/fixtures';

/** Files what the assistant proposes for `text` under a new client `name`. */
async function fileNoteForNewClient(api, name, text, capturedAt = TEST_NOW) {
  const note = await createNote(api, { text, capturedAt });
  await api.post(`/notes/${note.id}/confirm`, {
    proposals: [{ ...note.proposals[0], client: { name } }],
  });
}

/** Reloads first, so that the app has the records that `api` wrote. */
async function openClient(page, name) {
  await page.reload();
  await openTab(page, 'Clients');
  await getClientRow(page, name).click();
}

async function selectMenuOption(page, label) {
  await getButton(page, 'Client options').click();
  await getButton(page, label).click();
}

test('a new account has no clients', async ({ page }) => {
  await openTab(page, 'Clients');
  await expect(getVisibleText(page, 'No clients yet')).toBeVisible();
  await expect(getButton(page, 'Capture your first note')).toBeVisible();
});

test('a new account has no tasks', async ({ page }) => {
  await openTab(page, 'Tasks');
  await expect(getVisibleText(page, 'No open tasks.')).toBeVisible();
});

test.describe('with Amy filed', () => {
  test.beforeEach(({ api }) => fileNoteForNewClient(api, 'Amy', AMY_NOTE.text));

  test('a corrected budget keeps the assistant’s value in its history', async ({
    page,
  }) => {
    await openClient(page, 'Amy');
    await getButton(page, 'Budget: 1.4M').click();

    await getButton(page, 'Edit').click();
    await page.getByLabel('Value').fill('1.5M');
    await expect(getVisibleText(page, 'Read as $1,500,000')).toBeVisible();
    await getButton(page, 'Save').click();

    await expect(page.getByTestId('current-value')).toHaveText('1.5M');
    await expect(page.getByTestId('fact-version')).toHaveText([
      /^1\.5M.*By you/,
      /^1\.4M.*By the assistant/,
    ]);
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Budget: 1.5M')).toBeVisible();
  });

  test('a fact’s source opens its note with the span highlighted', async ({
    page,
  }) => {
    await openClient(page, 'Amy');
    await getButton(page, 'Budget: 1.4M').click();

    await page.getByRole('button', { name: /By the assistant/ }).click();

    await expect(page.getByTestId('highlighted-span')).toHaveText(
      /1\.4 million$/,
    );
  });

  test('a deleted fact that is added again continues its history', async ({
    page,
  }) => {
    await openClient(page, 'Amy');
    await getButton(page, 'Budget: 1.4M').click();
    await getButton(page, 'Delete detail').click();
    await getButton(page, 'Delete').click();

    await getButton(page, 'Add budget').click();
    await page.getByLabel('Value').fill('900k');
    await getButton(page, 'Save').click();

    await getButton(page, 'Budget: 900K').click();
    await expect(page.getByTestId('fact-version')).toHaveText([
      /^900K/,
      /^1\.4M/,
    ]);
  });

  test('a merge moves the facts, history, tasks, notes and name to the target', async ({
    page,
    api,
  }) => {
    const earlierNote = "Mrs. Chen's budget is 1.2 million";
    await fileNoteForNewClient(
      api,
      'Mrs. Chen',
      earlierNote,
      getInstantAfter(-60),
    );
    await openClient(page, 'Amy');

    await selectMenuOption(page, 'Merge into another client');
    await getClientRow(page, 'Mrs. Chen').click();
    await getButton(page, 'Merge').click();

    await expect(getVisibleText(page, 'Also known as Amy')).toBeVisible();
    await expect(getVisibleText(page, 'Call Amy')).toBeVisible();
    await expect(getVisibleText(page, AMY_NOTE.text)).toBeVisible();
    await expect(getVisibleText(page, earlierNote)).toBeVisible();
    await getButton(page, 'Budget: 1.4M').click();
    await expect(page.getByTestId('fact-version')).toHaveText([
      /^1\.4M/,
      /^1\.2M/,
    ]);
  });

  test('deleting a client removes their task and its reminder', async ({
    page,
  }) => {
    await openClient(page, 'Amy');
    await expect.poll(() => listScheduledNotifications(page)).toHaveLength(1);

    await selectMenuOption(page, 'Delete client');
    await getButton(page, 'Delete').click();

    await expect(getVisibleText(page, 'No clients yet')).toBeVisible();
    await expect.poll(() => listScheduledNotifications(page)).toEqual([]);
    await openTab(page, 'Tasks');
    await expect(getVisibleText(page, 'No open tasks.')).toBeVisible();
  });
});
