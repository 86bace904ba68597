export type Mail = { to: string; subject: string; text: string; html: string; replyTo?: string };

/**
 * - refused: final, such as an unknown mailbox.
 * - failed: it may work on another try.
 * - misconfigured: no mail can go until someone mends this server's account or settings.
 */
export type MailFailure = { outcome: 'refused' | 'failed' | 'misconfigured'; reason: string };
export type MailResult = { outcome: 'sent' } | MailFailure;

export type Mailer = { send(mail: Mail): Promise<MailResult> };
