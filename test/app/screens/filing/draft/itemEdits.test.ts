import { createReviewFlag } from '@curbnote/common';
import {
  applyFactInput,
  applyTaskInput,
} from '../../../../../src/screens/filing/draft/itemEdits';
import {
  createFactItem,
  createTaskItem,
} from '../../../../../src/screens/filing/draft/reviewItem';
import {
  buildFactChange,
  buildProposedTask,
} from '../../../../fixtures/builders';

describe('applyFactInput', () => {
  const sourceSpan = { start: 6, end: 35 };
  const original = createFactItem(
    buildFactChange({ sourceSpan, ...createReviewFlag('No unit given') }),
  );

  function editBudget(fields) {
    const input = { key: 'budget', label: 'Budget', value: '1.4M', ...fields };
    return applyFactInput(input, 'USD', original);
  }

  test('parses an edited amount, and attributes it to the user', () => {
    expect(editBudget({ value: '1.5 million' }).change).toMatchObject({
      value: '1.5M',
      amountCents: 150_000_000,
      changedBy: 'user',
      needsReview: false,
      sourceSpan,
    });
  });

  test('clears the amount when the new value has none', () => {
    expect(editBudget({ value: 'Undecided' }).change.amountCents).toBeNull();
  });

  test('keeps the flag of an unchanged value under a new label', () => {
    const { change } = editBudget({ key: 'other', label: 'Offer' });

    expect(change.reviewReason).toBe('No unit given');
  });

  test('returns the original when nothing changed', () => {
    expect(editBudget({})).toBe(original);
  });
});

describe('applyTaskInput', () => {
  const original = createTaskItem(
    buildProposedTask(createReviewFlag('No time given')),
  );

  function editTask(fields) {
    return applyTaskInput({ ...original.change, ...fields }, original);
  }

  test('keeps the id of the proposed task', () => {
    expect(editTask({ title: 'Text Amy', dueAt: null }).id).toBe(original.id);
  });

  test('an added task does not replace one that began with the same text', () => {
    const editedTask = editTask({ title: 'Text Amy' });

    expect(applyTaskInput(original.change).id).not.toBe(editedTask.id);
  });

  test('keeps the flag while the due time is unchanged', () => {
    expect(editTask({ title: 'Text Amy' }).change.reviewReason).toBe(
      'No time given',
    );
  });

  test('clears the flag with a new due time', () => {
    const { change } = editTask({ dueAt: '2027-01-15T22:00:00.000Z' });

    expect(change.needsReview).toBe(false);
  });

  test('returns the original when nothing changed', () => {
    expect(editTask({})).toBe(original);
  });
});
