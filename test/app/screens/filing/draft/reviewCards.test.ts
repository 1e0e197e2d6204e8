import { createExistingClient } from '../../../../../src/screens/filing/draft/filingClient';
import {
  hasEdits,
  reduceDraft,
} from '../../../../../src/screens/filing/draft/filingDraft';
import {
  buildReviewCards,
  listIncludedItems,
} from '../../../../../src/screens/filing/draft/reviewCards';
import {
  createFactItem,
  listProposalItems,
} from '../../../../../src/screens/filing/draft/reviewItem';
import {
  buildClient,
  buildFact,
  buildFactChange,
  buildProposal,
} from '../../../../fixtures/builders';
import {
  buildCard,
  buildMatchedProposal,
  buildTaskChange,
  buildUnnamedProposal,
} from '../../../../fixtures/filingBuilders';

const editedBudget = createFactItem(buildFactChange({ value: '1.5M' }));
const SAVE_BUDGET = { type: 'item_saved', item: editedBudget };
const REMOVE_BUDGET = { type: 'item_removed', itemId: editedBudget.id };
const RESTORE_BUDGET = { type: 'item_restored', itemId: editedBudget.id };

function createAssignAction(client, proposal) {
  const assignment = { client: createExistingClient(client), proposal };
  return { type: 'client_assigned', assignment };
}

function listIncludedValues(card) {
  return listIncludedItems(card).map(
    ({ change }) => change.value ?? change.title,
  );
}

describe('edits', () => {
  test('an edited item replaces the proposed one', () => {
    const card = buildCard(buildProposal(), [SAVE_BUDGET]);

    expect(listIncludedValues(card)).toEqual(['1.5M', 'Call Amy']);
  });

  test('an added fact is listed before the tasks', () => {
    const item = createFactItem(
      buildFactChange({ key: 'area', value: 'Oakdale' }),
    );

    const card = buildCard(buildProposal(), [{ type: 'item_saved', item }]);

    expect(listIncludedValues(card)).toEqual(['1.4M', 'Oakdale', 'Call Amy']);
  });

  test('a fact saved under another label excludes its original', () => {
    const item = createFactItem(
      buildFactChange({ key: 'other', label: 'Offer' }),
    );

    const card = buildCard(buildProposal({ tasks: [] }), [
      { type: 'item_saved', item, replacedItemId: editedBudget.id },
    ]);

    expect(listIncludedItems(card)).toEqual([item]);
  });

  test('a removed item is not included', () => {
    const card = buildCard(buildProposal(), [REMOVE_BUDGET]);

    expect(listIncludedValues(card)).toEqual(['Call Amy']);
  });

  test('a restored item keeps its edit', () => {
    const card = buildCard(buildProposal(), [
      SAVE_BUDGET,
      REMOVE_BUDGET,
      RESTORE_BUDGET,
    ]);

    expect(listIncludedValues(card)).toEqual(['1.5M', 'Call Amy']);
  });

  test('adding a fact that was removed includes it again', () => {
    const card = buildCard(buildProposal(), [REMOVE_BUDGET, SAVE_BUDGET]);

    expect(listIncludedValues(card)).toEqual(['1.5M', 'Call Amy']);
  });

  test('removing and restoring an item leaves no edit', () => {
    const draft = [REMOVE_BUDGET, RESTORE_BUDGET]
      .map(action => ({ ...action, cardId: 'card' }))
      .reduce(reduceDraft, {});

    expect(hasEdits(draft)).toBe(false);
  });
});

describe('reassignment', () => {
  const storedBudget = buildFact({ value: '900K' });
  const amyPark = buildClient({ name: 'Amy Park', facts: [storedBudget] });

  test('an edited fact takes its previous value from the recomputed proposal', () => {
    const previous = { previousValue: '950K', previousVersionId: 'version-2' };
    const recomputed = buildProposal({
      factChanges: [buildFactChange(previous)],
    });

    const card = buildCard(
      buildProposal(),
      [SAVE_BUDGET, createAssignAction(amyPark, recomputed)],
      [amyPark],
    );

    expect(card.items[0].change).toMatchObject({ value: '1.5M', ...previous });
  });

  test('an edited fact that is not proposed takes its previous value from the client', () => {
    const recomputed = buildProposal({ factChanges: [] });

    const card = buildCard(
      buildProposal(),
      [SAVE_BUDGET, createAssignAction(amyPark, recomputed)],
      [amyPark],
    );

    expect(card.items[0].change).toMatchObject({
      value: '1.5M',
      previousValue: '900K',
      previousVersionId: storedBudget.currentVersionId,
    });
  });

  test('a removed item stays removed', () => {
    const card = buildCard(buildProposal(), [
      REMOVE_BUDGET,
      createAssignAction(amyPark, buildMatchedProposal(amyPark)),
    ]);

    expect(listIncludedValues(card)).toEqual(['Call Amy']);
  });

  test('an edited change to the previous client’s task is dropped', () => {
    const proposal = buildProposal({ taskChanges: [buildTaskChange()] });
    const item = listProposalItems(proposal).at(-1);

    const card = buildCard(proposal, [
      { type: 'item_saved', item },
      createAssignAction(amyPark, buildMatchedProposal(amyPark)),
    ]);

    expect(listIncludedValues(card)).toEqual(['1.4M', 'Call Amy']);
  });
});

describe('cards without a named client', () => {
  test('a fact requires a client', () => {
    expect(buildCard(buildUnnamedProposal()).client).toBeNull();
  });

  test('tasks alone require no client', () => {
    const card = buildCard(buildUnnamedProposal(), [REMOVE_BUDGET]);

    expect(card.client).toEqual({ kind: 'none' });
  });

  test('a note with no proposal has one empty card', () => {
    expect(buildReviewCards([], {}, [])).toMatchObject([
      { proposalId: undefined, client: { kind: 'none' }, items: [] },
    ]);
  });
});
