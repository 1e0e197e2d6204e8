import {
  getUpcomingReminders,
  reconcileReminders,
} from '../../notifications/reconcileReminders';
import { reconcileReviewReminder } from '../../notifications/reconcileReviewReminder';
import { runBestEffort } from '../../utils/runBestEffort';
import type { AppThunk } from '../types';
import {
  selectReminderTasks,
  selectReviewReminderNotes,
} from './reminderSelectors';
import { reminderActions } from './remindersSlice';

/** Shows the system prompt, where the platform still allows it. Never rejects. */
export function requestReminderPermission(): AppThunk {
  return (dispatch, _getState, { device }) =>
    runBestEffort('requestReminderPermission', async () => {
      dispatch(reminderActions.permissionRequested());
      await device.reminders.requestPermission();
      await dispatch(recreateReminders());
    });
}

function checkPermission(): AppThunk {
  return (dispatch, getState, { device }) =>
    runBestEffort('checkPermission', async () => {
      const permission = await device.reminders.getPermissionStatus();
      dispatch(reminderActions.permissionReceived(permission));
      const state = getState();
      if (
        permission.status === 'undetermined' &&
        !state.reminders.hasRequestedPermission &&
        getUpcomingReminders(selectReminderTasks(state) ?? []).length > 0
      ) {
        // Not awaited: the prompt can stay open indefinitely.
        dispatch(requestReminderPermission());
      }
    });
}

export function syncTaskReminders(): AppThunk {
  return (dispatch, getState, { device, jobs }) =>
    jobs.runCoalesced('syncTaskReminders', async () => {
      await dispatch(checkPermission());
      const tasks = selectReminderTasks(getState());
      if (tasks === null) {
        return;
      }
      const { schedule, isScheduleStale } = getState().reminders;
      dispatch(reminderActions.syncStarted());
      const previous = isScheduleStale
        ? { ...schedule, scheduled: {} }
        : schedule;
      const current = await reconcileReminders(
        device.reminders,
        tasks,
        previous,
      );
      dispatch(reminderActions.syncCompleted(current));
    });
}

export function syncReviewReminder(): AppThunk {
  return (_dispatch, getState, { device, jobs }) =>
    jobs.runCoalesced('syncReviewReminder', async () => {
      const notes = selectReviewReminderNotes(getState());
      if (notes !== null) {
        await reconcileReviewReminder(device.reminders, notes);
      }
    });
}

/**
 * Reads the permission and schedules every reminder anew. While the app is not
 * in the foreground, a change of permission or time zone can drop or shift
 * alarms whose ids stay listed.
 */
export function recreateReminders(): AppThunk {
  return async dispatch => {
    dispatch(reminderActions.scheduleInvalidated());
    await Promise.all([
      dispatch(syncTaskReminders()),
      dispatch(syncReviewReminder()),
    ]);
  };
}
