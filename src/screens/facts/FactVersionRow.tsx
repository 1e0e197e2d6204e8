import type { ChangeAuthor, FactVersion } from '@curbnote/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailRow } from '../../components/layout/DetailRow';
import { AppText } from '../../components/primitives/AppText';
import { formatDayAndTime } from '../../utils/dates';

const AUTHOR_NAMES: Record<ChangeAuthor, string> = {
  assistant: 'By the assistant',
  user: 'By you',
};

type Props = {
  version: FactVersion;
  now: Date;
  hasExcerpt?: boolean;
  /** Content above the excerpt. */
  children?: ReactNode;
};

/** A version's source, author and date. It opens the source note, if any. */
export function FactVersionRow({
  version,
  now,
  hasExcerpt = true,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { sourceNoteId, sourceSpan, sourceExcerpt } = version;
  const openNote =
    sourceNoteId === null
      ? undefined
      : (): void =>
          navigation.navigate('Note', { noteId: sourceNoteId, sourceSpan });
  return (
    <DetailRow onPress={openNote}>
      {children}
      {hasExcerpt && sourceExcerpt ? (
        <AppText variant="callout" color="textSecondary" numberOfLines={4}>
          “{sourceExcerpt}”
        </AppText>
      ) : null}
      <View style={styles.attribution}>
        <AppText variant="caption" color="textMuted">
          {AUTHOR_NAMES[version.changedBy]} ·
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatDayAndTime(version.statedAt, now)}
        </AppText>
      </View>
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  attribution: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
});
