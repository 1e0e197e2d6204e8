import type { Note, Task } from '@curbnote/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { type ScrollViewProps, SectionList } from 'react-native';
import type { Api } from '../../api/createApi';
import { SkeletonRows } from '../../components/status/SkeletonRows';
import { SnoozeSheet } from '../../components/tasks/SnoozeSheet';
import { TaskRow } from '../../components/tasks/TaskRow';
import { useContentInsets } from '../../hooks/useContentInsets';
import { usePagedApi } from '../../hooks/usePagedApi';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  refreshTasks,
  selectOpenTasksOfClient,
  selectTasksLoadState,
} from '../../store';
import { CONTENT_COLUMN } from '../../theme';
import { ClientSectionHeader } from './ClientSectionHeader';
import { EmptySectionText } from './EmptySectionText';
import { TimelineFooter } from './TimelineFooter';
import { TimelineRow } from './TimelineRow';

const TIMELINE_PAGE_SIZE = 20;

type Section = { header: ReactElement; footer: ReactElement | null };

type Props = {
  clientId: string;
  now: Date;
  /** Scrolls with the list, above the open tasks. */
  header: ReactElement;
  /** Called on pull to refresh, which also reloads the tasks and notes. */
  onRefresh: () => Promise<void>;
  onScroll: ScrollViewProps['onScroll'];
};

function EmptyTasksFooter(): ReactElement {
  const { isComplete, errorMessage } = useAppSelector(selectTasksLoadState);
  if (isComplete) {
    return <EmptySectionText text="No open tasks." />;
  }
  return errorMessage === null ? (
    <SkeletonRows rowCount={1} />
  ) : (
    <EmptySectionText text={`Couldn’t load tasks. ${errorMessage}`} />
  );
}

/** A client's open tasks and paged timeline, as one virtualized list. */
export function ClientRecordList({
  clientId,
  now,
  header,
  onRefresh,
  onScroll,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const contentInsets = useContentInsets();
  const [taskToSnooze, setTaskToSnooze] = useState<Task | null>(null);
  const tasks = useAppSelector(state =>
    selectOpenTasksOfClient(state, clientId),
  );
  const timeline = usePagedApi(
    useCallback(
      (api: Api, cursor?: string) =>
        api.listNotes({
          clientId,
          status: 'filed',
          limit: TIMELINE_PAGE_SIZE,
          cursor,
        }),
      [clientId],
    ),
  );
  const refreshControl = useRefreshControl(() =>
    Promise.all([onRefresh(), timeline.reloadData(), dispatch(refreshTasks())]),
  );

  const sections = [
    {
      key: 'tasks',
      data: tasks,
      header: (
        <ClientSectionHeader
          title="Open tasks"
          addLabel="Add task"
          onAdd={() => navigation.navigate('NewTask', { clientId })}
        />
      ),
      footer: tasks.length === 0 ? <EmptyTasksFooter /> : null,
    },
    {
      key: 'notes',
      data: timeline.items ?? [],
      header: (
        <ClientSectionHeader
          title="Notes"
          addLabel="Add note"
          onAdd={() => navigation.navigate('ClientNote', { clientId })}
        />
      ),
      footer: <TimelineFooter timeline={timeline} />,
    },
  ];

  function renderRecord({ item }: { item: Task | Note }): ReactElement {
    return 'filings' in item ? (
      <TimelineRow note={item} clientId={clientId} now={now} />
    ) : (
      <TaskRow
        task={item}
        now={now}
        showsClientName={false}
        onSnooze={setTaskToSnooze}
      />
    );
  }

  function handleEndReached(): void {
    // An error changes the footer's height, which fires onEndReached again.
    if (timeline.errorMessage === null) {
      timeline.loadNextPage();
    }
  }

  return (
    <>
      <SectionList<Task | Note, Section>
        sections={sections}
        renderItem={renderRecord}
        renderSectionHeader={({ section }) => section.header}
        renderSectionFooter={({ section }) => section.footer}
        ListHeaderComponent={header}
        stickySectionHeadersEnabled={false}
        onEndReached={handleEndReached}
        onEndReachedThreshold={0.5}
        onScroll={onScroll}
        refreshControl={refreshControl}
        contentContainerStyle={[CONTENT_COLUMN, contentInsets]}
      />
      <SnoozeSheet task={taskToSnooze} onClose={() => setTaskToSnooze(null)} />
    </>
  );
}
