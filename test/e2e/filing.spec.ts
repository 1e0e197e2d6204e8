import { AMY_NOTE } from '../support/noteHelpers';
import {
  getButton,
  getVisibleText,
  listScheduledNotifications,
  openTab,
} from './support/actions';
import { submitNote } from './support/capture';
import {
  confirmNote,
  fileNote,
  getConfirmButton,
  fetchBudgets,
} from './support/filing';
import { expect, signedInTest as test } from './support/fixtures';

const FRIDAY_AT_10 = '2027-01-15T18:00:00.000Z';

test('a first note offers a new client, a budget and a task', async ({
  page,
}) => {
  await submitNote(page, AMY_NOTE.text);

  await expect(getVisibleText(page, 'New client: Amy?')).toBeVisible();
  await expect(getButton(page, 'Edit Budget, 1.4M')).toBeVisible();
  await expect(
    getButton(page, 'Edit New task, Call Amy, Fri, Jan 15 at 10:00 AM'),
  ).toBeVisible();
});

test('Confirm saves the budget, and the task with its reminder', async ({
  page,
  api,
}) => {
  await fileNote(page, AMY_NOTE.text);
  await openTab(page, 'Tasks');

  expect(await fetchBudgets(api)).toEqual({ Amy: '1.4M' });
  await expect(getVisibleText(page, 'Call Amy')).toBeVisible();
  await expect
    .poll(() => listScheduledNotifications(page))
    .toMatchObject([{ reminderAt: FRIDAY_AT_10 }]);
});

test('a name that two clients share needs a choice before Confirm', async ({
  page,
  api,
}) => {
  await api.post('/clients', { name: 'Amy Chen' });
  await api.post('/clients', { name: 'Amy Park' });
  await submitNote(page, AMY_NOTE.text);
  await expect(getVisibleText(page, 'Choose a client first.')).toBeVisible();
  await expect(getConfirmButton(page)).toBeDisabled();

  await getButton(page, /^Amy Park/).click();
  await confirmNote(page);

  expect(await fetchBudgets(api)).toEqual({
    'Amy Chen': null,
    'Amy Park': '1.4M',
  });
});

test('a note about two clients files each one’s details', async ({
  page,
  api,
}) => {
  await api.post('/clients', { name: 'Amy Chen' });

  await fileNote(page, "Amy's budget is 1.4 million. Tom's budget is 850k.");

  expect(await fetchBudgets(api)).toEqual({ 'Amy Chen': '1.4M', Tom: '850K' });
});

test('an edit survives a reassignment through the chooser', async ({
  page,
  api,
}) => {
  await fileNote(page, "Priya's budget is 900k");
  await submitNote(page, AMY_NOTE.text);
  await getButton(page, /^Edit Budget/).click();
  await page.getByLabel('Value').fill('1.5 million');
  await getButton(page, 'Save').click();

  await getButton(page, 'Choose existing').click();
  await page.getByLabel('Search clients').fill('pri');
  await getButton(page, /^Priya 900K/).click();
  await expect(getButton(page, /^Edit Budget/)).toContainText('900K → 1.5M');
  await confirmNote(page);

  expect(await fetchBudgets(api)).toEqual({ Priya: '1.5M' });
});

test('a value that changed during the review is shown before it is replaced', async ({
  page,
  api,
}) => {
  const { data: amy } = await api.post('/clients', { name: 'Amy Chen' });
  await submitNote(page, AMY_NOTE.text);
  await expect(getConfirmButton(page)).toBeEnabled();
  await api.post(`/clients/${amy.id}/facts`, {
    key: 'budget',
    label: 'Budget',
    value: '1.3M',
  });

  await getConfirmButton(page).click();
  await expect(page.getByText(/your records changed/)).toBeVisible();
  await expect(getButton(page, /^Edit Budget/)).toContainText('1.3M → 1.4M');
  await confirmNote(page);

  expect(await fetchBudgets(api)).toEqual({ 'Amy Chen': '1.4M' });
});

test('a note with nothing to file can be kept under a chosen client', async ({
  page,
  api,
}) => {
  await submitNote(page, 'lovely chat about the weather');

  await getButton(page, 'Choose a client').click();
  await page.getByLabel('Search clients').fill('Priya Nair');
  await getButton(page, /^Create a new client/).click();
  await expect(getConfirmButton(page)).toContainText('Create Priya Nair');
  await confirmNote(page);

  await expect(getButton(page, 'Filed under Priya Nair')).toBeVisible();
  expect(await fetchBudgets(api)).toEqual({ 'Priya Nair': null });
});

test('an undone note can be filed under another client', async ({
  page,
  api,
}) => {
  await fileNote(page, "Amy's budget is 1.2 million. Priya's budget is 900k.");
  await fileNote(page, AMY_NOTE.text);
  await getButton(page, /went up to 1\.4 million/).click();

  await getButton(page, 'Undo filing').click();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Change client Amy').click();
  await getButton(page, /^Priya 900K/).click();
  await expect(getButton(page, 'Change client Priya')).toBeVisible();
  await confirmNote(page);

  expect(await fetchBudgets(api)).toEqual({ Amy: '1.2M', Priya: '1.4M' });
  expect((await api.get('/tasks')).data.items).toHaveLength(1);
});
