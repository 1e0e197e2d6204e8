import { getInstantAfter } from '../fixtures/builders';
import { getButton } from './support/actions';
import { createNote } from './support/capture';
import { confirmNote, fetchBudgets } from './support/filing';
import { expect, test } from './support/fixtures';

/** Stores `texts` as proposed notes, oldest first, and opens the first. */
async function openReviewQueue(page, api, texts) {
  for (const [index, text] of texts.entries()) {
    await createNote(api, {
      text,
      capturedAt: getInstantAfter(index - texts.length),
    });
  }
  await page.reload();
  await getButton(page, `${texts.length} notes need review`).click();
  await getButton(page, `Review ${texts.length} notes`).click();
}

async function confirmNotes(page, noteCount) {
  await confirmNote(page);
  for (
    let remainingCount = noteCount - 1;
    remainingCount > 0;
    remainingCount--
  ) {
    await getButton(page, `Next note · ${remainingCount} left`).click();
    await confirmNote(page);
  }
}

test('six open-house notes are confirmed without going back', async ({
  page,
  api,
}) => {
  const budgets = {
    Amy: '1.4M',
    Tom: '850K',
    Priya: '900K',
    Marcus: '1.1M',
    Sofia: '700K',
    Hannah: '650K',
  };
  const texts = Object.entries(budgets).map(
    ([name, budget]) => `${name}'s budget is ${budget}`,
  );
  await openReviewQueue(page, api, texts);

  await confirmNotes(page, texts.length);

  expect(await fetchBudgets(api)).toEqual(budgets);
});

test('consecutive notes about a new client create her once', async ({
  page,
  api,
}) => {
  const texts = [
    "Amy's budget is 1.2 million",
    'Amy wants a pool',
    "Amy's budget went up to 1.4 million",
  ];
  await openReviewQueue(page, api, texts);

  await confirmNotes(page, texts.length);

  expect((await api.get('/clients')).data.items).toHaveLength(1);
  expect(await fetchBudgets(api)).toEqual({ Amy: '1.4M' });
});
