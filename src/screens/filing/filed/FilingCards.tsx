import type { Filing } from '@curbnote/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DetailCard } from '../../../components/layout/DetailCard';
import { DetailRow } from '../../../components/layout/DetailRow';
import { AppText } from '../../../components/primitives/AppText';
import { useMinuteClock } from '../../../hooks/useMinuteClock';
import { useAppSelector } from '../../../hooks/useStore';
import { selectClient } from '../../../store';
import {
  type CaptionsByStatus,
  describeFactChange,
  describeTask,
  describeTaskChange,
  formatAccessibilityLabel,
  type ItemDescription,
} from '../itemDescription';
import { ItemSummary } from '../ItemSummary';
import { listFiledItems } from './filedItems';

const TASK_CAPTIONS: CaptionsByStatus = {
  open: 'Task',
  done: 'Task, now done',
  deleted: 'Task, now deleted',
};

const TASK_CHANGE_CAPTIONS: CaptionsByStatus = {
  open: 'Task moved',
  done: 'Task completed',
  deleted: 'Task deleted',
};

type RowProps = {
  description: ItemDescription;
  /** The fact's value now, which is shown where it differs from the filed one. */
  currentValue?: string;
  onPress: () => void;
};

function FiledItemRow({
  description,
  currentValue = description.value,
  onPress,
}: RowProps): ReactElement {
  const label = formatAccessibilityLabel(description);
  const footnote =
    currentValue === description.value ? null : `Now ${currentValue}`;
  return (
    <DetailRow
      accessibilityLabel={footnote ? `${label}. ${footnote}` : label}
      onPress={onPress}
    >
      <ItemSummary description={description} />
      {footnote !== null && <AppText variant="section">{footnote}</AppText>}
    </DetailRow>
  );
}

function FilingCard({ filing }: { filing: Filing }): ReactElement {
  const { client } = filing;
  const navigation = useNavigation();
  const now = useMinuteClock();
  const storedClient = useAppSelector(state => selectClient(state, client?.id));
  return (
    <DetailCard>
      {client ? (
        <DetailRow
          caption="Filed under"
          accessibilityLabel={`Filed under ${client.name}`}
          onPress={() =>
            navigation.navigate('ClientDetail', { clientId: client.id })
          }
        >
          <AppText variant="title">{client.name}</AppText>
        </DetailRow>
      ) : (
        <DetailRow>
          <AppText variant="title">Filed without a client</AppText>
        </DetailRow>
      )}
      {filing.factChanges.map(({ factId, ...change }, index) => (
        <FiledItemRow
          key={index}
          description={describeFactChange(change)}
          currentValue={
            storedClient?.facts.find(({ id }) => id === factId)?.value
          }
          onPress={() => navigation.navigate('FactDetail', { factId })}
        />
      ))}
      {filing.tasks.map(task => (
        <FiledItemRow
          key={task.id}
          description={describeTask(task, TASK_CAPTIONS[task.status], now)}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        />
      ))}
      {filing.taskChanges.map(change => (
        <FiledItemRow
          key={change.taskId}
          description={describeTaskChange(change, TASK_CHANGE_CAPTIONS, now)}
          onPress={() =>
            navigation.navigate('TaskDetail', { taskId: change.taskId })
          }
        />
      ))}
      {listFiledItems(filing).length === 0 && (
        <DetailRow
          label="The note only, with no details or tasks"
          color="textMuted"
        />
      )}
    </DetailCard>
  );
}

/** What a note saved, with one card for each client. Each row opens its record. */
export function FilingCards({ filings }: { filings: Filing[] }): ReactElement {
  return (
    <>
      {filings.map((filing, index) => (
        <FilingCard key={index} filing={filing} />
      ))}
    </>
  );
}
