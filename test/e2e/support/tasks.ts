import { expect } from '@playwright/test';
import { openTab } from './actions';

const SWIPE_DISTANCE = 180;
const SWIPE_STEP = 15;

export function getTaskRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

/** Drags a finger to the left across the task's row. */
export async function swipeTaskRow(page, title) {
  const box = await getTaskRow(page, title).boundingBox();
  const startX = box.x + box.width - 40;
  const y = box.y + box.height / 2;
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x: startX, y }]);
  for (
    let offset = SWIPE_STEP;
    offset <= SWIPE_DISTANCE;
    offset += SWIPE_STEP
  ) {
    await dispatchTouch('touchMove', [{ x: startX - offset, y }]);
  }
  await dispatchTouch('touchEnd', []);
}

/** Creates a task for each of `bodies`, opens Tasks and returns the tasks. */
export async function openTaskList(page, api, bodies) {
  const tasks = [];
  for (const body of bodies) {
    tasks.push((await api.post('/tasks', body)).data);
  }
  await page.reload();
  await openTab(page, 'Tasks');
  await expect(page.getByRole('checkbox')).toHaveCount(tasks.length);
  return tasks;
}
