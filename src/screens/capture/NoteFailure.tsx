import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { showErrorToast } from '../../components/overlays/toast';
import { AppText } from '../../components/primitives/AppText';
import { useAppDispatch } from '../../hooks/useStore';
import { type NoteView, retryNote } from '../../store';
import { createThemedHook, GUTTER } from '../../theme';

type Props = { note: NoteView };

/** Continues the NoteRow of a failed note. */
export function NoteFailure({ note }: Props): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="danger" style={styles.message}>
        {note.failureMessage}
      </AppText>
      {!note.isAudioUnreadable && (
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          shape="pill"
          onPress={() => dispatch(retryNote(note.id)).catch(showErrorToast)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: GUTTER.row,
      paddingBottom: 10,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.separator,
    },
    message: { flex: 1 },
  }),
);
