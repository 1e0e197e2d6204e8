import { createFakeInstallationFlags } from '../../fakes/native/fakeInstallationFlags';

/**
 * Loads the adapter with notifee's real JavaScript, validators included, on a
 * fake native module. notifee reads the platform once, when it is imported.
 */
export function setUpNativeReminders(platform, androidApiLevel = 34) {
  jest.resetModules();
  const {
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(androidApiLevel);

  const settings = { authorizationStatus: 1, android: { alarm: 1 } };
  const scheduled = new Map();
  const nativeModule = {
    ANDROID_API_LEVEL: androidApiLevel,
    addListener: () => {},
    removeListeners: () => {},
    createChannel: jest.fn(async () => {}),
    isChannelBlocked: jest.fn(async () => false),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: async () => settings,
    requestPermission: async () => settings,
    createTriggerNotification: async (notification, trigger) =>
      scheduled.set(notification.id, { ...notification, trigger }),
    getTriggerNotificationIds: async () => [...scheduled.keys()],
    cancelNotification: async id => scheduled.delete(id),
    cancelAllNotifications: async () => scheduled.clear(),
  };
  NativeModules.NotifeeApiModule = nativeModule;

  const { createReminders } = require('../../../src/device/native/reminders');
  return {
    reminders: createReminders(createFakeInstallationFlags()),
    notifee: require('@notifee/react-native'),
    nativeModule,
    scheduled,
    settings,
    openSettings: Linking.openSettings,
    emitForegroundEvent: event =>
      DeviceEventEmitter.emit('app.notifee.notification-event', event),
    emitBackgroundEvent: event =>
      DeviceEventEmitter.emit(
        'app.notifee.notification-event-background',
        event,
      ),
  };
}
