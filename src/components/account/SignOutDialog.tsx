import type { ReactElement } from 'react';
import { useSessionManager } from '../../hooks/useSession';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectDraftCount,
  selectUnsentNoteCount,
  selectUnsentTaskChangeCount,
} from '../../store';
import type { RootState } from '../../store/types';
import { formatCount } from '../../utils/formatCount';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

type Props = { onClose: () => void };

/** "2 notes and 1 draft", or an empty string when everything has been sent. */
function selectUnsentSummary(state: RootState): string {
  const countsByNoun = {
    note: selectUnsentNoteCount(state),
    'task change': selectUnsentTaskChangeCount(state),
    draft: selectDraftCount(state),
  };
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' and ');
}

export function SignOutDialog({ onClose }: Props): ReactElement {
  const sessionManager = useSessionManager();
  const unsentSummary = useAppSelector(selectUnsentSummary);
  const content = unsentSummary
    ? {
        title: 'Lose unsent work?',
        message: `Signing out erases ${unsentSummary} that this phone hasn’t sent yet. To keep your work, stay signed in until it’s sent.`,
        isDestructive: true,
      }
    : {
        title: 'Sign out?',
        message:
          'Your clients, notes and tasks stay in your account. Reminders stop on this phone until you sign in again.',
      };
  return (
    <ConfirmDialog
      {...content}
      confirmLabel="Sign out"
      onConfirm={sessionManager.signOut}
      onClose={onClose}
    />
  );
}
