import type { ChangeAuthor, FactVersion } from '@curbnote/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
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
      <AppText variant="caption" color="textMuted">
        {AUTHOR_NAMES[version.changedBy]} ·{' '}
        {formatDayAndTime(version.statedAt, now)}
      </AppText>
    </DetailRow>
  );
}
