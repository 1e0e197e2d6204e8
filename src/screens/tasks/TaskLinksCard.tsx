import type { Task } from '@curbnote/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DetailCard } from '../../components/layout/DetailCard';
import { DetailRow } from '../../components/layout/DetailRow';
import { useAppSelector } from '../../hooks/useStore';
import { selectClient } from '../../store';

type Props = { task: Task };

export function TaskLinksCard({ task }: Props): ReactElement | null {
  const { clientId, sourceNoteId, sourceSpan } = task;
  const navigation = useNavigation();
  const client = useAppSelector(state => selectClient(state, clientId));
  if (clientId === null && sourceNoteId === null) {
    return null;
  }
  return (
    <DetailCard>
      {clientId !== null && (
        <DetailRow
          icon="person-outline"
          label={client?.name ?? 'Client'}
          onPress={() => navigation.navigate('ClientDetail', { clientId })}
        />
      )}
      {sourceNoteId !== null && (
        <DetailRow
          icon="document-text-outline"
          label="Source note"
          onPress={() =>
            navigation.navigate('Note', { noteId: sourceNoteId, sourceSpan })
          }
        />
      )}
    </DetailCard>
  );
}
