import { getButton, listScheduledNotifications } from './support/actions';
import { submitNote } from './support/capture';
import { confirmNote, fileNote } from './support/filing';
import { expect, signedInTest as test } from './support/fixtures';

const TUESDAY_AT_2 = '2027-01-19T22:00:00.000Z';

test('a note moves an open task and its reminder, without a duplicate', async ({
  page,
  api,
}) => {
  await fileNote(page, "Amy's inspection is Friday at 10");

  await submitNote(page, "Amy's inspection moved to Jan 19 at 2");
  await expect(getButton(page, /^Edit Move task/)).toContainText(
    'Fri, Jan 15 at 10:00 AM → Tue, Jan 19 at 2:00 PM',
  );
  await confirmNote(page);

  expect((await api.get('/tasks')).data.items).toMatchObject([
    { dueAt: TUESDAY_AT_2 },
  ]);
  await expect
    .poll(() => listScheduledNotifications(page))
    .toMatchObject([{ reminderAt: TUESDAY_AT_2 }]);
});

test('a note completes an open task, and cancels its reminder', async ({
  page,
  api,
}) => {
  await fileNote(page, 'Send Amy the comps Friday at 10');

  await submitNote(page, 'Sent Amy the comps');
  await confirmNote(page);

  await expect(
    getButton(page, /^Task completed, Send Amy the comps/),
  ).toBeVisible();
  expect((await api.get('/tasks')).data.items).toEqual([]);
  await expect.poll(() => listScheduledNotifications(page)).toEqual([]);
});
