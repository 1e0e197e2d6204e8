import NetInfo from '@react-native-community/netinfo';
import type { AppLifecycle, NetworkMonitor } from '../DeviceServices';
import { skipRepeatedValues } from './skipRepeatedValues';

export function createNetworkMonitor(
  appLifecycle: AppLifecycle,
): NetworkMonitor {
  // The default reachability probe contacts a Google server every minute.
  // Without it, `isInternetReachable` is always false.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS does not report a change that happened in the background.
  appLifecycle.subscribeToForeground(isForeground => {
    if (isForeground) {
      NetInfo.refresh();
    }
  });

  return {
    subscribeToConnection: listener => {
      const reportConnection = skipRepeatedValues(listener);
      return NetInfo.addEventListener(({ isConnected }) =>
        // `null` means unknown, in which case a request is worth trying.
        reportConnection(isConnected !== false),
      );
    },
  };
}
