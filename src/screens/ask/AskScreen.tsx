import type { AskQuestionBody } from '@curbnote/common';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { CircleButton } from '../../components/controls/CircleButton';
import { CanvasGradient } from '../../components/layout/CanvasGradient';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/status/EmptyState';
import { InlineBanner } from '../../components/status/InlineBanner';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useAppSelector } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/routes';
import { selectIsOnline } from '../../store';
import { CONTENT_COLUMN, GUTTER } from '../../theme';
import { ConversationList } from './ConversationList';
import { ExampleQuestions } from './ExampleQuestions';
import { QuestionComposer } from './QuestionComposer';
import { useConversation } from './useConversation';

const KEYBOARD_GAP = 8;
const OFFLINE_MESSAGE = 'Needs connection';

export function AskScreen({
  navigation,
  route,
}: TabScreenProps<'Ask'>): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const { paddingBottom } = useContentInsets();
  const [footerContentHeight, setFooterContentHeight] = useState(0);
  const { exchanges, askQuestion, retryQuestion, clearConversation } =
    useConversation();
  const hasExchanges = exchanges.length > 0;
  const { question: routeQuestion, clientId } = route.params ?? {};

  useEffect(() => {
    if (routeQuestion !== undefined) {
      // Consumes the parameters, so that the same ones can arrive again.
      navigation.setParams({ question: undefined, clientId: undefined });
      askQuestion({ text: routeQuestion, clientId });
    }
  }, [askQuestion, clientId, navigation, routeQuestion]);

  function submitQuestion(question: AskQuestionBody): void {
    Keyboard.dismiss();
    askQuestion(question);
  }

  return (
    <Screen
      title="Ask"
      headerAction={
        hasExchanges && (
          <CircleButton
            icon="trash-outline"
            accessibilityLabel="Clear conversation"
            onPress={clearConversation}
          />
        )
      }
    >
      <ConversationList
        exchanges={exchanges}
        footerHeight={footerContentHeight + paddingBottom}
        onRetry={retryQuestion}
        emptyContent={
          isOnline ? (
            <ExampleQuestions onSelect={submitQuestion} />
          ) : (
            <EmptyState
              icon="cloud-offline-outline"
              title={OFFLINE_MESSAGE}
              description="You can ask once you’re back online. Your clients’ details are still on this phone."
              action={{
                label: 'Open Clients',
                onPress: () => navigation.navigate('Clients'),
              }}
            />
          )
        }
      />
      <KeyboardStickyView
        offset={{ opened: paddingBottom - KEYBOARD_GAP }}
        style={[styles.footer, { paddingBottom }]}
      >
        <CanvasGradient opaqueEdge="bottom" />
        <View
          onLayout={event =>
            setFooterContentHeight(event.nativeEvent.layout.height)
          }
          style={styles.footerContent}
        >
          {!isOnline && hasExchanges && (
            <InlineBanner
              tone="neutral"
              icon="cloud-offline-outline"
              message={OFFLINE_MESSAGE}
            />
          )}
          <QuestionComposer isDisabled={!isOnline} onAsk={submitQuestion} />
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
  },
  footerContent: {
    ...CONTENT_COLUMN,
    gap: 8,
    paddingTop: 24,
    paddingHorizontal: GUTTER.screen,
  },
});
