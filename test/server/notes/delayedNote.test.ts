import {
  buildExtractedTask,
  buildMention,
  proposeNote,
} from '../../support/noteHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();

test('"tomorrow" in a note that arrives days late is the day after its capture', async () => {
  const task = buildExtractedTask({ dueText: 'tomorrow at 10am' });

  const note = await proposeNote(context, await context.createUser(), {
    text: 'Call Amy tomorrow at 10am',
    capturedAt: '2027-01-09T23:30:00-08:00',
    mentions: [buildMention({ tasks: [task] })],
  });

  expect(note.proposals[0].tasks[0].dueAt).toBe('2027-01-10T18:00:00.000Z');
});
