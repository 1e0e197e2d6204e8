import { standInQuestionAnswerer } from '../../../dev/server/standInAnswers/standInQuestionAnswerer';
import { findMentionedClients } from '../../../server/src/filing/clients/findMentionedClients';
import cases from '../../fixtures/questions.json';
import { buildMention, fileNote } from '../../support/noteHelpers';
import { buildAnswerReply, listContextNames } from '../support/questionHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();

const CLIENTS = cases.clients.map(({ name }) => ({
  id: name,
  name,
  aliases: [],
}));
const NOTES = cases.clients.flatMap(({ name, notes }) =>
  notes.map(note => ({ ...note, name })),
);
const NAMED_QUESTIONS = cases.questions.filter(
  ({ outcome, text }) =>
    outcome === 'answered' && findMentionedClients(text, CLIENTS).length > 0,
);

let user;

// Questions change no records, so the notes are filed once for all of them.
beforeEach(async () => {
  if (user) {
    return;
  }
  user = await context.createUser();
  for (const { name, text, capturedAt } of NOTES) {
    await fileNote(context, user, {
      text,
      capturedAt,
      mentions: [buildMention({ name })],
    });
  }
});

describe.each(NAMED_QUESTIONS)(
  'the context for "$text"',
  ({ text, noteIds }) => {
    async function getRequest() {
      const { planSearch, answerQuestion } = context.languageModel;
      planSearch.mockImplementation(standInQuestionAnswerer.planSearch);
      answerQuestion.mockResolvedValue(buildAnswerReply());
      await user.post('/questions', { text });
      return answerQuestion.mock.calls[0][0];
    }
    const evidenceNotes = NOTES.filter(note => noteIds.includes(note.id));

    test('holds the evidence notes', async () => {
      const noteTexts = (await getRequest()).clients
        .flatMap(client => client.notes)
        .map(note => note.text);

      expect(noteTexts).toEqual(
        expect.arrayContaining(evidenceNotes.map(note => note.text)),
      );
    });

    test('holds no other client', async () => {
      expect(new Set(listContextNames(await getRequest()))).toEqual(
        new Set(evidenceNotes.map(note => note.name)),
      );
    });
  },
);
