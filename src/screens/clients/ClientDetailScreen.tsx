import { type ReactElement, useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { RecordPlaceholder } from '../../components/status/RecordPlaceholder';
import { useClient } from '../../hooks/useClient';
import { useMinuteClock } from '../../hooks/useMinuteClock';
import { useRetainedRecord } from '../../hooks/useRetainedRecord';
import { useAppDispatch } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { deleteClient, mergeClient } from '../../store';
import { ClientMenu } from './ClientMenu';
import { ClientProfile } from './ClientProfile';
import { ClientRecordList } from './ClientRecordList';

/** The scroll offset at which the header covers the first line of the name. */
const NAME_SCROLL_OFFSET = 36;

export function ClientDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ClientDetail'>): ReactElement {
  const { clientId } = route.params;
  const dispatch = useAppDispatch();
  const request = useClient(clientId);
  const [client, runRemoval] = useRetainedRecord(request.client);
  const now = useMinuteClock();
  const [isNameCovered, setIsNameCovered] = useState(false);

  if (client === undefined) {
    return (
      <ScrollScreen title="Client" onBack={navigation.goBack}>
        <RecordPlaceholder
          request={request}
          recordName="client"
          notFoundIcon="person-outline"
          notFoundDescription="They were deleted, or merged into another client."
        />
      </ScrollScreen>
    );
  }

  const requestBrief = (): void =>
    navigation.popTo('Tabs', {
      screen: 'Ask',
      params: { question: `Brief me on ${client.name}`, clientId },
    });

  const mergeAndOpenTarget = (targetClientId: string): Promise<void> =>
    runRemoval(async () => {
      await dispatch(mergeClient(clientId, targetClientId));
      navigation.replace('ClientDetail', { clientId: targetClientId });
    });

  const deleteClientAndClose = (): Promise<void> =>
    runRemoval(async () => {
      await dispatch(deleteClient(clientId));
      navigation.popToTop();
    });

  return (
    <Screen
      title={isNameCovered ? client.name : 'Client'}
      onBack={navigation.goBack}
      headerAction={
        <ClientMenu
          client={client}
          onMerge={mergeAndOpenTarget}
          onDelete={deleteClientAndClose}
        />
      }
    >
      <ClientRecordList
        clientId={clientId}
        now={now}
        header={
          <ClientProfile
            client={client}
            now={now}
            onRequestBrief={requestBrief}
            onAddNote={() => navigation.navigate('ClientNote', { clientId })}
          />
        }
        onRefresh={request.reloadData}
        onScroll={({ nativeEvent }) =>
          setIsNameCovered(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
        }
      />
    </Screen>
  );
}
