import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { createThemedHook, RADIUS } from '../../theme';
import type { ItemDescription } from './itemDescription';

type Props = {
  description: ItemDescription;
  /** Puts the value on the warning fill. */
  isHighlighted?: boolean;
};

/** The content of a DetailRow for a fact, a task or a task change. */
export function ItemSummary({
  description: {
    caption,
    captionColor = 'textMuted',
    title,
    previousValue,
    value,
  },
  isHighlighted = false,
}: Props): ReactElement {
  const styles = useStyles();
  const isFact = title === null;
  return (
    <>
      <AppText variant="caption" color={captionColor}>
        {caption}
      </AppText>
      {!isFact && <AppText>{title}</AppText>}
      <View style={styles.values}>
        {previousValue !== null && (
          <AppText variant={isFact ? 'body' : 'callout'} color="textMuted">
            {`${previousValue}\u00a0→\u00a0`}
          </AppText>
        )}
        {isHighlighted ? (
          <View style={styles.highlight}>
            <AppText
              variant={isFact ? 'bodyStrong' : 'section'}
              color="warning"
            >
              {value}
            </AppText>
          </View>
        ) : (
          <AppText
            variant={isFact ? 'body' : 'callout'}
            color={isFact ? 'text' : 'textSecondary'}
          >
            {value}
          </AppText>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    values: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 2,
    },
    highlight: {
      maxWidth: '100%',
      marginVertical: 2,
      paddingHorizontal: 8,
      paddingVertical: 3,
      borderRadius: RADIUS.input,
      backgroundColor: palette.warningFill,
    },
  }),
);
