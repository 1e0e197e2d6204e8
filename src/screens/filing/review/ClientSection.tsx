import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api/errors';
import { ClientChooserSheet } from '../../../components/clients/ClientChooserSheet';
import { ClientNameDialog } from '../../../components/clients/ClientNameDialog';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipRow';
import { InlineBanner } from '../../../components/status/InlineBanner';
import { createExistingClient, type FilingClient } from '../draft/filingClient';
import type { ReviewCard } from '../draft/reviewCards';
import { CandidateButton } from './CandidateButton';
import { ClientHeading } from './ClientHeading';

/** With more candidates than this, only the chooser lists them. */
const MAX_INLINE_CANDIDATE_COUNT = 4;

type Props = {
  card: ReviewCard;
  isLoading: boolean;
  onAssign: (client: FilingClient) => Promise<void>;
};

/** The top of a review card: its client, and the controls that change it. */
export function ClientSection({
  card,
  isLoading,
  onAssign,
}: Props): ReactElement {
  const [isChooserVisible, setIsChooserVisible] = useState(false);
  const [editedName, setEditedName] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { client, clientMatch, isChosenByAgent } = card;
  const { candidates } = clientMatch;
  const isExistingClient = client?.kind === 'existing';
  const isNewClient = client?.kind === 'new';
  const proposedName =
    client === null && clientMatch.status === 'new' ? clientMatch.name : null;
  const newName = isNewClient ? client.name : proposedName;
  const inlineCandidates =
    (client === null || !isChosenByAgent) &&
    candidates.length <= MAX_INLINE_CANDIDATE_COUNT
      ? candidates
      : [];
  const chooserLabel =
    inlineCandidates.length > 0 ? 'Someone else' : 'Choose a client';

  function assignClient(nextClient: FilingClient): void {
    if (!isLoading) {
      setErrorMessage(null);
      onAssign(nextClient).catch(error =>
        setErrorMessage(getErrorMessage(error)),
      );
    }
  }

  return (
    <View style={styles.section}>
      <ClientHeading
        card={card}
        isLoading={isLoading}
        onChangeClient={() => setIsChooserVisible(true)}
        onEditName={newName === null ? undefined : () => setEditedName(newName)}
      />
      {inlineCandidates.map(candidate => (
        <CandidateButton
          key={candidate.id}
          candidate={candidate}
          onPress={() => assignClient(createExistingClient(candidate))}
        />
      ))}
      {!isExistingClient && (
        <ChipRow>
          {newName !== null && (
            <Chip
              label="Create"
              accessibilityLabel={`Create ${newName}`}
              icon={isNewClient ? 'checkmark' : 'add'}
              isSelected={isNewClient}
              onPress={() => assignClient({ kind: 'new', name: newName })}
            />
          )}
          <Chip
            label={newName === null ? chooserLabel : 'Choose existing'}
            icon="search"
            onPress={() => setIsChooserVisible(true)}
          />
        </ChipRow>
      )}
      {errorMessage !== null && (
        <InlineBanner
          tone="danger"
          message={`Couldn’t change the client. ${errorMessage}`}
          style={styles.errorBanner}
        />
      )}
      <ClientChooserSheet
        title="File under"
        isVisible={isChooserVisible}
        candidateIds={candidates.map(({ id }) => id)}
        suggestedName={newName ?? clientMatch.name}
        onSelect={selected => assignClient(createExistingClient(selected))}
        onCreate={name => assignClient({ kind: 'new', name })}
        onSelectNone={
          card.requiresClient ? undefined : () => assignClient({ kind: 'none' })
        }
        onClose={() => setIsChooserVisible(false)}
      />
      {editedName !== null && (
        <ClientNameDialog
          proposedName={editedName}
          onSubmit={name => {
            setErrorMessage(null);
            return onAssign({ kind: 'new', name });
          }}
          onClose={() => setEditedName(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: 6 },
  errorBanner: { marginVertical: 8 },
});
