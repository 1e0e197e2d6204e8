import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipRow';
import { DetailCard } from '../../../components/layout/DetailCard';
import { DetailRow } from '../../../components/layout/DetailRow';
import { useMinuteClock } from '../../../hooks/useMinuteClock';
import type { FilingClient } from '../draft/filingClient';
import type { CardAction } from '../draft/filingDraft';
import { getCardName, type ReviewCard } from '../draft/reviewCards';
import { ClientSection } from './ClientSection';
import { ItemDialog, type ItemDialogTarget } from './ItemDialog';
import { ReviewItemRow } from './ReviewItemRow';

type Props = {
  card: ReviewCard;
  isLoading: boolean;
  isExcludable: boolean;
  onAssign: (client: FilingClient) => Promise<void>;
  onUpdate: (action: CardAction) => void;
};

export function ProposalCard({
  card,
  isLoading,
  isExcludable,
  onAssign,
  onUpdate,
}: Props): ReactElement {
  const now = useMinuteClock();
  const [dialogTarget, setDialogTarget] = useState<ItemDialogTarget | null>(
    null,
  );
  const cardName = getCardName(card);

  function setIsExcluded(isExcluded: boolean): void {
    onUpdate({ type: 'exclusion_changed', isExcluded });
  }

  if (card.isExcluded) {
    return (
      <DetailCard>
        <DetailRow
          caption="Left out"
          label={cardName}
          color="textMuted"
          accessory={
            <Chip
              label="Include"
              accessibilityLabel={`Include ${cardName}`}
              onPress={() => setIsExcluded(false)}
            />
          }
        />
      </DetailCard>
    );
  }
  return (
    <>
      <DetailCard>
        <ClientSection card={card} isLoading={isLoading} onAssign={onAssign} />
        {card.items.map(item => (
          <ReviewItemRow
            key={item.id}
            item={item}
            now={now}
            isRemoved={card.removedItemIds.includes(item.id)}
            onEdit={() => setDialogTarget(item)}
            onRemove={() => onUpdate({ type: 'item_removed', itemId: item.id })}
            onRestore={() =>
              onUpdate({ type: 'item_restored', itemId: item.id })
            }
          />
        ))}
        {card.items.length === 0 && (
          <DetailRow
            label="No new details or tasks found. Add your own, or confirm to keep just the note."
            color="textMuted"
          />
        )}
        <ChipRow style={styles.actions}>
          <Chip
            label="Detail"
            accessibilityLabel={`Add a detail for ${cardName}`}
            icon="add"
            onPress={() => setDialogTarget({ kind: 'new_fact' })}
          />
          <Chip
            label="Task"
            accessibilityLabel={`Add a task for ${cardName}`}
            icon="add"
            onPress={() => setDialogTarget({ kind: 'new_task' })}
          />
          {isExcludable && (
            <Chip
              label="Leave out"
              accessibilityLabel={`Leave out ${cardName}`}
              onPress={() => setIsExcluded(true)}
            />
          )}
        </ChipRow>
      </DetailCard>
      {dialogTarget && (
        <ItemDialog
          target={dialogTarget}
          onUpdate={onUpdate}
          onClose={() => setDialogTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: 6 },
});
