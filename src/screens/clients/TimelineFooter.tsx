import type { Note } from '@curbnote/common';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { LoadErrorBanner } from '../../components/status/LoadErrorBanner';
import { SkeletonRows } from '../../components/status/SkeletonRows';
import type { PagedApiResult } from '../../hooks/usePagedApi';
import { GUTTER } from '../../theme';
import { EmptySectionText } from './EmptySectionText';

type Props = { timeline: PagedApiResult<Note> };

export function TimelineFooter({ timeline }: Props): ReactElement | null {
  const { items, errorMessage, hasMore, isLoading, isLoadingMore } = timeline;
  if (errorMessage !== null) {
    return (
      <LoadErrorBanner
        subject="the notes"
        errorMessage={errorMessage}
        onRetry={timeline.reloadData}
        style={styles.banner}
      />
    );
  }
  if (items === undefined) {
    return <SkeletonRows rowCount={2} />;
  }
  if (items.length === 0) {
    return <EmptySectionText text="No notes yet." />;
  }
  return hasMore ? (
    <Button
      label="Show earlier notes"
      variant="text"
      shape="pill"
      isLoading={isLoading || isLoadingMore}
      onPress={timeline.loadNextPage}
    />
  ) : null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER.screen, marginVertical: 4 },
});
