import type { Note } from '@curbnote/common';
import type { Reminders } from '../device/Reminders';

const REVIEW_DELAY_MS = 30 * 60_000;

/**
 * A notification is due when a note has waited REVIEW_DELAY_MS. It covers every
 * note captured until then, so a series of notes causes one notification.
 */
function getNextReminderTime(notes: Note[]): Date | null {
  let reminderMs = -Infinity;
  for (const note of notes) {
    const capturedMs = Date.parse(note.capturedAt);
    if (capturedMs > reminderMs) {
      reminderMs = capturedMs + REVIEW_DELAY_MS;
    }
    if (reminderMs > Date.now()) {
      return new Date(reminderMs);
    }
  }
  return null;
}

/** Schedules or cancels the notification about `unconfirmedNotes`, given oldest first. */
export function reconcileReviewReminder(
  reminders: Reminders,
  unconfirmedNotes: Note[],
): Promise<void> {
  const reminderTime = getNextReminderTime(unconfirmedNotes);
  return reminderTime === null
    ? reminders.cancelReviewReminder()
    : reminders.scheduleReviewReminder(
        reminderTime.toISOString(),
        unconfirmedNotes.length,
      );
}
