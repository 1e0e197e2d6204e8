import type { TextSpan } from '@curbnote/common';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { createThemedHook } from '../../theme';
import { splitTextBySpans } from '../../utils/splitTextBySpans';

type Props = { text: string; spans: TextSpan[] };

/** A note's text with its source spans marked. */
export function HighlightedText({ text, spans }: Props): ReactElement {
  const styles = useStyles();
  return (
    <AppText selectable variant="detail">
      {splitTextBySpans(text, spans).map((segment, index) =>
        segment.isInSpan ? (
          <Text key={index} testID="highlighted-span" style={styles.highlight}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    highlight: { backgroundColor: palette.warningFill },
  }),
);
