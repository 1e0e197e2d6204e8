import {
  getButton,
  getClientRow,
  getVisibleText,
  listScheduledNotifications,
  openTab,
} from './support/actions';
import { pauseClock } from './support/clock';
import { expect, signedInTest as test } from './support/fixtures';
import { getTaskRow, openTaskList, swipeTaskRow } from './support/tasks';

const CALL_AMY = { title: 'Call Amy', dueAt: '2027-01-15T18:00:00.000Z' };
const ONE_DAY_LATER = '2027-01-16T18:00:00.000Z';
/** Two tiles and their margins. */
const SWIPE_ACTIONS_WIDTH = 166;
/** Covers a row's completion delay, and the animation of a sheet or a toast. */
const TRANSITION_MS = 1000;

/** Polls the distance of a row from the left edge of the screen. */
function expectRowOffset(page, title) {
  const checkbox = page.getByRole('checkbox', { name: `Complete ${title}` });
  return expect.poll(async () => (await checkbox.boundingBox()).x);
}

function expectServerTask(api, task) {
  return expect.poll(async () => (await api.get(`/tasks/${task.id}`)).data);
}

function expectNotifications(page) {
  return expect.poll(() => listScheduledNotifications(page));
}

/** Returns the option that snoozes for one day. */
async function openSnoozeSheet(page) {
  await swipeTaskRow(page, 'Call Amy');
  await getButton(page, 'Snooze').click();
  return getButton(page, '1 day Sat, Jan 16 at 10:00 AM');
}

/** Clicks `control`, and leaves the clock paused so that its Undo toast does not expire. */
async function showUndoToast(page, control) {
  await expect(control).toBeInViewport({ ratio: 0.9 });
  await pauseClock(page);
  await control.click();
  await page.clock.runFor(TRANSITION_MS);
  await expect(getButton(page, 'Undo')).toBeAttached();
  await page.clock.runFor(TRANSITION_MS);
}

test.describe('a swipe', () => {
  test('moves the row aside, and its action completes the task', async ({
    page,
    api,
  }) => {
    const [task] = await openTaskList(page, api, [CALL_AMY]);

    await swipeTaskRow(page, 'Call Amy');
    await expectRowOffset(page, 'Call Amy').toBeCloseTo(
      -SWIPE_ACTIONS_WIDTH,
      0,
    );
    await getButton(page, 'Complete').click();

    await expect(getVisibleText(page, 'No open tasks.')).toBeVisible();
    await expectServerTask(api, task).toMatchObject({ status: 'done' });
  });

  test('closes the row that was open', async ({ page, api }) => {
    await openTaskList(page, api, [CALL_AMY, { title: 'Call Ben' }]);
    await swipeTaskRow(page, 'Call Amy');
    await expectRowOffset(page, 'Call Amy').toBeCloseTo(
      -SWIPE_ACTIONS_WIDTH,
      0,
    );

    await swipeTaskRow(page, 'Call Ben');

    await expectRowOffset(page, 'Call Amy').toBeCloseTo(0, 0);
  });

  test('with a mouse does not also open the task', async ({ page, api }) => {
    await openTaskList(page, api, [CALL_AMY]);
    const { y, height } = await getTaskRow(page, 'Call Amy').boundingBox();

    await page.mouse.move(330, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(150, y + height / 2, { steps: 12 });
    await page.mouse.up();

    await expectRowOffset(page, 'Call Amy').toBeCloseTo(
      -SWIPE_ACTIONS_WIDTH,
      0,
    );
    await expect(page.getByLabel('Title')).toBeHidden();
  });

  test('leaves the row tappable after its action', async ({ page, api }) => {
    await openTaskList(page, api, [CALL_AMY]);
    const oneDayOption = await openSnoozeSheet(page);
    await oneDayOption.click();
    await expect(getButton(page, 'Snooze')).toBeHidden();

    await getTaskRow(page, 'Call Amy').click();

    await expect(page.getByLabel('Title')).toHaveValue('Call Amy');
  });
});

test('Undo reverts a snooze on the server and in the reminder', async ({
  page,
  api,
}) => {
  const [task] = await openTaskList(page, api, [CALL_AMY]);
  await showUndoToast(page, await openSnoozeSheet(page));
  await expectServerTask(api, task).toMatchObject({ dueAt: ONE_DAY_LATER });

  await getButton(page, 'Undo').click();

  await expectServerTask(api, task).toEqual(task);
  await expectNotifications(page).toMatchObject([{ reminderAt: task.dueAt }]);
});

test.describe('offline', () => {
  test('a snooze moves the reminder at once, and is sent on reconnect', async ({
    page,
    context,
    api,
  }) => {
    const [task] = await openTaskList(page, api, [CALL_AMY]);
    await context.setOffline(true);

    const oneDayOption = await openSnoozeSheet(page);
    await oneDayOption.click();
    await expectNotifications(page).toMatchObject([
      { reminderAt: ONE_DAY_LATER },
    ]);
    await expectServerTask(api, task).toEqual(task);
    await context.setOffline(false);

    await expectServerTask(api, task).toMatchObject({
      dueAt: ONE_DAY_LATER,
      reminderAt: ONE_DAY_LATER,
    });
  });

  test('Undo reverts a snooze', async ({ page, context, api }) => {
    const [task] = await openTaskList(page, api, [CALL_AMY]);
    await context.setOffline(true);
    await showUndoToast(page, await openSnoozeSheet(page));
    await expect(getTaskRow(page, 'Call Amy')).toContainText('Sat, Jan 16');

    await getButton(page, 'Undo').click();

    await expect(getTaskRow(page, 'Call Amy')).toContainText('Fri, Jan 15');
    await expectNotifications(page).toMatchObject([{ reminderAt: task.dueAt }]);
  });

  test('Undo reverts a completion', async ({ page, context, api }) => {
    const [task] = await openTaskList(page, api, [CALL_AMY]);
    await context.setOffline(true);
    await showUndoToast(page, page.getByRole('checkbox'));
    await expectNotifications(page).toEqual([]);

    await getButton(page, 'Undo').click();

    await expect(page.getByRole('checkbox')).not.toBeChecked();
    await expectNotifications(page).toMatchObject([{ reminderAt: task.dueAt }]);
  });
});

test('a new task is listed with its client and due time', async ({
  page,
  api,
}) => {
  await api.post('/clients', { name: 'Amy Chen' });
  await page.reload();
  await openTab(page, 'Tasks');

  await getButton(page, 'New task').click();
  await page.getByLabel('Title').fill('Order the sign');
  await getButton(page, 'Add due date').click();
  await getButton(page, 'Client None').click();
  await getClientRow(page, 'Amy Chen').click();
  await getButton(page, 'Save').click();

  await expect(getTaskRow(page, 'Order the sign')).toHaveAccessibleName(
    'Order the sign Amy Chen · Tomorrow at 9:00 AM Reminder set',
  );
});
