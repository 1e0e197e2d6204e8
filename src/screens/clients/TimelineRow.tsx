import type { Note } from '@curbnote/common';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailRow } from '../../components/layout/DetailRow';
import { AppText } from '../../components/primitives/AppText';
import { createThemedHook, GUTTER } from '../../theme';
import { formatDayAndTime } from '../../utils/dates';
import { getClientExcerpt } from './getClientExcerpt';

type Props = { note: Note; clientId: string; now: Date };

export const TimelineRow = memo(function TimelineRowContent({
  note,
  clientId,
  now,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const excerpt = getClientExcerpt(note, clientId);
  const captureTime = formatDayAndTime(note.capturedAt, now);
  return (
    <View style={styles.row}>
      <DetailRow
        caption={
          note.inputMode === 'voice'
            ? `Voice note · ${captureTime}`
            : captureTime
        }
        onPress={() =>
          navigation.navigate('Note', {
            noteId: note.id,
            sourceSpan: excerpt.span,
          })
        }
      >
        <AppText variant="callout" numberOfLines={4}>
          {excerpt.text}
        </AppText>
      </DetailRow>
    </View>
  );
});

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    row: {
      paddingHorizontal: GUTTER.row,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.separator,
    },
  }),
);
