import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { useMinuteClock } from '../../hooks/useMinuteClock';
import { useAppDispatch } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/routes';
import { refreshNotes } from '../../store';
import { getGreeting } from './getGreeting';
import { NoteEntry } from './NoteEntry';
import { RecentNotes } from './RecentNotes';
import { ReviewCountCard } from './ReviewCountCard';

export function CaptureScreen({
  navigation,
}: TabScreenProps<'Capture'>): ReactElement {
  const dispatch = useAppDispatch();
  const now = useMinuteClock();

  function openFilingResult(noteId: string): void {
    // A recording is also queued when the agent leaves for another screen.
    if (navigation.isFocused()) {
      navigation.navigate('FilingResult', { noteId });
    }
  }

  return (
    <Screen title="Capture">
      <NoteEntry
        heading={getGreeting(now)}
        placeholder="Who was it, and what came up?"
        draftKey="capture"
        onCaptured={openFilingResult}
        onRefresh={() => dispatch(refreshNotes())}
      >
        <ReviewCountCard onPress={() => navigation.navigate('NeedsReview')} />
        <RecentNotes now={now} />
      </NoteEntry>
    </Screen>
  );
}
