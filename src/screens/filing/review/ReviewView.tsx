import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscardChangesGuard } from '../../../components/forms/DiscardChangesGuard';
import type { RequestState } from '../../../hooks/useApi';
import { countFlags } from '../draft/confirmation';
import { listRemainingMissedItems } from '../draft/missedItems';
import { listIncludedCards, listIncludedSpans } from '../draft/reviewCards';
import { FilingLayout } from '../FilingLayout';
import { NoteActions, type UnconfirmedNoteProps } from '../NoteActions';
import { NoteCard } from '../NoteCard';
import { SkipButton } from '../SkipButton';
import { AddClientButton } from './AddClientButton';
import { ConfirmFooter } from './ConfirmFooter';
import { MissedItemsCard } from './MissedItemsCard';
import { ProposalCard } from './ProposalCard';
import { useConfirmation } from './useConfirmation';
import { useFilingDraft } from './useFilingDraft';

type Props = UnconfirmedNoteProps & { request: RequestState };

/** Filing Result for a proposed note. */
export function ReviewView({ request, ...noteProps }: Props): ReactElement {
  const { note } = noteProps;
  const draft = useFilingDraft(note.proposals);
  const { cards, loadingCardIds } = draft;
  const includedCards = listIncludedCards(cards);
  const missedItems = listRemainingMissedItems(
    note.possiblyMissed,
    includedCards,
  );
  const confirmation = useConfirmation(note.id, cards, () =>
    Promise.all([request.reloadData(), draft.refreshCards()]),
  );
  return (
    <FilingLayout
      headerAction={<SkipButton note={note} />}
      footer={
        <ConfirmFooter
          cards={cards}
          flagCount={countFlags(cards) + missedItems.length}
          request={request}
          confirmation={confirmation}
          isAssigningClient={loadingCardIds.length > 0}
        />
      }
    >
      {/* An edit made while Confirm is in flight would not be filed. */}
      <View
        style={[styles.content, confirmation.isSubmitting && styles.locked]}
      >
        <NoteCard note={note} spans={listIncludedSpans(cards)} />
        {cards.map(card => (
          <ProposalCard
            key={card.id}
            card={card}
            isLoading={loadingCardIds.includes(card.id)}
            isExcludable={cards.length > 1}
            onAssign={client => draft.assignClient(card, client)}
            onUpdate={action => draft.updateCard(card.id, action)}
          />
        ))}
        <MissedItemsCard
          missedItems={missedItems}
          noteText={note.text}
          cards={includedCards}
          onUpdateCard={draft.updateCard}
        />
        <AddClientButton onAdd={draft.addCard} />
        <NoteActions {...noteProps} />
      </View>
      <DiscardChangesGuard hasUnsavedChanges={draft.isEdited} />
    </FilingLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
  locked: { pointerEvents: 'none' },
});
