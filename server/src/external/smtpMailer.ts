import { type } from 'arktype';
import { createTransport } from 'nodemailer';

import type { Mailer, MailFailure } from './mailer';

const loopbackHosts = ['localhost', '127.0.0.1', '[::1]'];
/** Someone who signs in is waiting for the answer. */
const timeoutMs = 15_000;

const smtpErrorShape = type({ 'code?': 'string', 'command?': 'string', 'responseCode?': 'number' });
type SmtpError = typeof smtpErrorShape.infer;

/** Every step before these is the same for all mail. */
const commandsOfOneMail = ['RCPT TO', 'DATA'];
const signInRequired = 530;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // Otherwise nodemailer sends in clear text to a host that offers no TLS.
    requireTLS: needsTls(smtpUrl),
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from });
        return { outcome: 'sent' };
      } catch (error) {
        return toFailure(error);
      }
    },
  };
}

export function needsTls(smtpUrl: string): boolean {
  return !loopbackHosts.includes(new URL(smtpUrl).hostname);
}

/** The reason gets logged, so it leaves out the host's own words, which may quote the mail. */
function toFailure(thrown: unknown): MailFailure {
  const error = smtpErrorShape.allows(thrown) ? thrown : {};
  const reason = [error.code ?? 'unknown', error.responseCode].filter(Boolean).join(' ');
  return { outcome: outcomeOf(error), reason };
}

function outcomeOf({ code, command = '', responseCode = 0 }: SmtpError): MailFailure['outcome'] {
  // A host that has locked the account, as after many wrong passwords, may answer 454.
  if (code === 'EAUTH') return 'misconfigured';
  if (responseCode < 500) return 'failed';

  const isAboutThisMail = commandsOfOneMail.includes(command) && responseCode !== signInRequired;
  return isAboutThisMail ? 'refused' : 'misconfigured';
}
