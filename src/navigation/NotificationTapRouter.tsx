import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import {
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../device/DeviceContext';
import type { NotificationTarget } from '../device/Reminders';
import type { RootStackParamList } from './routes';

type Navigation = NavigationContainerRef<RootStackParamList>;

type Props = { navigation: Navigation };

function openTarget(navigation: Navigation, target: NotificationTarget): void {
  if (target.type === 'review') {
    navigation.navigate('NeedsReview');
    return;
  }
  const { taskId } = target;
  const route = navigation.getCurrentRoute();
  // `navigate` would reuse the screen of another task, and discard its edits.
  if (route?.name !== 'TaskDetail' || route.params.taskId !== taskId) {
    navigation.dispatch(StackActions.push('TaskDetail', { taskId }));
  }
}

/**
 * Opens the screen of a tapped notification. Mount it once `navigation` is
 * ready: `subscribeToTaps` holds the latest earlier tap, such as the one that
 * launched the app.
 */
export function NotificationTapRouter({ navigation }: Props): null {
  const { reminders } = useDevice();
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  useEffect(
    () =>
      reminders.subscribeToTaps(target => {
        dismissSheets();
        openTarget(navigation, target);
      }),
    [reminders, dismissSheets, navigation],
  );

  return null;
}
