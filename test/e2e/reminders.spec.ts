import { AMY_NOTE } from '../support/noteHelpers';
import {
  getButton,
  getVisibleText,
  listScheduledNotifications,
  openTab,
} from './support/actions';
import { pauseClock } from './support/clock';
import { fileNote } from './support/filing';
import { expect, signedInTest as test } from './support/fixtures';
import { getTaskRow } from './support/tasks';

const FRIDAY_AT_10 = '2027-01-15T18:00:00.000Z';
/** Longer than the interval at which the preview delivers notifications. */
const DELIVERY_DELAY_MS = 2000;

/** Files a note that creates the task "Call Amy", and opens Tasks. */
async function fileAmysTask(page) {
  await fileNote(page, AMY_NOTE.text);
  await openTab(page, 'Tasks');
}

function waitForReminder(page) {
  return expect
    .poll(() => listScheduledNotifications(page))
    .toMatchObject([{ text: 'Call Amy', reminderAt: FRIDAY_AT_10 }]);
}

/** Leaves the clock paused, so that a delivered notification does not expire. */
async function advancePastReminder(page) {
  await page.clock.pauseAt(FRIDAY_AT_10);
  await page.clock.runFor(DELIVERY_DELAY_MS);
}

test('a completed task leaves the list, and its reminder does not fire', async ({
  page,
}) => {
  await fileAmysTask(page);
  await waitForReminder(page);

  await page.getByRole('checkbox', { name: 'Complete Call Amy' }).click();
  await expect(getVisibleText(page, 'No open tasks.')).toBeVisible();
  await advancePastReminder(page);

  await expect(getButton(page, 'Notification: Call Amy')).toBeHidden();
  expect(await listScheduledNotifications(page)).toEqual([]);
});

test('the reminder of an open task fires, and opens the task', async ({
  page,
}) => {
  await fileAmysTask(page);
  await waitForReminder(page);

  await advancePastReminder(page);
  await getButton(page, 'Notification: Call Amy').click();

  await expect(page.getByLabel('Title')).toHaveValue('Call Amy');
});

test('moving the due time moves the scheduled reminder', async ({ page }) => {
  await fileAmysTask(page);

  await getTaskRow(page, 'Call Amy').click();
  await page.getByLabel('Due time').fill('14:30');
  await getButton(page, 'Save').click();

  await expect(getTaskRow(page, 'Call Amy')).toContainText(
    'Fri, Jan 15 at 2:30 PM',
  );
  await expect
    .poll(() => listScheduledNotifications(page))
    .toMatchObject([{ reminderAt: '2027-01-15T22:30:00.000Z' }]);
});

test('with notifications denied, a confirmed task is saved and a banner links to Settings', async ({
  page,
  api,
}) => {
  await page.evaluate(() =>
    window.localStorage.setItem('notificationPermission', 'denied'),
  );

  await fileAmysTask(page);
  await expect(getButton(page, 'Settings')).toBeVisible();
  await pauseClock(page);
  await getButton(page, 'Settings').click();

  await expect(
    page.getByText('this opens the notification settings'),
  ).toBeVisible();
  await expect(getTaskRow(page, 'Call Amy')).toBeVisible();
  expect((await api.get('/tasks')).data.items).toMatchObject([
    { title: 'Call Amy', dueAt: FRIDAY_AT_10 },
  ]);
});
