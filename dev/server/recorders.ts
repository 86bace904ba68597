import { randomUUID } from 'node:crypto';
import { signInCodeLength } from '@notebook/domain/api/account';

import type { Mail, Mailer } from '../../server/src/external/mailer';
import type { PushMessage, PushSender } from '../../server/src/external/pushSender';

type MailRecorder = Mailer & { sent: Mail[]; lastCodeFor(email: string): string };
type PushRecorder = PushSender & { sent: PushMessage[] };

const leadingCode = new RegExp(`^\\d{${signInCodeLength}}\\b`);

export function signInCodeIn(mail: Mail): string | undefined {
  return mail.subject.match(leadingCode)?.[0];
}

/** Keeps mail in place of sending it. */
export function createMailRecorder(onMail?: (mail: Mail) => void): MailRecorder {
  const sent: Mail[] = [];

  return {
    sent,
    async send(mail) {
      sent.push(mail);
      onMail?.(mail);
      return { outcome: 'sent' };
    },
    lastCodeFor(email) {
      const codes = sent.filter((mail) => mail.to === email).map(signInCodeIn);
      const lastCode = codes.findLast((code) => code !== undefined);
      if (lastCode === undefined) throw new Error(`No sign-in code was mailed to ${email}`);
      return lastCode;
    },
  };
}

/** Keeps pushes in place of sending them. */
export function createPushRecorder(): PushRecorder {
  const sent: PushMessage[] = [];

  return {
    sent,
    async send(messages) {
      sent.push(...messages);
      return messages.map(() => ({ outcome: 'accepted', receiptId: randomUUID() }));
    },
    async readReceipts(receiptIds) {
      return new Map(receiptIds.map((id) => [id, { outcome: 'delivered' }]));
    },
  };
}
