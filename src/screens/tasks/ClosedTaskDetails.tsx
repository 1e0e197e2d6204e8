import type { Task } from '@curbnote/common';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { DetailCard } from '../../components/layout/DetailCard';
import { DetailRow } from '../../components/layout/DetailRow';
import { AppText } from '../../components/primitives/AppText';
import { InlineBanner } from '../../components/status/InlineBanner';
import { useMinuteClock } from '../../hooks/useMinuteClock';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import { updateTask } from '../../store';
import { formatDayAndTime, formatDueTime } from '../../utils/dates';
import { TaskLinksCard } from './TaskLinksCard';

type Props = { task: Task };

/** A done or deleted task, which is read-only until it is reopened. */
export function ClosedTaskDetails({ task }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const now = useMinuteClock();
  const { isSubmitting, errorMessage, runAction } = useSubmission();

  function reopenTask(): Promise<void> {
    return runAction(() => dispatch(updateTask(task.id, { status: 'open' })));
  }

  return (
    <>
      {task.completedAt === null ? (
        <InlineBanner
          tone="neutral"
          icon="trash-outline"
          message="This task was deleted."
        />
      ) : (
        <InlineBanner
          tone="success"
          message={`Completed · ${formatDayAndTime(task.completedAt, now)}`}
        />
      )}
      <DetailCard>
        <DetailRow caption="Title">
          <AppText selectable variant="detail">
            {task.title}
          </AppText>
        </DetailRow>
        <DetailRow caption="Due" label={formatDueTime(task.dueAt, now)} />
      </DetailCard>
      <TaskLinksCard task={task} />
      {errorMessage !== null && (
        <InlineBanner tone="danger" message={errorMessage} />
      )}
      <Button
        label="Reopen task"
        icon="arrow-undo-outline"
        variant="secondary"
        isLoading={isSubmitting}
        onPress={reopenTask}
      />
    </>
  );
}
