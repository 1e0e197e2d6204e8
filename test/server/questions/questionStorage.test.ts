import { eq } from 'drizzle-orm';
import {
  questionClients,
  questions,
} from '../../../server/src/database/schema';
import { AMY_NOTE, fileNote } from '../../support/noteHelpers';
import { createRecording } from '../../support/recordingHelpers';
import {
  askQuestion,
  BUDGET_QUESTION,
  createClientWithFacts,
  NOT_FOUND,
  replyWithBudget,
} from '../support/questionHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;
let note;
let amy;

beforeEach(async () => {
  user = await context.createUser();
  ({
    note,
    clients: [amy],
  } = await fileNote(context, user, AMY_NOTE));
});

function listRows(table) {
  return context.database.select().from(table).where(eq(table.userId, user.id));
}

describe('storage', () => {
  test('keeps the question with its answer and recording', async () => {
    const { id: recordingId } = await createRecording(context, user);

    const { answer } = await askQuestion(context, user, BUDGET_QUESTION, {
      reply: replyWithBudget,
      recordingId,
    });

    expect(await listRows(questions)).toMatchObject([
      {
        id: answer.id,
        text: BUDGET_QUESTION,
        answer: answer.answer,
        citedNoteIds: [note.id],
        recordingId,
      },
    ]);
  });

  test.each([
    ['names', "What's Amy's email?", {}],
    ['compares others with', 'Who else is like Amy?', {}],
    [
      'cites',
      'Who has a budget?',
      { plan: { terms: ['budget'] }, reply: replyWithBudget },
    ],
  ])(
    'deleting a client deletes a question that %s the client',
    async (_case, text, options) => {
      await askQuestion(context, user, text, options);

      await user.delete(`/clients/${amy.id}`);

      expect(await listRows(questions)).toEqual([]);
    },
  );
});

describe('while the model is answering', () => {
  const replyAfterAction = action => async request => {
    await action();
    return replyWithBudget(request);
  };
  const deleteAmy = () => user.delete(`/clients/${amy.id}`);

  test('deleting a cited client removes the claims about that client', async () => {
    const { answer } = await askQuestion(context, user, 'Who has a budget?', {
      plan: { terms: ['budget'] },
      reply: replyAfterAction(deleteAmy),
    });

    expect(answer).toMatchObject(NOT_FOUND);
  });

  test('deleting the named client leaves no stored question', async () => {
    await askQuestion(context, user, BUDGET_QUESTION, {
      reply: replyAfterAction(deleteAmy),
    });

    expect(await listRows(questions)).toEqual([]);
  });

  test('merging the named client links the question to the target', async () => {
    const target = await createClientWithFacts(user, 'Mrs. Chen');

    await askQuestion(context, user, BUDGET_QUESTION, {
      reply: replyAfterAction(() =>
        user.post(`/clients/${amy.id}/merge`, { targetClientId: target.id }),
      ),
    });

    expect(await listRows(questionClients)).toMatchObject([
      { clientId: target.id },
    ]);
  });
});
