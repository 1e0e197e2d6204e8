import type { ReactElement } from 'react';
import { InlineBanner } from '../../components/status/InlineBanner';
import { useMinuteClock } from '../../hooks/useMinuteClock';
import { hasPassed } from '../../utils/dates';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';

type Props = { reminderAt: string };

/** Says why an unsaved `reminderAt` would not be delivered on time. */
export function ReminderWarning({ reminderAt }: Props): ReactElement {
  const now = useMinuteClock();
  return hasPassed(reminderAt, now) ? (
    <InlineBanner
      tone="warning"
      message="That time has passed, so you won’t get a reminder."
    />
  ) : (
    <ReminderPermissionBanner />
  );
}
