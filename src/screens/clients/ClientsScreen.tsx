import type { Client } from '@curbnote/common';
import { useScrollToTop } from '@react-navigation/native';
import {
  type ReactElement,
  useCallback,
  useMemo,
  useReducer,
  useRef,
  useState,
} from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { ClientNameDialog } from '../../components/clients/ClientNameDialog';
import {
  CLIENT_LIST_WINDOW_SIZE,
  ClientRow,
} from '../../components/clients/ClientRow';
import { ClientsPlaceholder } from '../../components/clients/ClientsPlaceholder';
import { FloatingAddButton } from '../../components/controls/FloatingAddButton';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/status/EmptyState';
import { InlineBanner } from '../../components/status/InlineBanner';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useMinuteClock } from '../../hooks/useMinuteClock';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/routes';
import {
  createClient,
  refreshClients,
  searchClients,
  selectClients,
  selectClientsLoadState,
  selectIsOnline,
} from '../../store';
import { CONTENT_COLUMN, GUTTER, SIZE } from '../../theme';
import { formatTimeSince } from '../../utils/dates';
import { ClientSearchField } from './ClientSearchField';

export function ClientsScreen({
  navigation,
}: TabScreenProps<'Clients'>): ReactElement {
  const dispatch = useAppDispatch();
  const clients = useAppSelector(selectClients);
  const { errorMessage } = useAppSelector(selectClientsLoadState);
  const isOnline = useAppSelector(selectIsOnline);
  const now = useMinuteClock();
  const { paddingTop, paddingBottom } = useContentInsets();
  const [query, setQuery] = useState('');
  const [searchFieldKey, resetSearchField] = useReducer(key => key + 1, 0);
  // Set while the dialog is open, so that each attempt sends the same id.
  const [newClientId, setNewClientId] = useState<string>();
  const matchingClients = useMemo(
    () => searchClients(clients, query),
    [clients, query],
  );
  const hasClients = clients.length > 0;
  const reloadClients = (): Promise<void> => dispatch(refreshClients());
  const refreshControl = useRefreshControl(reloadClients);
  const listRef = useRef<FlatList<Client>>(null);
  useScrollToTop(listRef);

  const openClient = useCallback(
    (client: Client): void => {
      Keyboard.dismiss();
      navigation.navigate('ClientDetail', { clientId: client.id });
    },
    [navigation],
  );

  function renderClient({ item: client }: { item: Client }): ReactElement {
    return (
      <ClientRow
        client={client}
        timeSinceUpdate={formatTimeSince(client.updatedAt, now)}
        onPress={openClient}
      />
    );
  }

  async function addClient(name: string): Promise<void> {
    openClient(await dispatch(createClient({ id: newClientId, name })));
    setQuery('');
    resetSearchField();
  }

  function renderEmptyState(): ReactElement {
    return hasClients ? (
      <EmptyState
        icon="search-outline"
        title="No client by that name"
        description="Check the spelling, or tap + to add them."
      />
    ) : (
      <EmptyState
        icon="people-outline"
        title="No clients yet"
        description="Capture a note after your next call or showing, and that client appears here."
        action={{
          label: 'Capture your first note',
          onPress: () => navigation.navigate('Capture'),
        }}
      />
    );
  }

  return (
    <Screen title="Clients">
      <FlatList
        ref={listRef}
        data={matchingClients}
        renderItem={renderClient}
        windowSize={CLIENT_LIST_WINDOW_SIZE}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          CONTENT_COLUMN,
          !hasClients && styles.centeredContent,
          {
            paddingTop,
            paddingBottom: paddingBottom + SIZE.floatingButton,
          },
        ]}
        ListHeaderComponent={
          hasClients ? (
            <View style={styles.listHeader}>
              <ClientSearchField
                key={searchFieldKey}
                initialQuery={query}
                onQueryChange={setQuery}
              />
              {isOnline && errorMessage !== null && (
                <InlineBanner
                  tone="neutral"
                  message={`This list may be out of date. ${errorMessage}`}
                  action={{ label: 'Retry', onPress: reloadClients }}
                />
              )}
            </View>
          ) : null
        }
        ListEmptyComponent={
          <ClientsPlaceholder emptyState={renderEmptyState()} />
        }
      />
      <FloatingAddButton
        accessibilityLabel="Add client"
        onPress={() => setNewClientId(createUuid())}
      />
      {newClientId !== undefined && (
        <ClientNameDialog
          onSubmit={addClient}
          onClose={() => setNewClientId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centeredContent: { flexGrow: 1 },
  listHeader: { gap: 8, paddingHorizontal: GUTTER.screen, paddingBottom: 8 },
});
