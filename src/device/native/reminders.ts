// notifee is no longer maintained, so this is the only file that imports it.
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { formatCount } from '../../utils/formatCount';
import { runBestEffort } from '../../utils/runBestEffort';
import type { ReminderPermission, Reminders } from '../Reminders';
import type { PermissionStatus } from '../types';
import type { InstallationFlags } from './installationFlags';
import { createTapDispatcher } from './notificationTaps';

type Reminder = { id: string; title: string; body: string; reminderAt: string };

const REVIEW_NOTIFICATION_ID = 'review';
/** Android 13 introduced the notification permission dialog. */
const PERMISSION_DIALOG_API_LEVEL = 33;

/** Android fixes a channel's sound and importance when it is first created. */
const CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** On Android, notifee parses a title and a body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

function allowsExactAlarms(settings: NotificationSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleReminder(reminder: Reminder): Promise<string> {
  const channelId = await notifee.createChannel(CHANNEL);
  // Without the permission, an exact alarm is dropped with no error.
  const alarmType = allowsExactAlarms(await notifee.getNotificationSettings())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return notifee.createTriggerNotification(
    {
      id: reminder.id,
      title: escapeText(reminder.title),
      body: escapeText(reminder.body),
      data: { reminderAt: reminder.reminderAt },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        // Android 7 has no channels and reads these two instead.
        importance: CHANNEL.importance,
        sound: CHANNEL.sound,
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse(reminder.reminderAt),
      alarmManager: { type: alarmType },
    },
  );
}

async function scheduleReviewReminder(
  reminderAt: string,
  noteCount: number,
): Promise<void> {
  await scheduleReminder({
    id: REVIEW_NOTIFICATION_ID,
    title: `${formatCount(noteCount, 'note')} to review`,
    body: 'Details and reminders are saved once you confirm.',
    reminderAt,
  });
}

async function listScheduledIds(): Promise<string[]> {
  const notificationIds = await notifee.getTriggerNotificationIds();
  return notificationIds.filter(id => id !== REVIEW_NOTIFICATION_ID);
}

async function resolvePermissionStatus(
  { authorizationStatus }: NotificationSettings,
  flags: InstallationFlags,
): Promise<PermissionStatus> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
  }
  // Android also reports DENIED before the first request.
  const canRequest =
    Platform.OS === 'android' &&
    Platform.Version >= PERMISSION_DIALOG_API_LEVEL &&
    !(await flags.readFlag('hasRequestedNotifications'));
  return canRequest ? 'undetermined' : 'denied';
}

/** notifee's own method does nothing on iOS. */
function openNotificationSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}

/** One tap can arrive through several of notifee's three sources. */
function registerTapHandlers(): Reminders['subscribeToTaps'] {
  const dispatcher = createTapDispatcher();

  function reportTap({ id, data }: Notification = {}): void {
    if (id !== undefined) {
      dispatcher.reportTap(
        `${id} ${data?.reminderAt}`,
        id === REVIEW_NOTIFICATION_ID
          ? { type: 'review' }
          : { type: 'task', taskId: id },
      );
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    // Android reads this from the activity, which a headless start lacks.
    runBestEffort('getInitialNotification', async () => {
      const initialTap = await notifee.getInitialNotification();
      reportTap(initialTap?.notification);
    });
    return dispatcher.subscribeToTaps(listener);
  };
}

/** Also registers notifee's event handlers, so call it once, at startup. */
export function createReminders(flags: InstallationFlags): Reminders {
  async function getPermissionStatus(): Promise<ReminderPermission> {
    const settings = await notifee.getNotificationSettings();
    return {
      status: await resolvePermissionStatus(settings, flags),
      allowsExactAlarms: allowsExactAlarms(settings),
    };
  }

  async function requestPermission(): Promise<ReminderPermission> {
    await notifee.requestPermission();
    await flags.writeFlag('hasRequestedNotifications', true);
    return getPermissionStatus();
  }

  return {
    schedule: ({ id, title, clientName, reminderAt }) =>
      scheduleReminder({
        id,
        title,
        body: clientName ?? 'Reminder',
        reminderAt,
      }),
    cancel: notificationId => notifee.cancelNotification(notificationId),
    listScheduledIds,
    scheduleReviewReminder,
    cancelReviewReminder: () =>
      notifee.cancelNotification(REVIEW_NOTIFICATION_ID),
    cancelAll: () => notifee.cancelAllNotifications(),
    getPermissionStatus,
    requestPermission,
    openNotificationSettings,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    subscribeToTaps: registerTapHandlers(),
  };
}
