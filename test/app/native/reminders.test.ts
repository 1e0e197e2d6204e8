import { setUpNativeReminders } from '../support/setUpNativeReminders';

const NOW = '2027-01-08T15:00:00.000Z';
const TASK = {
  id: 'task-1',
  title: 'Call Amy',
  clientName: 'Amy Chen',
  reminderAt: '2027-01-15T15:00:00.000Z',
};

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW)));

async function scheduleTask(platform, task = TASK) {
  const context = setUpNativeReminders(platform);
  await context.reminders.schedule(task);
  return { ...context, notification: context.scheduled.get(task.id) };
}

describe('scheduling', () => {
  test('uses the task id as the notification id', async () => {
    const { reminders } = setUpNativeReminders('ios');
    expect(await reminders.schedule(TASK)).toBe(TASK.id);
  });

  test('shows the title and the client at the reminder time', async () => {
    const { notification } = await scheduleTask('ios');
    expect(notification).toMatchObject({
      title: 'Call Amy',
      body: 'Amy Chen',
      trigger: { timestamp: Date.parse(TASK.reminderAt) },
    });
  });

  test('rejects a reminder time that is not in the future', async () => {
    await expect(
      scheduleTask('ios', { ...TASK, reminderAt: NOW }),
    ).rejects.toThrow('must be in the future');
  });

  test.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s, uses %s', async (alarmSetting, alarmType) => {
    const { reminders, notifee, settings, scheduled } =
      setUpNativeReminders('android');
    settings.android.alarm = notifee.AndroidNotificationSetting[alarmSetting];
    await reminders.schedule(TASK);
    const { alarmManager } = scheduled.get(TASK.id).trigger;
    expect(notifee.AlarmType[alarmManager.type]).toBe(alarmType);
  });

  test('creates a high-importance Android channel with a sound', async () => {
    const { nativeModule, notifee, notification } =
      await scheduleTask('android');
    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({
        id: notification.android.channelId,
        importance: notifee.AndroidImportance.HIGH,
        sound: 'default',
      }),
    );
  });

  test('plays a sound on iOS', async () => {
    const { notification } = await scheduleTask('ios');
    expect(notification.ios.sound).toBe('default');
  });

  test('uses the transparent small icon on Android', async () => {
    const { notification } = await scheduleTask('android');
    expect(notification.android.smallIcon).toBe('ic_notification');
  });

  test('opens the app on a tap on Android', async () => {
    const { notification } = await scheduleTask('android');
    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test.each([
    ['android', 'Send A&amp;B comps &lt;b>'],
    ['ios', 'Send A&B comps <b>'],
  ])('keeps markup in a title as text on %s', async (platform, expected) => {
    const { notification } = await scheduleTask(platform, {
      ...TASK,
      title: 'Send A&B comps <b>',
    });
    expect(notification.title).toBe(expected);
  });

  test('counts the notes in the review reminder', async () => {
    const { reminders, scheduled } = setUpNativeReminders('ios');
    await reminders.scheduleReviewReminder(TASK.reminderAt, 2);
    expect(scheduled.get('review').title).toBe('2 notes to review');
  });

  test('leaves the review reminder out of the scheduled ids', async () => {
    const { reminders } = await scheduleTask('ios');
    await reminders.scheduleReviewReminder(TASK.reminderAt, 1);
    expect(await reminders.listScheduledIds()).toEqual([TASK.id]);
  });

  test.each([
    ['cancel', ['review']],
    ['cancelReviewReminder', [TASK.id]],
    ['cancelAll', []],
  ])('%s leaves %j scheduled', async (methodName, expectedIds) => {
    const { reminders, scheduled } = await scheduleTask('ios');
    await reminders.scheduleReviewReminder(TASK.reminderAt, 1);
    await reminders[methodName](TASK.id);
    expect([...scheduled.keys()]).toEqual(expectedIds);
  });
});

describe('permission', () => {
  test.each([
    ['ios', undefined, 'NOT_DETERMINED', 'undetermined'],
    ['ios', undefined, 'DENIED', 'denied'],
    ['ios', undefined, 'AUTHORIZED', 'granted'],
    ['android', 33, 'DENIED', 'undetermined'],
    ['android', 32, 'DENIED', 'denied'],
    ['android', 33, 'AUTHORIZED', 'granted'],
  ])(
    'before a request on %s (API level %s), %s means %s',
    async (platform, apiLevel, nativeStatus, expected) => {
      const { reminders, notifee, settings } = setUpNativeReminders(
        platform,
        apiLevel,
      );
      settings.authorizationStatus = notifee.AuthorizationStatus[nativeStatus];
      expect((await reminders.getPermissionStatus()).status).toBe(expected);
    },
  );

  test('remembers a refused request on Android', async () => {
    const { reminders, notifee, settings } = setUpNativeReminders('android');
    settings.authorizationStatus = notifee.AuthorizationStatus.DENIED;
    await reminders.requestPermission();
    expect((await reminders.getPermissionStatus()).status).toBe('denied');
  });

  test('treats a blocked Android channel as denied', async () => {
    const { reminders, nativeModule } = setUpNativeReminders('android');
    nativeModule.isChannelBlocked.mockResolvedValue(true);
    expect((await reminders.getPermissionStatus()).status).toBe('denied');
  });

  test('reports denied exact alarms', async () => {
    const { reminders, notifee, settings } = setUpNativeReminders('android');
    settings.android.alarm = notifee.AndroidNotificationSetting.DISABLED;
    expect(await reminders.getPermissionStatus()).toEqual({
      status: 'granted',
      allowsExactAlarms: false,
    });
  });

  test('opens the app settings on iOS', async () => {
    const { reminders, openSettings } = setUpNativeReminders('ios');
    await reminders.openNotificationSettings();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
