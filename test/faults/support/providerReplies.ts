import {
  buildExtractedFact,
  buildExtractedTask,
  buildMention,
} from '../../support/noteHelpers';
import { SAMPLE_TRANSCRIPT } from '../../support/recordingHelpers';

/** The text of a note that files one fact version and one task. */
export function buildNoteText(amountText) {
  return `Amy can spend ${amountText}, send her comps`;
}

function buildExtraction({ note }) {
  const [amountText] = note.match(/\d+k/);
  const task = buildExtractedTask({
    sourceText: 'send her comps',
    // A task with the title of an open one would not be proposed.
    title: `Send comps near ${amountText}`,
  });
  const fact = buildExtractedFact({ amountText });
  return { mentions: [buildMention({ facts: [fact], tasks: [task] })] };
}

function buildAnswer({ clients }) {
  const [{ id, value }] = clients[0].facts;
  return {
    isOutOfScope: false,
    claims: [{ recordIds: [id], text: `Amy's budget is ${value}.` }],
    excludedIds: [],
  };
}

function buildChatReply({ messages, response_format: responseFormat }) {
  const input = JSON.parse(messages.at(-1).content);
  const isAnswer = responseFormat.json_schema.name === 'answer';
  return {
    kind: 'json',
    value: isAnswer ? buildAnswer(input) : buildExtraction(input),
  };
}

/** `selectReply` receives the correct reply, and returns the one to send. */
export function interceptProvider(mockProvider, selectReply) {
  mockProvider.chat.setHandler(({ body }) => selectReply(buildChatReply(body)));
  mockProvider.transcription.setHandler(() =>
    selectReply({ kind: 'json', value: { text: SAMPLE_TRANSCRIPT } }),
  );
}

export function restoreProvider(mockProvider) {
  interceptProvider(mockProvider, correctReply => correctReply);
}
