import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@curbnote/common';
import { createTransport, type SMTPTransportOptions } from 'nodemailer';
import type { Mailer } from './Mailer';

/** Below the app's 15 s request timeout, so that the app gets `mail_error`. */
const SEND_TIMEOUT_MS = 10_000;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

export type SmtpSettings = { url: string; from: string };

/**
 * A remote host must offer TLS with a valid certificate. For a loopback relay,
 * whose traffic stays on the machine, TLS is optional and the certificate may be
 * self-signed.
 */
export function buildTransportOptions(url: string): SMTPTransportOptions {
  const isLoopback = LOOPBACK_HOST_PATTERN.test(new URL(url).hostname);
  return isLoopback
    ? { url, tls: { rejectUnauthorized: false } }
    : { url, requireTLS: true };
}

function buildMessageText(code: string): string {
  return [
    `Your Curbnote sign-in code is ${code}.`,
    `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
    'If you did not ask for a code, you can ignore this email.',
  ].join('\n\n');
}

/** `timeoutMs` covers a whole send, from DNS lookup to the server's reply. */
export function createSmtpMailer(
  { url, from }: SmtpSettings,
  timeoutMs: number = SEND_TIMEOUT_MS,
): Mailer {
  const transport = createTransport(buildTransportOptions(url));
  return {
    sendSignInCode: async (email, code) => {
      await transport.sendMail({
        from,
        to: email,
        // Mail servers log subjects, so the code is in the body only.
        subject: 'Your Curbnote sign-in code',
        text: buildMessageText(code),
        headers: { 'Auto-Submitted': 'auto-generated' },
        signal: AbortSignal.timeout(timeoutMs),
      });
    },
  };
}
