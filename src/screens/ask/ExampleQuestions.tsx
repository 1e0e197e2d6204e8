import type { AskQuestionBody } from '@curbnote/common';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailCard } from '../../components/layout/DetailCard';
import { DetailRow } from '../../components/layout/DetailRow';
import { AppText } from '../../components/primitives/AppText';
import { Icon } from '../../components/primitives/Icon';
import { useAppSelector } from '../../hooks/useStore';
import { selectClients, selectClientsLoadState } from '../../store';
import { GUTTER } from '../../theme';
import { listExampleQuestions } from './listExampleQuestions';

type Props = { onSelect: (question: AskQuestionBody) => void };

export function ExampleQuestions({ onSelect }: Props): ReactElement {
  const clients = useAppSelector(selectClients);
  const { isComplete } = useAppSelector(selectClientsLoadState);
  const questions = useMemo(() => listExampleQuestions(clients), [clients]);
  return (
    <View style={styles.container}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="greeting">
          What do you need to know?
        </AppText>
        <AppText variant="callout" color="textMuted">
          {isComplete && clients.length === 0
            ? 'File your first note on Capture, then ask about it here.'
            : 'Answers come from your own notes. Tap a source to check an amount or a date.'}
        </AppText>
      </View>
      <DetailCard caption="Try asking">
        {questions.map(question => (
          <DetailRow
            key={question.text}
            label={question.text}
            accessory={<Icon name="arrow-up" size={18} color="textMuted" />}
            hasChevron={false}
            onPress={() => onSelect(question)}
          />
        ))}
      </DetailCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 20 },
  introduction: { gap: 4, paddingHorizontal: GUTTER.row - GUTTER.screen },
});
