import type { Task } from '@curbnote/common';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { FloatingAddButton } from '../../components/controls/FloatingAddButton';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { EmptyState } from '../../components/status/EmptyState';
import { ListPlaceholder } from '../../components/status/ListPlaceholder';
import { LoadErrorBanner } from '../../components/status/LoadErrorBanner';
import { SkeletonRows } from '../../components/status/SkeletonRows';
import { SnoozeSheet } from '../../components/tasks/SnoozeSheet';
import { TASK_ROW_MIN_HEIGHT, TaskRow } from '../../components/tasks/TaskRow';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useMinuteClock } from '../../hooks/useMinuteClock';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/routes';
import {
  refreshTasks,
  selectIsOnline,
  selectOpenTasks,
  selectTasksLoadState,
} from '../../store';
import { CONTENT_COLUMN, GUTTER, SIZE } from '../../theme';
import { groupTasks, type TaskGroup } from './groupTasks';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';

function renderGroupHeader({ section }: { section: TaskGroup }): ReactElement {
  return (
    <SectionHeader
      title={section.key}
      count={section.data.length}
      color={section.key === 'Overdue' ? 'danger' : undefined}
    />
  );
}

export function TasksScreen({
  navigation,
}: TabScreenProps<'Tasks'>): ReactElement {
  const dispatch = useAppDispatch();
  const now = useMinuteClock();
  const tasks = useAppSelector(selectOpenTasks);
  const loadState = useAppSelector(selectTasksLoadState);
  const { isComplete, errorMessage } = loadState;
  const isOnline = useAppSelector(selectIsOnline);
  const groups = useMemo(() => groupTasks(tasks, now), [tasks, now]);
  const [taskToSnooze, setTaskToSnooze] = useState<Task | null>(null);
  const { paddingTop, paddingBottom } = useContentInsets();
  const refreshControl = useRefreshControl(reloadTasks);
  const listRef = useRef<SectionList<Task, TaskGroup>>(null);
  useScrollToTop(listRef);
  const hasList = isComplete || tasks.length > 0;

  function reloadTasks(): Promise<void> {
    return dispatch(refreshTasks());
  }

  return (
    <Screen title="Tasks">
      <SectionList
        ref={listRef}
        sections={groups}
        keyExtractor={task => task.id}
        renderItem={({ item }) => (
          <TaskRow task={item} now={now} onSnooze={setTaskToSnooze} />
        )}
        renderSectionHeader={renderGroupHeader}
        stickySectionHeadersEnabled={false}
        // Fills the screen: each group's header and footer count as cells too.
        initialNumToRender={16}
        // Each row holds gesture handlers, so mount fewer screens than the default 21.
        windowSize={7}
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingTop, paddingBottom: paddingBottom + SIZE.floatingButton },
        ]}
        ListHeaderComponent={
          <>
            <ReminderPermissionBanner style={styles.banner} />
            {hasList && isOnline && errorMessage !== null && (
              <LoadErrorBanner
                subject="your latest tasks"
                errorMessage={errorMessage}
                onRetry={reloadTasks}
                style={styles.banner}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <ListPlaceholder
            loadState={loadState}
            listName="tasks"
            skeleton={<SkeletonRows rowHeight={TASK_ROW_MIN_HEIGHT} />}
            emptyState={
              <EmptyState
                icon="checkmark-circle-outline"
                title="No open tasks."
                description="Mention a follow-up in a note, like “call Amy Friday at 10”, or tap + to add one."
              />
            }
            onRetry={reloadTasks}
          />
        }
      />
      <FloatingAddButton
        accessibilityLabel="New task"
        onPress={() => navigation.navigate('NewTask')}
      />
      <SnoozeSheet task={taskToSnooze} onClose={() => setTaskToSnooze(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1 },
  banner: { marginHorizontal: GUTTER.screen, marginTop: 8 },
});
