import type { Answer } from '@curbnote/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { GUTTER } from '../../theme';
import { CitationChip } from './CitationChip';

type Props = { answer: Answer };

export function AnswerView({ answer }: Props): ReactElement {
  const { outcome, answer: fullText, claims, omissionNotice } = answer;

  useAnnouncement(fullText);

  if (outcome !== 'answered') {
    return <AppText style={styles.text}>{fullText}</AppText>;
  }
  return (
    <View style={styles.claims}>
      {claims.map(({ text, citations }, index) => (
        <View key={index} testID="claim">
          <AppText selectable style={styles.text}>
            {text}
          </AppText>
          <View style={styles.chips}>
            {citations.map(citation => (
              <CitationChip key={citation.id} citation={citation} />
            ))}
          </View>
        </View>
      ))}
      {omissionNotice ? (
        <AppText
          variant="calloutStrong"
          color="textSecondary"
          style={styles.text}
        >
          {omissionNotice}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  claims: { gap: 10 },
  text: { paddingHorizontal: GUTTER.row - GUTTER.screen },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 2 },
});
