import { type ConfirmedProposal, normalizeText } from '@curbnote/common';
import { formatCount } from '../../../utils/formatCount';
import type { FilingClient } from './filingClient';
import {
  listIncludedCards,
  listIncludedItems,
  type ReviewCard,
} from './reviewCards';

/** A longer name does not fit the Confirm button. */
const LABEL_NAME_MAX_LENGTH = 24;

function getClientKey({ client }: ReviewCard): string | null {
  if (client?.kind === 'existing') {
    return client.id;
  }
  return client?.kind === 'new' ? normalizeText(client.name) : null;
}

/** Returns the label of a fact that two cards change for one client. The later change would overwrite the earlier. */
function findRepeatedFactLabel(cards: ReviewCard[]): string | undefined {
  const facts = cards.flatMap(card =>
    listIncludedItems(card).flatMap(({ id, kind, change }) =>
      kind === 'fact'
        ? { key: `${getClientKey(card)} ${id}`, label: change.label }
        : [],
    ),
  );
  const keys = facts.map(fact => fact.key);
  return facts.find(({ key }, index) => keys.indexOf(key) !== index)?.label;
}

/** Returns what the agent must do before Confirm, or null. */
export function getValidationMessage(cards: ReviewCard[]): string | null {
  const includedCards = listIncludedCards(cards);
  if (includedCards.length === 0) {
    return 'Everything is left out. Include a client, or discard the note.';
  }
  const undecidedCard = includedCards.find(card => card.client === null);
  if (undecidedCard === undefined) {
    const label = findRepeatedFactLabel(includedCards);
    return label
      ? `“${label}” is here twice for one client. Remove one.`
      : null;
  }
  const { name } = undecidedCard.clientMatch;
  return name !== null && cards.length > 1
    ? `Choose a client for “${name}” first.`
    : 'Choose a client first.';
}

/** Counts the flagged clients and items that Confirm would file. */
export function countFlags(cards: ReviewCard[]): number {
  return listIncludedCards(cards)
    .flatMap(card => [
      ...(card.isChosenByAgent ? [] : [card.clientMatch]),
      ...listIncludedItems(card).map(item => item.change),
    ])
    .filter(flag => flag.needsReview).length;
}

/** Returns the label of the Confirm button, which names the clients that it creates. */
export function getConfirmLabel(cards: ReviewCard[]): string {
  const newNames = listIncludedCards(cards).flatMap(({ client }) =>
    client?.kind === 'new' ? client.name : [],
  );
  // The server creates one client for equal names.
  const newClientCount = new Set(newNames.map(normalizeText)).size;
  if (newClientCount === 0) {
    return 'Confirm all';
  }
  return newClientCount === 1 && newNames[0].length <= LABEL_NAME_MAX_LENGTH
    ? `Create ${newNames[0]} and confirm all`
    : `Create ${formatCount(newClientCount, 'client')} and confirm all`;
}

function serializeClient(
  client: FilingClient | null,
): ConfirmedProposal['client'] {
  if (client?.kind === 'existing') {
    return { id: client.id };
  }
  return client?.kind === 'new' ? { name: client.name } : null;
}

/** `cards` must have no validation message. */
export function buildConfirmedProposals(
  cards: ReviewCard[],
): ConfirmedProposal[] {
  return listIncludedCards(cards).map(card => {
    const items = listIncludedItems(card);
    return {
      id: card.proposalId,
      client: serializeClient(card.client),
      factChanges: items.flatMap(item =>
        item.kind === 'fact' ? item.change : [],
      ),
      tasks: items.flatMap(item => (item.kind === 'task' ? item.change : [])),
      taskChanges: items.flatMap(item =>
        item.kind === 'task_change' ? item.change : [],
      ),
    };
  });
}
