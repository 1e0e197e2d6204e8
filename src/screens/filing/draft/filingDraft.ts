import type { Proposal } from '@curbnote/common';
import type { FilingClient } from './filingClient';
import type { ReviewItem } from './reviewItem';

export type Assignment = {
  /** Null when the chosen client no longer exists. */
  client: FilingClient | null;
  /** The card's proposal, recomputed for `client`. */
  proposal?: Proposal;
};

export type CardEdits = {
  assignment: Assignment | null;
  isExcluded: boolean;
  /** Each replaces the proposed item of the same id, or adds to the proposal. */
  items: ReviewItem[];
  removedItemIds: string[];
};

/**
 * The agent's edits to a proposed note, by card id. They are stored apart from
 * the proposals, so that a refetched note does not overwrite them. A card's id
 * is that of its proposal, or any other string for a card that the agent added.
 */
export type FilingDraft = Record<string, CardEdits>;

export type CardAction =
  | { type: 'client_assigned'; assignment: Assignment }
  | { type: 'exclusion_changed'; isExcluded: boolean }
  /** `replacedItemId` is the item that `item` is an edit of. */
  | { type: 'item_saved'; item: ReviewItem; replacedItemId?: string }
  | { type: 'item_removed'; itemId: string }
  | { type: 'item_restored'; itemId: string };

export const NO_EDITS: CardEdits = {
  assignment: null,
  isExcluded: false,
  items: [],
  removedItemIds: [],
};

function removeItem(edits: CardEdits, itemId: string): CardEdits {
  return { ...edits, removedItemIds: [...edits.removedItemIds, itemId] };
}

function restoreItem(edits: CardEdits, itemId: string): CardEdits {
  const removedItemIds = edits.removedItemIds.filter(id => id !== itemId);
  return { ...edits, removedItemIds };
}

function upsertItem(edits: CardEdits, item: ReviewItem): CardEdits {
  const items = edits.items.some(({ id }) => id === item.id)
    ? edits.items.map(other => (other.id === item.id ? item : other))
    : [...edits.items, item];
  return restoreItem({ ...edits, items }, item.id);
}

function reduceCardEdits(edits: CardEdits, action: CardAction): CardEdits {
  switch (action.type) {
    case 'client_assigned':
      return { ...edits, assignment: action.assignment };
    case 'exclusion_changed':
      return { ...edits, isExcluded: action.isExcluded };
    case 'item_saved':
      // A fact with a new label has a new id, so its original is removed.
      return upsertItem(
        removeItem(edits, action.replacedItemId ?? action.item.id),
        action.item,
      );
    case 'item_removed':
      return removeItem(edits, action.itemId);
    case 'item_restored':
      return restoreItem(edits, action.itemId);
  }
}

export function reduceDraft(
  draft: FilingDraft,
  action: CardAction & { cardId: string },
): FilingDraft {
  const edits = draft[action.cardId] ?? NO_EDITS;
  return { ...draft, [action.cardId]: reduceCardEdits(edits, action) };
}

export function hasEdits(draft: FilingDraft): boolean {
  return Object.values(draft).some(
    ({ assignment, isExcluded, items, removedItemIds }) =>
      assignment !== null ||
      isExcluded ||
      items.length > 0 ||
      removedItemIds.length > 0,
  );
}
