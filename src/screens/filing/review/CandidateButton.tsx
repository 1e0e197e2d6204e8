import type { ClientReference } from '@curbnote/common';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatClientSummary } from '../../../components/clients/formatClientSummary';
import { AppText } from '../../../components/primitives/AppText';
import { Touchable } from '../../../components/primitives/Touchable';
import { useMinuteClock } from '../../../hooks/useMinuteClock';
import { useAppSelector } from '../../../hooks/useStore';
import { selectClient } from '../../../store';
import { createThemedHook, RADIUS, SIZE } from '../../../theme';
import { formatTimeSince } from '../../../utils/dates';

type Props = { candidate: ClientReference; onPress: () => void };

/** A client that the note may be about, with the values that distinguish clients of the same name. */
export function CandidateButton({ candidate, onPress }: Props): ReactElement {
  const styles = useStyles();
  const now = useMinuteClock();
  const client = useAppSelector(state => selectClient(state, candidate.id));
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <AppText variant="bodyStrong">{candidate.name}</AppText>
      {client && (
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {[
            formatClientSummary(client),
            `Updated ${formatTimeSince(client.updatedAt, now)}`,
          ]
            .filter(part => part !== '')
            .join(' · ')}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    button: {
      minHeight: SIZE.touchTarget,
      justifyContent: 'center',
      marginVertical: 4,
      paddingHorizontal: 14,
      paddingVertical: 8,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.tile,
    },
  }),
);
