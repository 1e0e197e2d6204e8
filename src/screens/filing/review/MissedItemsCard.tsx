import type { MissedItem } from '@curbnote/common';
import { type ReactElement, useState } from 'react';
import { Chip } from '../../../components/controls/Chip';
import { DetailCard } from '../../../components/layout/DetailCard';
import { DetailRow } from '../../../components/layout/DetailRow';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { useMinuteClock } from '../../../hooks/useMinuteClock';
import { formatDueTime } from '../../../utils/dates';
import type { CardAction } from '../draft/filingDraft';
import { convertMissedItem, quoteSpan } from '../draft/missedItems';
import { getCardName, type ReviewCard } from '../draft/reviewCards';
import { ItemSummary } from '../ItemSummary';
import { ReviewReason } from './ReviewReason';

type RowProps = { item: MissedItem; noteText: string; onAdd: () => void };

function MissedItemRow({ item, noteText, onAdd }: RowProps): ReactElement {
  const now = useMinuteClock();
  const quote = `“${quoteSpan(noteText, item.sourceSpan)}”`;
  const value =
    item.kind === 'amount' ? item.value : formatDueTime(item.dueAt, now);
  return (
    <DetailRow
      accessory={
        <Chip
          label="Add"
          accessibilityLabel={`Add ${quote}`}
          icon="add"
          onPress={onAdd}
        />
      }
    >
      <ItemSummary
        description={{
          caption: quote,
          title: null,
          previousValue: null,
          value,
          isAmountOrDate: true,
        }}
        isHighlighted
      />
      {item.reviewReason !== null && (
        <ReviewReason reason={item.reviewReason} />
      )}
    </DetailRow>
  );
}

type Props = {
  missedItems: MissedItem[];
  noteText: string;
  /** The cards that are not left out. */
  cards: ReviewCard[];
  onUpdateCard: (cardId: string, action: CardAction) => void;
};

/** The amounts and times in a note that no item covers. */
export function MissedItemsCard({
  missedItems,
  noteText,
  cards,
  onUpdateCard,
}: Props): ReactElement {
  const [selectedItem, setSelectedItem] = useState<MissedItem | null>(null);

  function addItemToCard(missedItem: MissedItem, card: ReviewCard): void {
    const item = convertMissedItem(missedItem, noteText, card);
    onUpdateCard(card.id, { type: 'item_saved', item });
  }

  function addItem(missedItem: MissedItem): void {
    if (cards.length === 1) {
      addItemToCard(missedItem, cards[0]);
    } else {
      setSelectedItem(missedItem);
    }
  }

  return (
    <>
      {missedItems.length > 0 && cards.length > 0 && (
        <DetailCard caption="Possibly missed">
          {missedItems.map(item => (
            <MissedItemRow
              key={`${item.kind}:${item.sourceSpan.start}`}
              item={item}
              noteText={noteText}
              onAdd={() => addItem(item)}
            />
          ))}
        </DetailCard>
      )}
      <OptionSheet
        title="Add it for which client?"
        isVisible={selectedItem !== null}
        options={cards.map(card => ({
          label: getCardName(card),
          icon: 'person-outline',
          onSelect: () => selectedItem && addItemToCard(selectedItem, card),
        }))}
        onClose={() => setSelectedItem(null)}
      />
    </>
  );
}
