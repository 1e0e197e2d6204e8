import { sql } from 'drizzle-orm';
import { createProvider } from '../../../server/src/ai/provider';
import { createProviderLanguageModel } from '../../../server/src/ai/providerLanguageModel';
import { createSmtpMailer } from '../../../server/src/mail/smtpMailer';
import { startMockProvider } from '../../fakes/mockProvider';
import { startMockSmtpServer } from '../../fakes/mockSmtpServer';
import { AMY_NOTE, buildNoteBody, fileNote } from '../../support/noteHelpers';
import { createRecording } from '../../support/recordingHelpers';
import {
  generateEmail,
  postCodeRequest,
  postSignUp,
  signInWithCode,
  TEST_PASSWORD,
} from '../support/authHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();

/** Without the fields whose digits could equal a sign-in code by chance. */
function listLogEntries() {
  return context.logLines.map(line => ({
    ...JSON.parse(line),
    time: undefined,
    pid: undefined,
    hostname: undefined,
  }));
}

function getLogText() {
  return JSON.stringify(listLogEntries());
}

describe('a full session with failures that quote their input', () => {
  let mockProvider;
  let smtpServer;

  beforeEach(async () => {
    mockProvider = await startMockProvider();
    mockProvider.chat.setHandler(({ rawBody }) => ({
      kind: 'error',
      status: 400,
      message: rawBody,
    }));
    smtpServer = await startMockSmtpServer({
      onRcptTo: ({ address }, _session, callback) =>
        callback(new Error(`No mailbox for ${address}`)),
    });
  });
  afterEach(() => Promise.all([mockProvider.close(), smtpServer.close()]));

  function causeSmtpError(email) {
    context.mailer.sendSignInCode.mockImplementationOnce(
      createSmtpMailer(smtpServer.settings).sendSignInCode,
    );
    return postCodeRequest(context, email);
  }

  function causeProviderError(user) {
    const model = createProviderLanguageModel(
      createProvider(mockProvider.settings),
    );
    context.languageModel.answerQuestion.mockImplementation(
      model.answerQuestion,
    );
    return user.post('/questions', { text: "Why did Amy's budget change?" });
  }

  async function causeDatabaseError(user) {
    await context.database.execute(
      sql`ALTER TABLE notes ADD CONSTRAINT reject_inserts CHECK (false) NOT VALID`,
    );
    const response = await user.post('/notes', buildNoteBody(context));
    await context.database.execute(
      sql`ALTER TABLE notes DROP CONSTRAINT reject_inserts`,
    );
    return response;
  }

  /** Returns the session's secrets. Its notes and question all name Amy. */
  async function runFullSession() {
    const email = generateEmail();
    const signUp = await postSignUp(context, email);
    await causeSmtpError(email);
    const { requester: user, body } = await signInWithCode(context, email);
    await user.patch('/account', { aiNoticeAcknowledged: true });
    await user.put('/account/password', { newPassword: TEST_PASSWORD });
    const { id: recordingId } = await createRecording(context, user);
    await fileNote(context, user, {
      ...AMY_NOTE,
      inputMode: 'voice',
      recordingId,
    });
    await causeProviderError(user);
    await causeDatabaseError(user);
    await user.get(`/unknown/${email}?token=${body.token}`);
    await user.delete('/account');
    const codes = context.mailer.sendSignInCode.mock.calls.map(call => call[1]);
    return [
      'Amy',
      email,
      TEST_PASSWORD,
      signUp.body.token,
      body.token,
      ...codes,
    ];
  }

  test('logs no note text, question, email, password, token or code', async () => {
    const secrets = await runFullSession();

    const logText = getLogText();
    expect(secrets.filter(secret => logText.includes(secret))).toEqual([]);
  });

  test('logs the cause of each failure', async () => {
    await runFullSession();

    const errors = listLogEntries().flatMap(entry => entry.err ?? []);
    expect(errors).toMatchObject([
      { code: 'mail_error', cause: { code: 'EENVELOPE', responseCode: 550 } },
      { code: 'provider_error', cause: { status: 400 } },
      {
        type: 'DrizzleQueryError',
        stack: expect.stringContaining('server/src/'),
        cause: { code: '23514', table: 'notes', constraint: 'reject_inserts' },
      },
    ]);
  });
});

test("a request is logged once, by its route's pattern", async () => {
  await context.createRequester().get('/clients/Amy');

  expect(listLogEntries()).toMatchObject([
    { method: 'GET', route: '/clients/:id', statusCode: 401 },
  ]);
});

test.each([
  ['an error without a log message', new Error('Amy')],
  ['an err field without a log message', { err: new Error('Amy') }],
  ['a thrown string', { err: 'Amy' }],
  ['a message shaped like a stack frame', new Error('Call\n    at Amy:10:30')],
])('the text of %s is not logged', (_description, logArgument) => {
  context.server.log.error(logArgument);

  expect(context.logLines).toHaveLength(1);
  expect(getLogText()).not.toContain('Amy');
});
