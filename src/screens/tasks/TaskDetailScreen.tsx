import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useTask } from '../../hooks/useTask';
import type { RootScreenProps } from '../../navigation/routes';
import { ClosedTaskDetails } from './ClosedTaskDetails';
import { TaskEditor } from './TaskEditor';

export function TaskDetailScreen({
  navigation,
  route,
}: RootScreenProps<'TaskDetail'>): ReactElement {
  const { task, errorMessage, isNotFound, reload } = useTask(
    route.params.taskId,
  );

  function renderMissingTask(): ReactElement {
    if (isNotFound) {
      return (
        <EmptyState
          icon="checkmark-circle-outline"
          title="This task is gone"
          description="Its client was deleted, or its note was undone."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      );
    }
    return errorMessage ? (
      <ErrorState
        title="Couldn’t load this task"
        message={errorMessage}
        onRetry={reload}
      />
    ) : (
      <SkeletonRows rowCount={3} />
    );
  }

  if (task?.status === 'open') {
    return <TaskEditor key={task.id} task={task} onClose={navigation.goBack} />;
  }
  return (
    <ScrollScreen title="Task" onBack={navigation.goBack}>
      {task ? <ClosedTaskDetails task={task} /> : renderMissingTask()}
    </ScrollScreen>
  );
}
