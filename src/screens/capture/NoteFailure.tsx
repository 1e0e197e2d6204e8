import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { showErrorToast } from '../../components/toast';
import { useAppDispatch } from '../../hooks/useStore';
import { retryNote } from '../../store';
import { GUTTER, type Palette, useStyles } from '../../theme';

type Props = { noteId: string; message: string };

/** Continues the NoteRow of a failed note. */
export function NoteFailure({ noteId, message }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
      <Button
        label="Retry"
        icon="refresh"
        variant="secondary"
        shape="pill"
        onPress={() => dispatch(retryNote(noteId)).catch(showErrorToast)}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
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
  });
