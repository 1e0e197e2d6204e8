import type { Unsubscribe } from '../../device/types';
import { deleteTemporaryFiles } from '../audioFiles';
import { startCacheWriter } from '../cache/cache';
import { connectionChanged, selectIsOnline } from '../connectionSlice';
import { drainOutbox } from '../outbox/drainOutbox';
import { refreshAll } from '../refreshAll';
import {
  selectReminderTasks,
  selectReviewReminderNotes,
} from '../reminders/reminderSelectors';
import {
  recreateReminders,
  syncReviewReminder,
  syncTaskReminders,
} from '../reminders/reminderThunks';
import { subscribeToSelector } from '../subscribeToSelector';
import type { AppStore, SessionServices } from '../types';

/** Keeps the server, the cache and the notifications in step with `store`. */
export function startSync(
  store: AppStore,
  services: SessionServices,
): Unsubscribe {
  const { dispatch, getState } = store;
  const { device, jobs, outboxDatabase } = services;

  function syncWithServer(): void {
    dispatch(drainOutbox());
    dispatch(refreshAll());
  }

  function handleConnectionChange(isOnline: boolean): void {
    if (isOnline !== selectIsOnline(getState())) {
      dispatch(connectionChanged(isOnline));
      if (isOnline) {
        syncWithServer();
      }
    }
  }

  function handleForegroundChange(isForeground: boolean): void {
    if (isForeground) {
      dispatch(recreateReminders());
      syncWithServer();
    }
  }

  const subscriptions = [
    ...startCacheWriter(store, services),
    subscribeToSelector(store, selectReminderTasks, () =>
      dispatch(syncTaskReminders()),
    ),
    subscribeToSelector(store, selectReviewReminderNotes, () =>
      dispatch(syncReviewReminder()),
    ),
    device.networkMonitor.subscribeToConnection(handleConnectionChange),
    device.appLifecycle.subscribeToForeground(handleForegroundChange),
  ];
  handleForegroundChange(true);
  jobs.runCoalesced('deleteTemporaryFiles', () =>
    deleteTemporaryFiles(device.recorder, outboxDatabase),
  );

  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
