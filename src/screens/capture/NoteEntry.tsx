import { noteTextSchema } from '@curbnote/common';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Composer } from '../../components/composer/Composer';
import { CanvasGradient } from '../../components/layout/CanvasGradient';
import { AppText } from '../../components/primitives/AppText';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppDispatch } from '../../hooks/useStore';
import {
  captureTypedNote,
  captureVoiceNote,
  type RecordedAudio,
  reserveVoiceNote,
} from '../../store';
import { CONTENT_COLUMN, GUTTER, SIZE } from '../../theme';
import { DictationBar } from './DictationBar';

/** Keeps the send button, which is below the caret, above the keyboard. */
const KEYBOARD_OFFSET = SIZE.touchTarget + 2 * GUTTER.screen;

type Props = {
  heading: string;
  placeholder: string;
  draftKey: string;
  /** The client whom the note is about. */
  clientId?: string;
  /** Called once the note is stored in the outbox. */
  onCaptured: (noteId: string) => void;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Scrolls with the composer, below it. */
  children: ReactNode;
};

/** The body of a Screen on which the agent types or dictates a note. */
export function NoteEntry({
  heading,
  placeholder,
  draftKey,
  clientId,
  onCaptured,
  onRefresh,
  children,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { paddingTop, paddingBottom } = useContentInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  function handleCaptured(noteId: string): void {
    Keyboard.dismiss();
    onCaptured(noteId);
  }

  async function sendText(text: string): Promise<void> {
    handleCaptured(await dispatch(captureTypedNote({ text, clientId })));
  }

  async function sendAudio(audio: RecordedAudio): Promise<void> {
    handleCaptured(await dispatch(captureVoiceNote({ ...audio, clientId })));
  }

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingTop, paddingBottom: footerHeight },
        ]}
      >
        <View style={styles.form}>
          <AppText
            role="heading"
            variant="greeting"
            numberOfLines={2}
            style={styles.heading}
          >
            {heading}
          </AppText>
          <Composer
            size="tall"
            draftKey={draftKey}
            schema={noteTextSchema}
            label="Note"
            placeholder={placeholder}
            sendLabel="Send note"
            onSend={sendText}
          />
        </View>
        {children}
      </KeyboardAwareScrollView>
      <View
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom }]}
      >
        <CanvasGradient opaqueEdge="bottom" />
        <DictationBar
          onStart={audio => dispatch(reserveVoiceNote({ ...audio, clientId }))}
          onRecorded={sendAudio}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1 },
  form: { gap: 12, paddingHorizontal: GUTTER.screen },
  heading: { paddingHorizontal: GUTTER.row - GUTTER.screen },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 26,
  },
});
