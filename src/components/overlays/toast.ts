import { AccessibilityInfo } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { getErrorMessage } from '../../api/errors';
import { type ToastAction, ToastBanner } from './ToastBanner';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

/** A screen reader focuses the whole banner, and cannot reach its button. */
async function runActionForScreenReader(action: ToastAction): Promise<void> {
  if (await AccessibilityInfo.isScreenReaderEnabled()) {
    action.onPress();
  }
}

function presentToast(
  message: string,
  isError: boolean,
  action?: ToastAction,
): void {
  AccessibilityInfo.announceForAccessibility(message);
  Notifier.showNotification({
    title: message,
    duration: isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    onPress: action && (() => runActionForScreenReader(action)),
    Component: ToastBanner,
    componentProps: { isError, action },
  });
}

/** Confirms a change, optionally with an action such as Undo. */
export function showToast(message: string, action?: ToastAction): void {
  presentToast(message, false, action);
}

export function showErrorToast(error: unknown): void {
  presentToast(getErrorMessage(error), true);
}
