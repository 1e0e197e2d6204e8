import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReminderPermission } from '../../device/Reminders';
import type { ReminderSchedule } from '../../notifications/reconcileReminders';
import type { RootState } from '../types';

type RemindersState = {
  permission: ReminderPermission;
  /** Limits the automatic prompt to one for each launch. */
  hasRequestedPermission: boolean;
  schedule: ReminderSchedule;
  /** True when the next sync must schedule every reminder anew. */
  isScheduleStale: boolean;
};

const initialState: RemindersState = {
  permission: { status: 'undetermined', allowsExactAlarms: true },
  hasRequestedPermission: false,
  schedule: { taskIds: [], scheduled: {} },
  isScheduleStale: false,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    permissionRequested(state): void {
      state.hasRequestedPermission = true;
    },
    permissionReceived(state, action: PayloadAction<ReminderPermission>): void {
      state.permission.status = action.payload.status;
      state.permission.allowsExactAlarms = action.payload.allowsExactAlarms;
    },
    scheduleInvalidated(state): void {
      state.isScheduleStale = true;
    },
    syncStarted(state): void {
      state.isScheduleStale = false;
    },
    syncCompleted(state, action: PayloadAction<ReminderSchedule>): void {
      state.schedule = action.payload;
    },
  },
});

export const reminderActions = remindersSlice.actions;

export function selectReminderPermission(state: RootState): ReminderPermission {
  return state.reminders.permission;
}
