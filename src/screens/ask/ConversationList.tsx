import type { AskQuestionBody } from '@curbnote/common';
import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useContentInsets } from '../../hooks/useContentInsets';
import { CONTENT_COLUMN, GUTTER } from '../../theme';
import type { Exchange } from './conversation';
import { ExchangeView } from './ExchangeView';

type Props = {
  exchanges: Exchange[];
  /** The height of what covers the bottom of the list. */
  footerHeight: number;
  emptyContent: ReactNode;
  onRetry: (question: AskQuestionBody) => void;
};

/**
 * A new question scrolls to the top, and its exchange is at least as tall as the
 * viewport. An answer of any length therefore appears from its start.
 */
export function ConversationList({
  exchanges,
  footerHeight,
  emptyContent,
  onRetry,
}: Props): ReactElement {
  const { paddingTop } = useContentInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledIdRef = useRef<number | undefined>(undefined);
  const latestId = exchanges[exchanges.length - 1]?.id;
  const viewportHeight = frame.height - paddingTop - footerHeight;

  function scrollToNewExchange(id: number, event: LayoutChangeEvent): void {
    if (id === latestId && id !== scrolledIdRef.current) {
      scrolledIdRef.current = id;
      scrollViewRef.current?.scrollTo({
        y: event.nativeEvent.layout.y - paddingTop,
        animated: !isMotionReduced,
      });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        { paddingTop, paddingBottom: footerHeight },
      ]}
    >
      {exchanges.length === 0 && emptyContent}
      {exchanges.map(exchange => (
        <View
          key={exchange.id}
          onLayout={event => scrollToNewExchange(exchange.id, event)}
          style={exchange.id === latestId && { minHeight: viewportHeight }}
        >
          <ExchangeView exchange={exchange} onRetry={onRetry} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingHorizontal: GUTTER.screen },
});
