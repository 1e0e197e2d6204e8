import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { SmtpSettings } from '../../server/src/mail/smtpMailer';

export type MockSmtpServer = {
  /** Oldest first. */
  messages: { recipients: string[]; user: unknown; source: string }[];
  /** Pass to `createSmtpMailer`. */
  settings: SmtpSettings;
  close: () => Promise<void>;
};

/**
 * Starts an SMTP server on a free loopback port. It offers STARTTLS with a
 * self-signed certificate. `options` are those of smtp-server.
 */
export async function startMockSmtpServer(
  options: SMTPServerOptions = {},
): Promise<MockSmtpServer> {
  const messages: MockSmtpServer['messages'] = [];
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    logger: false,
    async onData(stream, { envelope, user }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, user, source: await text(stream) });
      callback();
    },
    ...options,
  });
  // A client that disconnects mid-handshake raises `error` on the server.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    messages,
    settings: {
      url: `smtp://127.0.0.1:${port}`,
      from: 'Curbnote <sign-in@example.com>',
    },
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
