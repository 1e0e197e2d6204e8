import {
  getButton,
  getClientRow,
  getVisibleText,
  openTab,
} from './support/actions';
import { expect, signedInTest as test } from './support/fixtures';
import { recordPageText } from './support/recordPageText';
import { getTaskRow, openTaskList } from './support/tasks';

test.describe('Client Detail', () => {
  test.beforeEach(async ({ page, api }) => {
    await api.post('/clients', { name: 'Amy' });
    await api.post('/clients', { name: 'Ben' });
    await page.reload();
    await openTab(page, 'Clients');
    await getClientRow(page, 'Amy').click();
    await getButton(page, 'Client options').click();
  });

  test('closes after a merge without its not-found state', async ({ page }) => {
    await getButton(page, 'Merge into another client').click();
    await getClientRow(page, 'Ben').click();
    const getRecordedText = await recordPageText(page);

    await getButton(page, 'Merge').click();

    await expect(getVisibleText(page, 'Also known as Amy')).toBeVisible();
    expect(await getRecordedText()).not.toContain('This client is gone');
  });

  test('closes after a deletion without its not-found state', async ({
    page,
  }) => {
    await getButton(page, 'Delete client').click();
    const getRecordedText = await recordPageText(page);

    await getButton(page, 'Delete').click();

    await expect(getButton(page, 'Add client')).toBeVisible();
    expect(await getRecordedText()).not.toContain('This client is gone');
  });
});

test.describe('Task Detail', () => {
  test.beforeEach(async ({ page, api }) => {
    await openTaskList(page, api, [{ title: 'Call Amy' }]);
    await getTaskRow(page, 'Call Amy').click();
  });

  test('closes after a completion without its read-only state', async ({
    page,
  }) => {
    const getRecordedText = await recordPageText(page);

    await getButton(page, 'Complete').click();

    await expect(getVisibleText(page, 'No open tasks.')).toBeVisible();
    expect(await getRecordedText()).not.toContain('Reopen task');
  });

  test('closes after a deletion without its read-only state', async ({
    page,
  }) => {
    await getButton(page, 'Delete task').click();
    const getRecordedText = await recordPageText(page);

    await getButton(page, 'Delete').click();

    await expect(getVisibleText(page, 'No open tasks.')).toBeVisible();
    expect(await getRecordedText()).not.toContain('Reopen task');
  });
});
