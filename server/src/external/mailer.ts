export type Mail = { to: string; subject: string; text: string; html: string; replyTo?: string };

/** `refused` is final, such as an unknown mailbox. `failed` may work on another try. */
export type MailResult = { outcome: 'sent' } | { outcome: 'refused' | 'failed'; reason: string };

export type Mailer = { send(mail: Mail): Promise<MailResult> };
