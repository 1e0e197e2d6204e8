import { type Client, clientNameSchema } from '@curbnote/common';
import {
  BottomSheetFlatList,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMinuteClock } from '../../hooks/useMinuteClock';
import { useAppSelector } from '../../hooks/useStore';
import { selectClients } from '../../store';
import { GUTTER } from '../../theme';
import { formatTimeSince } from '../../utils/dates';
import { SearchField } from '../forms/SearchField';
import { DetailRow } from '../layout/DetailRow';
import { SectionHeader } from '../layout/SectionHeader';
import { Sheet } from '../overlays/Sheet';
import { EmptyState } from '../status/EmptyState';
import { InlineBanner } from '../status/InlineBanner';
import { CLIENT_LIST_WINDOW_SIZE, ClientRow } from './ClientRow';
import { ClientsPlaceholder } from './ClientsPlaceholder';
import { type ClientChoice, listClientChoices } from './listClientChoices';

type ChooserProps = {
  /** Listed first, in this order. */
  candidateIds?: string[];
  excludedClientId?: string;
  /** The name that `onCreate` offers while the search field is empty. */
  suggestedName?: string | null;
  onSelect: (client: Client) => void;
  /** Adds a row for a new client, named by the search text or `suggestedName`. */
  onCreate?: (name: string) => void;
  /** Adds a "No client" row. */
  onSelectNone?: () => void;
  onClose: () => void;
};

type Props = ChooserProps & { title: string; isVisible: boolean };

type NewClientRowProps = { name: string; onPress: (name: string) => void };

function NewClientRow({ name, onPress }: NewClientRowProps): ReactElement {
  const result = clientNameSchema.safeParse(name);
  if (!result.success) {
    return (
      <InlineBanner tone="danger" message={result.error.issues[0].message} />
    );
  }
  return (
    <DetailRow
      icon="person-add-outline"
      label={`Create a new client named “${result.data}”`}
      hasChevron={false}
      onPress={() => onPress(result.data)}
    />
  );
}

/** Mounted while the sheet is open, so each opening starts with an empty search. */
function ClientChooser({
  candidateIds,
  excludedClientId,
  suggestedName,
  onSelect,
  onCreate,
  onSelectNone,
  onClose,
}: ChooserProps): ReactElement {
  const clients = useAppSelector(selectClients);
  const now = useMinuteClock();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const isSearching = query.trim() !== '';
  const newClientName = isSearching ? query : suggestedName;

  const closeSheet = useCallback((): void => {
    Keyboard.dismiss();
    onClose();
  }, [onClose]);

  const chooseClient = useCallback(
    (client: Client): void => {
      closeSheet();
      onSelect(client);
    },
    [closeSheet, onSelect],
  );

  function renderChoice({ item }: { item: ClientChoice }): ReactElement {
    return (
      <>
        {item.sectionTitle && <SectionHeader title={item.sectionTitle} />}
        <ClientRow
          client={item.client}
          timeSinceUpdate={formatTimeSince(item.client.updatedAt, now)}
          onPress={chooseClient}
        />
      </>
    );
  }

  return (
    <>
      <SearchField
        label="Search clients"
        value={query}
        onChangeText={setQuery}
        Input={BottomSheetTextInput}
        style={styles.searchField}
      />
      <BottomSheetFlatList
        data={listClientChoices(clients, {
          query: deferredQuery,
          candidateIds,
          excludedClientId,
        })}
        keyExtractor={(choice: ClientChoice) => choice.client.id}
        windowSize={CLIENT_LIST_WINDOW_SIZE}
        renderItem={renderChoice}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingBottom:
            Math.max(insets.bottom, keyboardHeight) + GUTTER.screen,
        }}
        ListHeaderComponent={
          <View style={styles.extraRows}>
            {onCreate && newClientName ? (
              <NewClientRow
                name={newClientName}
                onPress={name => {
                  closeSheet();
                  onCreate(name);
                }}
              />
            ) : null}
            {onSelectNone && !isSearching && (
              <DetailRow
                icon="remove-circle-outline"
                label="No client"
                hasChevron={false}
                onPress={() => {
                  closeSheet();
                  onSelectNone();
                }}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <ClientsPlaceholder
            emptyState={
              <EmptyState
                icon="people-outline"
                title={
                  isSearching
                    ? 'No client by that name'
                    : 'No clients to choose from'
                }
                description={
                  onCreate && !newClientName
                    ? 'Type a name to create one.'
                    : undefined
                }
              />
            }
          />
        }
      />
    </>
  );
}

/** A searchable list of the clients. Selecting any row closes it. */
export function ClientChooserSheet({
  title,
  isVisible,
  ...chooserProps
}: Props): ReactElement {
  return (
    <Sheet
      title={title}
      isVisible={isVisible}
      onClose={chooserProps.onClose}
      sizing="list"
    >
      <ClientChooser {...chooserProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: GUTTER.screen, marginBottom: 6 },
  extraRows: { paddingHorizontal: GUTTER.row },
});
