import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/primitives/AppText';
import { EmptyState } from '../../components/status/EmptyState';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useMinuteClock } from '../../hooks/useMinuteClock';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { refreshNotes, selectNotesNeedingReview } from '../../store';
import { CONTENT_COLUMN, GUTTER } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { NoteRow } from './NoteRow';
import { NotesPlaceholder } from './NotesPlaceholder';

export function NeedsReviewScreen({
  navigation,
}: RootScreenProps<'NeedsReview'>): ReactElement {
  const dispatch = useAppDispatch();
  const notes = useAppSelector(selectNotesNeedingReview);
  const now = useMinuteClock();
  const { paddingTop, paddingBottom } = useContentInsets();
  const refreshControl = useRefreshControl(() => dispatch(refreshNotes()));
  const hasNotes = notes.length > 0;
  return (
    <Screen title="Needs review" onBack={navigation.goBack}>
      <FlatList
        data={notes}
        keyExtractor={note => note.id}
        renderItem={({ item }) => <NoteRow note={item} now={now} />}
        refreshControl={refreshControl}
        ListHeaderComponent={
          hasNotes ? (
            <AppText variant="caption" color="textMuted" style={styles.caption}>
              Nothing is filed and no reminder is set until you confirm.
            </AppText>
          ) : undefined
        }
        ListEmptyComponent={
          <NotesPlaceholder
            emptyState={
              <EmptyState
                icon="checkmark-done-outline"
                title="You’re all caught up"
                description="Notes wait here until you confirm them."
                action={{
                  label: 'Capture a note',
                  onPress: () =>
                    navigation.popTo('Tabs', { screen: 'Capture' }),
                }}
              />
            }
          />
        }
        contentContainerStyle={[styles.list, { paddingTop }]}
      />
      {hasNotes && (
        <View style={[styles.footer, { paddingBottom }]}>
          <Button
            label={`Review ${formatCount(notes.length, 'note')}`}
            onPress={() =>
              navigation.navigate('FilingResult', { noteId: notes[0].id })
            }
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, flexGrow: 1 },
  caption: { paddingHorizontal: GUTTER.row, paddingVertical: 8 },
  footer: {
    ...CONTENT_COLUMN,
    paddingHorizontal: GUTTER.screen,
    paddingTop: 12,
  },
});
