import { type } from 'arktype';
import { createTransport } from 'nodemailer';

import type { Mailer, MailResult } from './mailer';

const loopbackHosts = ['localhost', '127.0.0.1', '[::1]'];
/** Someone who signs in is waiting for the answer. */
const timeoutMs = 15_000;

const smtpErrorShape = type({ 'code?': 'string', 'responseCode?': 'number' });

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
function toFailure(error: unknown): MailResult {
  const { code = 'unknown', responseCode } = smtpErrorShape.allows(error) ? error : {};
  if (responseCode === undefined) return { outcome: 'failed', reason: code };

  return { outcome: responseCode >= 500 ? 'refused' : 'failed', reason: `${code} ${responseCode}` };
}
