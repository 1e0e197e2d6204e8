import { createSelector } from '@reduxjs/toolkit';
import type { ReminderTask } from '../../device/Reminders';
import {
  getUpcomingReminders,
  reconcileReminders,
} from '../../notifications/reconcileReminders';
import { reconcileReviewReminder } from '../../notifications/reconcileReviewReminder';
import { runBestEffort } from '../../utils/runBestEffort';
import { selectClientsById } from '../clients/clientSelectors';
import { selectUnconfirmedNotes } from '../notes/noteSelectors';
import { selectOpenTasks } from '../tasks/taskSelectors';
import type { AppThunk, RootState } from '../types';
import { reminderActions } from './remindersSlice';

/** Null while the task list is incomplete, when an absent task may still be open. */
export const selectReminderTasks = createSelector(
  [
    selectOpenTasks,
    selectClientsById,
    (state: RootState) => state.tasks.loadState.isComplete,
  ],
  (tasks, clientsById, isComplete): ReminderTask[] | null => {
    if (!isComplete) {
      return null;
    }
    return tasks.flatMap(({ id, title, clientId, reminderAt }) => {
      const client = clientId === null ? undefined : clientsById[clientId];
      const clientName = client?.name ?? null;
      return reminderAt === null ? [] : { id, title, clientName, reminderAt };
    });
  },
);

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
      const { scheduled, isScheduleStale } = getState().reminders;
      dispatch(reminderActions.syncStarted());
      const previous = isScheduleStale ? {} : scheduled;
      const current = await reconcileReminders(
        device.reminders,
        tasks,
        previous,
      );
      dispatch(reminderActions.syncCompleted(current));
    });
}

/** Counts pending notes too: the app may be suspended before their result arrives. */
export function syncReviewReminder(): AppThunk {
  return (_dispatch, getState, { device, jobs }) =>
    jobs.runCoalesced('syncReviewReminder', () =>
      reconcileReviewReminder(
        device.reminders,
        selectUnconfirmedNotes(getState()),
      ),
    );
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
