import type { AskQuestionBody } from '@curbnote/common';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { InlineBanner } from '../../components/status/InlineBanner';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store';
import { createThemedHook, RADIUS } from '../../theme';
import { AnswerView } from './AnswerView';
import type { Exchange } from './conversation';
import { PendingReply } from './PendingReply';

type Props = {
  exchange: Exchange;
  onRetry: (question: AskQuestionBody) => void;
};

function ReplyView({
  exchange: { question, reply },
  onRetry,
}: Props): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  switch (reply.status) {
    case 'pending':
      return <PendingReply />;
    case 'answered':
      return <AnswerView answer={reply.answer} />;
    case 'failed':
      return (
        <InlineBanner
          tone="danger"
          message={reply.errorMessage}
          action={
            reply.isRetryable && isOnline
              ? { label: 'Retry', onPress: () => onRetry(question) }
              : undefined
          }
        />
      );
  }
}

export const ExchangeView = memo(function ExchangeViewContent({
  exchange,
  onRetry,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.exchange}>
      <View testID="question" style={styles.bubble}>
        <AppText selectable color="onPrimary">
          {exchange.question.text}
        </AppText>
      </View>
      <ReplyView exchange={exchange} onRetry={onRetry} />
    </View>
  );
});

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    exchange: { gap: 16, paddingTop: 8, paddingBottom: 16 },
    bubble: {
      alignSelf: 'flex-end',
      maxWidth: '85%',
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: RADIUS.chip,
      backgroundColor: palette.primary,
    },
  }),
);
