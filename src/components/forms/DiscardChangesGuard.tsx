import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Dialog } from '../overlays/Dialog';

type Props = { hasUnsavedChanges: boolean };

/** Asks before the agent leaves a screen that has unsaved input. */
export function DiscardChangesGuard({
  hasUnsavedChanges,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  if (blockedAction === null) {
    return null;
  }
  return (
    <Dialog
      title="Leave without saving?"
      message="Your changes on this screen will be lost."
      cancelLabel="Keep editing"
      confirmLabel="Leave"
      isDestructive
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
