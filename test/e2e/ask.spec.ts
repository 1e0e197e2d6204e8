import { standInLanguageModel } from '../../dev/server/standInLanguageModel';
import { ApiError } from '../../server/src/http/ApiError';
import { AMY_NOTE } from '../support/noteHelpers';
import {
  getButton,
  getClientRow,
  getVisibleText,
  openTab,
} from './support/actions';
import { askQuestion, getQuestionField } from './support/ask';
import { dictateHandsFree } from './support/capture';
import { fileNote } from './support/filing';
import { expect, signedInTest } from './support/fixtures';

const BUDGET_QUESTION = "What's Amy's budget?";

/** Each test has its own copy of the model, whose methods it may replace. */
const test = signedInTest.extend({
  transcript: [BUDGET_QUESTION, { option: true }],

  adapters: ({ transcript }, provide) =>
    provide({
      languageModel: { ...standInLanguageModel },
      transcriber: { transcribeAudio: async () => transcript },
    }),
});

async function requestBrief(page) {
  await openTab(page, 'Clients');
  await getClientRow(page, 'Amy').click();
  await getButton(page, 'Brief me').click();
}

test('a listing search is refused', async ({ page }) => {
  await openTab(page, 'Ask');

  await askQuestion(page, 'Find homes under 1M in Oakdale');

  await expect(
    getVisibleText(
      page,
      "I only answer from your own client notes. I can't search listings, look up property data or message clients.",
    ),
  ).toBeVisible();
});

test.describe('with Amy filed', () => {
  test.beforeEach(async ({ page }) => {
    await fileNote(page, AMY_NOTE.text);
    await openTab(page, 'Ask');
  });

  test('her budget is answered with a chip that opens the note', async ({
    page,
  }) => {
    await askQuestion(page, BUDGET_QUESTION);
    await expect(page.getByTestId('claim')).toContainText('1.4M');

    await getButton(page, 'Open note: Amy · Jan 12').click();

    await expect(getVisibleText(page, AMY_NOTE.text)).toBeVisible();
    await expect(page.getByTestId('highlighted-span')).toContainText(
      '1.4 million',
    );
  });

  test('a corrected budget is answered with a chip that opens its history', async ({
    page,
    api,
  }) => {
    const { data: clients } = await api.get('/clients');
    await api.patch(`/facts/${clients.items[0].facts[0].id}`, {
      value: '1.5M',
    });

    await askQuestion(page, BUDGET_QUESTION);

    await expect(page.getByTestId('claim')).toContainText('1.5M');
    await expect(page.getByTestId('claim')).not.toContainText('1.4M');
    await getButton(page, 'Open history: Amy · Jan 12').click();
    await expect(page.getByTestId('fact-version')).toHaveText([
      /^1\.5M/,
      /^1\.4M/,
    ]);
  });

  test('a detail that was never noted gets the not-found line', async ({
    page,
  }) => {
    await askQuestion(page, 'Does Amy have a dog?');

    await expect(
      getVisibleText(page, 'I have nothing on that yet.'),
    ).toBeVisible();
  });

  test('Brief me gives her facts and tasks', async ({ page }) => {
    await requestBrief(page);

    await expect(page.getByTestId('claim')).toHaveText([
      /1\.4M/,
      /Call Amy.*Jan 15 at 10:00 AM/,
    ]);
  });

  test('a long answer below another is shown from its start', async ({
    page,
    api,
  }) => {
    const { data: clients } = await api.get('/clients');
    for (const letter of 'ABCDEFGHIJKLMNO') {
      await api.post(`/clients/${clients.items[0].id}/facts`, {
        key: 'other',
        label: `Detail ${letter}`,
        value: 'Yes',
      });
    }
    const claims = page.getByTestId('claim');
    await askQuestion(page, 'Brief me on Amy');
    await expect(claims).toHaveCount(17);

    await requestBrief(page);

    await expect(claims).toHaveCount(34);
    await expect(claims.nth(17)).toBeInViewport();
    await expect(page.getByTestId('question').last()).toBeInViewport();
    await expect(claims.last()).not.toBeInViewport();
  });

  test('a dictated question is answered', async ({ page }) => {
    await dictateHandsFree(page);

    await expect(page.getByTestId('question')).toHaveText(BUDGET_QUESTION);
    await expect(page.getByTestId('claim')).toContainText('1.4M');
  });

  test('Retry answers a question that a provider error left in the field', async ({
    page,
    adapters: { languageModel },
  }) => {
    languageModel.answerQuestion = () =>
      Promise.reject(
        new ApiError('provider_error', 'The assistant is not available.'),
      );
    await askQuestion(page, BUDGET_QUESTION);
    await expect(
      getVisibleText(page, 'The assistant is not available.'),
    ).toBeVisible();
    await expect(getQuestionField(page)).toHaveValue(BUDGET_QUESTION);
    languageModel.answerQuestion = standInLanguageModel.answerQuestion;

    await getButton(page, 'Retry').click();

    await expect(page.getByTestId('claim')).toContainText('1.4M');
  });
});
