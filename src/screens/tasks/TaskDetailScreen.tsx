import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { RecordPlaceholder } from '../../components/status/RecordPlaceholder';
import { useRetainedRecord } from '../../hooks/useRetainedRecord';
import { useTask } from '../../hooks/useTask';
import type { RootScreenProps } from '../../navigation/routes';
import { ClosedTaskDetails } from './ClosedTaskDetails';
import { TaskEditor } from './TaskEditor';

export function TaskDetailScreen({
  navigation,
  route,
}: RootScreenProps<'TaskDetail'>): ReactElement {
  const request = useTask(route.params.taskId);
  const [task, runRemoval] = useRetainedRecord(request.task);

  if (task?.status === 'open') {
    return (
      <TaskEditor
        key={task.id}
        task={task}
        runRemoval={runRemoval}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <ScrollScreen title="Task" onBack={navigation.goBack}>
      {task ? (
        <ClosedTaskDetails task={task} />
      ) : (
        <RecordPlaceholder
          request={request}
          recordName="task"
          notFoundIcon="checkmark-circle-outline"
          notFoundDescription="Its client was deleted, or its note was undone."
        />
      )}
    </ScrollScreen>
  );
}
