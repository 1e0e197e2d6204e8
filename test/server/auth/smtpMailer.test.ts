import { createTransport } from 'nodemailer';
import {
  buildTransportOptions,
  createSmtpMailer,
} from '../../../server/src/mail/smtpMailer';
import { startMockSmtpServer } from '../../fakes/mockSmtpServer';

const RECIPIENT = "pat.o'brien+leads@example.com";

let smtpServer;

afterEach(() => smtpServer?.close());

function sendCode(settings = smtpServer.settings, timeoutMs = undefined) {
  return createSmtpMailer(settings, timeoutMs).sendSignInCode(
    RECIPIENT,
    '012345',
  );
}

test('delivers the code to the one recipient', async () => {
  smtpServer = await startMockSmtpServer();

  await sendCode();

  const [{ recipients, source }] = smtpServer.messages;
  expect(recipients).toEqual([RECIPIENT]);
  expect(source).toContain('From: Curbnote <sign-in@example.com>');
  expect(source).toContain('Your Curbnote sign-in code is 012345.');
});

test("authenticates with the URL's percent-encoded credentials", async () => {
  smtpServer = await startMockSmtpServer({
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: { username, password } }),
  });
  const url = smtpServer.settings.url.replace('//', '//mailer:p%40ss@');

  await sendCode({ ...smtpServer.settings, url });

  expect(smtpServer.messages[0].user).toEqual({
    username: 'mailer',
    password: 'p@ss',
  });
});

test.each([
  ['without TLS', 'smtp', { disabledCommands: ['STARTTLS'] }],
  ['that requires STARTTLS', 'smtp', { allowInsecureAuth: false }],
  ['with implicit TLS', 'smtps', { secure: true }],
])(
  'delivers to a loopback server %s',
  async (_description, protocol, serverOptions) => {
    smtpServer = await startMockSmtpServer({
      ...serverOptions,
      onAuth: (_auth, _session, callback) => callback(null, { user: 'mailer' }),
    });
    const { host } = new URL(smtpServer.settings.url);

    await sendCode({
      ...smtpServer.settings,
      url: `${protocol}://mailer:password@${host}`,
    });

    expect(smtpServer.messages).toHaveLength(1);
  },
);

test('rejects when the server refuses the recipient', async () => {
  smtpServer = await startMockSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('unknown')),
  });

  await expect(sendCode()).rejects.toMatchObject({ responseCode: 550 });
});

test('rejects at the timeout when the server stops responding', async () => {
  smtpServer = await startMockSmtpServer({ onMailFrom: () => {} });

  await expect(sendCode(smtpServer.settings, 200)).rejects.toMatchObject({
    code: 'EABORT',
  });
});

test.each([
  'smtp://smtp.example.com:587',
  'smtp://192.0.2.1',
  'smtp://localhost.example.com',
  'smtp://127.0.0.1.example.com',
  'smtp://localhost@example.com',
])('requires TLS for %s', url => {
  expect(buildTransportOptions(url)).toEqual({ url, requireTLS: true });
});

test.each([
  ['no STARTTLS', { disabledCommands: ['STARTTLS'] }, /STARTTLS/],
  ['an untrusted certificate', {}, /certificate/],
])(
  "a remote host's options send nothing to a server with %s",
  async (_description, serverOptions, expectedMessage) => {
    smtpServer = await startMockSmtpServer(serverOptions);
    const { url, from } = smtpServer.settings;
    const transport = createTransport({
      ...buildTransportOptions('smtp://smtp.example.com'),
      url,
    });

    await expect(transport.sendMail({ from, to: RECIPIENT })).rejects.toThrow(
      expectedMessage,
    );
    expect(smtpServer.messages).toEqual([]);
  },
);
