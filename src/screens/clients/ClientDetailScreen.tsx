import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useClient } from '../../hooks/useClient';
import { useMinuteClock } from '../../hooks/useMinuteClock';
import type { RootScreenProps } from '../../navigation/routes';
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
  const { client, errorMessage, isNotFound, reload } = useClient(clientId);
  const now = useMinuteClock();
  const [isNameCovered, setIsNameCovered] = useState(false);

  function renderMissingClient(): ReactElement {
    if (isNotFound) {
      return (
        <EmptyState
          icon="person-outline"
          title="This client is gone"
          description="They were deleted, or merged into another client."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      );
    }
    return errorMessage === null ? (
      <SkeletonRows />
    ) : (
      <ErrorState
        title="Couldn’t load this client"
        message={errorMessage}
        onRetry={reload}
      />
    );
  }

  if (client === undefined) {
    return (
      <ScrollScreen title="Client" onBack={navigation.goBack}>
        {renderMissingClient()}
      </ScrollScreen>
    );
  }

  const requestBrief = (): void =>
    navigation.popTo('Tabs', {
      screen: 'Ask',
      params: { question: `Brief me on ${client.name}`, clientId },
    });

  return (
    <Screen
      title={isNameCovered ? client.name : 'Client'}
      onBack={navigation.goBack}
      headerAction={
        <ClientMenu
          client={client}
          onMerged={({ id }) =>
            navigation.replace('ClientDetail', { clientId: id })
          }
          onDeleted={() => navigation.popToTop()}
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
        onRefresh={reload}
        onScroll={({ nativeEvent }) =>
          setIsNameCovered(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
        }
      />
    </Screen>
  );
}
