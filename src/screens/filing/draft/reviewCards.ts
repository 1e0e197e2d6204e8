import {
  type Client,
  type ClientMatch,
  createReviewFlag,
  type Fact,
  type Proposal,
  type TextSpan,
} from '@curbnote/common';
import { type FilingClient, getDefaultClient } from './filingClient';
import { type CardEdits, type FilingDraft, NO_EDITS } from './filingDraft';
import {
  type FactItem,
  getFactItemId,
  listProposalItems,
  type ReviewItem,
} from './reviewItem';

/** A proposal with the agent's edits applied. The screen shows it, and Confirm sends it. */
export type ReviewCard = {
  id: string;
  /** Undefined for a card that the assistant did not propose. */
  proposalId: string | undefined;
  /** The assistant's match, which the agent's choice does not change. */
  clientMatch: ClientMatch;
  /** Null while the agent must choose. */
  client: FilingClient | null;
  isChosenByAgent: boolean;
  /** True when the card has a fact. Tasks can be filed without a client. */
  requiresClient: boolean;
  /** The current facts of `client`. */
  storedFacts: Fact[];
  isExcluded: boolean;
  /** Includes the removed items, which the agent can restore. */
  items: ReviewItem[];
  removedItemIds: string[];
};

/** The card of a note that has no proposal. */
const BLANK_CARD_ID = 'blank';

const UNNAMED_MATCH: ClientMatch = {
  status: 'unnamed',
  name: null,
  clientId: null,
  candidates: [],
  ...createReviewFlag(null),
};

const ITEM_KINDS: ReviewItem['kind'][] = ['fact', 'task', 'task_change'];

/** Sets the previous value of an edited fact to the one that its client has now. */
function rebaseFactItem(
  item: FactItem,
  proposedItem: ReviewItem | undefined,
  storedFacts: Fact[],
): FactItem {
  const storedFact = storedFacts.find(fact => getFactItemId(fact) === item.id);
  // The proposal was fetched more recently than the client list.
  const { previousValue = null, previousVersionId = null } =
    proposedItem?.kind === 'fact'
      ? proposedItem.change
      : {
          previousValue: storedFact?.value,
          previousVersionId: storedFact?.currentVersionId,
        };
  return {
    ...item,
    change: { ...item.change, previousValue, previousVersionId },
  };
}

function mergeItems(
  proposedItems: ReviewItem[],
  editedItems: ReviewItem[],
  storedFacts: Fact[],
): ReviewItem[] {
  const itemsById = new Map(proposedItems.map(item => [item.id, item]));
  for (const item of editedItems) {
    const proposedItem = itemsById.get(item.id);
    // A task change that is no longer proposed is to a closed task, or to another client's.
    const isObsolete = item.kind === 'task_change' && !proposedItem;
    if (item.kind === 'fact') {
      itemsById.set(item.id, rebaseFactItem(item, proposedItem, storedFacts));
    } else if (!isObsolete) {
      itemsById.set(item.id, item);
    }
  }
  const items = [...itemsById.values()];
  return ITEM_KINDS.flatMap(kind => items.filter(item => item.kind === kind));
}

function buildReviewCard(
  id: string,
  noteProposal: Proposal | undefined,
  { assignment, isExcluded, items: editedItems, removedItemIds }: CardEdits,
  clients: Client[],
): ReviewCard {
  const clientMatch = noteProposal?.clientMatch ?? UNNAMED_MATCH;
  const client = assignment ? assignment.client : getDefaultClient(clientMatch);
  const clientId = client?.kind === 'existing' ? client.id : null;
  const storedFacts = clients.find(other => other.id === clientId)?.facts ?? [];
  const proposal = assignment?.proposal ?? noteProposal;
  const proposedItems = proposal ? listProposalItems(proposal) : [];
  const items = mergeItems(proposedItems, editedItems, storedFacts);
  const requiresClient = items.some(
    item => item.kind === 'fact' && !removedItemIds.includes(item.id),
  );
  return {
    id,
    proposalId: noteProposal?.id,
    clientMatch,
    client: client?.kind === 'none' && requiresClient ? null : client,
    isChosenByAgent: assignment !== null,
    requiresClient,
    storedFacts,
    isExcluded,
    items,
    removedItemIds,
  };
}

/** Returns a card for each proposal and each added client, and at least one. */
export function buildReviewCards(
  proposals: Proposal[],
  draft: FilingDraft,
  clients: Client[],
): ReviewCard[] {
  const initialIds =
    proposals.length > 0 ? proposals.map(({ id }) => id) : [BLANK_CARD_ID];
  return [...new Set([...initialIds, ...Object.keys(draft)])].map(cardId =>
    buildReviewCard(
      cardId,
      proposals.find(({ id }) => id === cardId),
      draft[cardId] ?? NO_EDITS,
      clients,
    ),
  );
}

export function listIncludedCards(cards: ReviewCard[]): ReviewCard[] {
  return cards.filter(card => !card.isExcluded);
}

/** Returns the items of `card` that Confirm files. */
export function listIncludedItems(card: ReviewCard): ReviewItem[] {
  return card.isExcluded
    ? []
    : card.items.filter(item => !card.removedItemIds.includes(item.id));
}

export function listIncludedSpans(cards: ReviewCard[]): TextSpan[] {
  return cards
    .flatMap(listIncludedItems)
    .flatMap(item => item.change.sourceSpan ?? []);
}

/** Returns the name that distinguishes `card` from the note's other cards. */
export function getCardName({ client, clientMatch }: ReviewCard): string {
  const name = client?.kind === 'none' ? null : (client ?? clientMatch).name;
  return name ?? 'No client';
}
