import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type { PermissionStatus } from '../types';
import type { InstallationFlags } from './installationFlags';

function getPermissionName(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;
}

export async function getMicrophonePermission(
  flags: InstallationFlags,
): Promise<PermissionStatus> {
  const result = await check(getPermissionName());
  // On Android, `check` returns DENIED both before and after a refusal.
  const hasRefused =
    Platform.OS === 'android' && (await flags.readFlag('hasRefusedMicrophone'));

  if (result !== RESULTS.GRANTED) {
    return result === RESULTS.DENIED && !hasRefused ? 'undetermined' : 'denied';
  }
  if (hasRefused) {
    await flags.writeFlag('hasRefusedMicrophone', false);
  }
  return 'granted';
}

export async function requestMicrophonePermission(
  flags: InstallationFlags,
): Promise<PermissionStatus> {
  const isGranted = (await request(getPermissionName())) === RESULTS.GRANTED;
  await flags.writeFlag('hasRefusedMicrophone', !isGranted);
  return isGranted ? 'granted' : 'denied';
}
