import type { Proposal } from '@curbnote/common';
import { useMemo, useReducer, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { hasErrorCode } from '../../../api/errors';
import { useApiClient } from '../../../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { fetchClient, selectClients } from '../../../store';
import type { FilingClient } from '../draft/filingClient';
import {
  type Assignment,
  type CardAction,
  hasEdits,
  reduceDraft,
} from '../draft/filingDraft';
import { buildReviewCards, type ReviewCard } from '../draft/reviewCards';

type FilingDraftControls = {
  cards: ReviewCard[];
  isEdited: boolean;
  /** The cards whose proposal is being recomputed for another client. */
  loadingCardIds: string[];
  updateCard: (cardId: string, action: CardAction) => void;
  addCard: (client: FilingClient) => void;
  /** Rejects, and changes nothing, when the proposal cannot be recomputed. */
  assignClient: (card: ReviewCard, client: FilingClient) => Promise<void>;
  /** Refetches what a reload of the note does not: clients and recomputed proposals. */
  refreshCards: () => Promise<unknown>;
};

/** Holds the agent's edits to `proposals`, which may change between renders. */
export function useFilingDraft(proposals: Proposal[]): FilingDraftControls {
  const api = useApiClient();
  const dispatch = useAppDispatch();
  const clients = useAppSelector(selectClients);
  const [draft, dispatchDraftAction] = useReducer(reduceDraft, {});
  const [loadingCardIds, setLoadingCardIds] = useState<string[]>([]);
  const cards = useMemo(
    () => buildReviewCards(proposals, draft, clients),
    [proposals, draft, clients],
  );

  function updateCard(cardId: string, action: CardAction): void {
    dispatchDraftAction({ ...action, cardId });
  }

  function setAssignment(cardId: string, assignment: Assignment): void {
    updateCard(cardId, { type: 'client_assigned', assignment });
  }

  function addCard(client: FilingClient): void {
    const card = cards.find(other => shallowEqual(other.client, client));
    if (card) {
      updateCard(card.id, { type: 'exclusion_changed', isExcluded: false });
    } else {
      setAssignment(createUuid(), { client });
    }
  }

  async function assignClient(
    { id: cardId, proposalId }: ReviewCard,
    client: FilingClient | null,
  ): Promise<void> {
    if (proposalId === undefined) {
      setAssignment(cardId, { client });
      return;
    }
    setLoadingCardIds(ids => [...ids, cardId]);
    try {
      const proposal = await api.getProposal(
        proposalId,
        client?.kind === 'existing'
          ? { clientId: client.id }
          : { newClient: true },
      );
      setAssignment(cardId, { client, proposal });
    } finally {
      setLoadingCardIds(ids => ids.filter(id => id !== cardId));
    }
  }

  async function refreshCard(card: ReviewCard): Promise<void> {
    try {
      if (card.client?.kind === 'existing') {
        await dispatch(fetchClient(card.client.id));
      }
      if (card.isChosenByAgent) {
        await assignClient(card, card.client);
      }
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
      // The client was deleted or merged, so the agent must choose again.
      await assignClient(card, null);
    }
  }

  return {
    cards,
    isEdited: hasEdits(draft),
    loadingCardIds,
    updateCard,
    addCard,
    assignClient,
    refreshCards: () => Promise.all(cards.map(refreshCard)),
  };
}
