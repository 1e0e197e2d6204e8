import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { PermissionStatus } from '../../device/types';
import { runBestEffort } from '../../utils/runBestEffort';
import { showErrorToast, showToast } from '../overlays/toast';

type MicrophonePermission = {
  permissionStatus: PermissionStatus;
  /** Shows the system prompt. Never rejects. */
  requestPermission: () => Promise<void>;
};

/** Reads the permission when the screen gains focus, and on foreground. */
export function useMicrophonePermission(): MicrophonePermission {
  const { appLifecycle, recorder } = useDevice();
  const [permissionStatus, setPermissionStatus] =
    useState<PermissionStatus>('undetermined');

  useFocusEffect(
    useCallback(() => {
      const readPermission = (): Promise<void> =>
        runBestEffort('getPermissionStatus', async () =>
          setPermissionStatus(await recorder.getPermissionStatus()),
        );
      readPermission();
      return appLifecycle.subscribeToForeground(isForeground => {
        if (isForeground) {
          readPermission();
        }
      });
    }, [appLifecycle, recorder]),
  );

  async function requestPermission(): Promise<void> {
    try {
      const status = await recorder.requestPermission();
      setPermissionStatus(status);
      if (status === 'granted') {
        showToast('The mic is ready. Hold or tap it to start talking.');
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { permissionStatus, requestPermission };
}
