import {
  AMY_NOTE,
  buildExtractedFact,
  buildMention,
  fileNote,
  proposeNote,
} from '../../support/noteHelpers';
import { DAY_MS } from '../support/durations';
import {
  askQuestion,
  createClientWithFacts,
  fileBudgetNote,
  fileClientNote,
  listContextNames,
  replyWithClaim,
} from '../support/questionHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

async function getRequest(text = 'Brief me on Amy', options = {}) {
  return (await askQuestion(context, user, text, options)).request;
}

describe('the context', () => {
  test("holds the client's facts, tasks and notes, in local time", async () => {
    await fileNote(context, user, AMY_NOTE);

    expect(await getRequest()).toMatchObject({
      question: 'Brief me on Amy',
      currentTime: 'Tue 2027-01-12 15:00',
      clients: [
        {
          name: 'Amy',
          facts: [
            {
              label: 'Budget',
              value: '1.4M',
              status: 'current',
              date: 'Tue, Jan 12, 2027',
            },
          ],
          tasks: [
            { title: 'Call Amy', status: 'open', due: 'Fri 2027-01-15 10:00' },
          ],
          notes: [{ text: AMY_NOTE.text, hasTasks: true }],
        },
      ],
    });
  });

  test('marks fact versions as current or earlier', async () => {
    await fileBudgetNote(context, user, 'Amy', '1.2M');
    await fileBudgetNote(context, user, 'Amy', '1.4M');

    expect((await getRequest()).clients[0].facts).toMatchObject([
      { value: '1.4M', status: 'current' },
      { value: '1.2M', status: 'earlier' },
    ]);
  });

  test.each([
    ['open', ['overdue']],
    ['done', ['done']],
    ['deleted', []],
  ])('shows a past task that is %s as %j', async (status, statuses) => {
    const { tasks } = await fileNote(context, user, AMY_NOTE);
    await user.patch(`/tasks/${tasks[0].id}`, { status });
    context.clock.advanceTime(7 * DAY_MS);

    expect(
      (await getRequest()).clients[0].tasks.map(task => task.status),
    ).toEqual(statuses);
  });

  test("has no other client's passage of a shared note", async () => {
    await fileNote(context, user, {
      text: 'Amy wants a porch. Raj is getting divorced.',
      mentions: [
        buildMention({ passage: 'Amy wants a porch.' }),
        buildMention({ name: 'Raj', passage: 'Raj is getting divorced.' }),
      ],
    });

    expect((await getRequest()).clients).toMatchObject([
      { notes: [{ text: 'Amy wants a porch' }] },
    ]);
  });

  test("has nothing of another user's client with the same name", async () => {
    await fileNote(context, await context.createUser(), AMY_NOTE);
    await createClientWithFacts(user, 'Amy');

    expect((await getRequest()).clients).toEqual([]);
  });

  test('has nothing of a proposed note', async () => {
    await createClientWithFacts(user, 'Amy');
    await proposeNote(context, user, AMY_NOTE);

    expect((await getRequest()).clients).toEqual([]);
  });

  test('has nothing of a note whose filing was undone', async () => {
    await createClientWithFacts(user, 'Amy');
    const { note } = await fileNote(context, user, AMY_NOTE);
    await user.post(`/notes/${note.id}/revert`);

    expect((await getRequest()).clients).toEqual([]);
  });

  test('is limited to clientId, whoever else has the name', async () => {
    await createClientWithFacts(user, 'Amy Chen', { Budget: '1M' });
    const { id: clientId } = await createClientWithFacts(user, 'Amy Park', {
      Budget: '2M',
    });

    expect(
      listContextNames(await getRequest('Brief me on Amy', { clientId })),
    ).toEqual(['Amy Park']);
  });

  test("is limited to the client that the model's plan names", async () => {
    await createClientWithFacts(user, 'Will Ortiz', { Budget: '1M' });
    await createClientWithFacts(user, 'Raj', { Budget: '2M' });

    const request = await getRequest('what can will spend', {
      plan: { clientNames: ['will'], terms: ['budget'] },
    });

    expect(listContextNames(request)).toEqual(['Will Ortiz']);
  });
});

describe('a deleted fact', () => {
  async function deleteFirstFact({ clients }) {
    await user.delete(`/facts/${clients[0].facts[0].id}`);
  }

  test('is removed together with its source text', async () => {
    await deleteFirstFact(
      await fileBudgetNote(context, user, 'Amy', '1.4 million'),
    );

    expect((await getRequest()).clients).toMatchObject([
      { facts: [], notes: [{ text: "Amy's …, loves old porches" }] },
    ]);
  });

  test('stays out after the fact is stated again', async () => {
    await deleteFirstFact(
      await fileBudgetNote(context, user, 'Amy', '1.4 million'),
    );
    await fileBudgetNote(context, user, 'Amy', '900k');

    expect(JSON.stringify(await getRequest())).not.toContain('1.4');
  });

  test('is removed where its note states it a second time', async () => {
    const facts = [
      buildExtractedFact({ sourceText: 'up to 1.4M', amountText: '1.4M' }),
    ];
    await deleteFirstFact(
      await fileClientNote(
        context,
        user,
        'Amy',
        '🏡 Amy up to 1.4M, has a cat. Yes 1,400,000',
        { facts },
      ),
    );

    expect((await getRequest()).clients[0].notes[0].text).toBe(
      '🏡 Amy …, has a cat.…',
    );
  });
});

describe('a client with more notes than fit', () => {
  beforeEach(async () => {
    await fileClientNote(context, user, 'Amy', 'Amy has a cat named Miso');
    for (let index = 0; index < 12; index += 1) {
      context.clock.advanceTime(DAY_MS);
      await fileClientNote(
        context,
        user,
        'Amy',
        `Showing ${index} with Amy.`.padEnd(4900, ' Nice.'),
      );
    }
  });

  test('gets a request of at most 40,000 characters', async () => {
    expect(JSON.stringify(await getRequest()).length).toBeLessThanOrEqual(
      40_000,
    );
  });

  test('gets notes by relevance, then by recency', async () => {
    const { notes } = (await getRequest("What is Amy's cat called?"))
      .clients[0];

    expect(notes.slice(0, 3).map(note => note.text.slice(0, 10))).toEqual([
      'Amy has a ',
      'Showing 11',
      'Showing 10',
    ]);
  });

  test('gets an answer that says how many were not read', async () => {
    const { answer, request } = await askQuestion(
      context,
      user,
      'Brief me on Amy',
      {
        reply: replyWithClaim('Amy saw homes.', client => client.notes[0]),
      },
    );

    const unreadCount = 13 - request.clients[0].notes.length;
    expect(answer.omissionNotice).toBe(
      `I used the most relevant records and didn't check ${unreadCount} more.`,
    );
  });
});
