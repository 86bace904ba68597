import type { User } from '@notebook/domain/api/account';
import type { PushData } from '@notebook/domain/api/alerts';
import type { Language } from '@notebook/domain/values/language';
import { shorten } from '@notebook/domain/values/text';

import { countAttempt, isUnderLimit } from '../../http/hourlyLimits';
import { queueMail } from '../../queues/mailQueue';
import { queuePushes } from '../../queues/pushQueue';
import { writeMail } from '../../queues/writeMail';
import type { Services } from '../../services';
import type { Wording } from './wording';

export type Notice = { wording: Record<Language, Wording>; data: PushData; alertId?: number };

// A push holds 4,096 bytes, and one character can take six of them in JSON.
const longestPushTitle = 120;
const longestPushBody = 400;

/** By mail and by push, within the limit of what one person may send to another. */
export function notifyUser(
  services: Services,
  senderId: string,
  { id: userId, email, language }: User,
  { wording, data, alertId }: Notice,
): void {
  const { title, body, footer } = wording[language];
  const mail = writeMail({ to: email, language, subject: title, paragraphs: [body, footer] });
  const addressed = { mail, userId, alertId, farmId: data.farmId };

  const pair = `${senderId} ${userId}`;
  if (!isUnderLimit(services, 'alertsPerPairPerHour', pair)) {
    queueMail(services, { ...addressed, state: 'failed' });
    return;
  }

  countAttempt(services, 'alertsPerPairPerHour', pair);
  queueMail(services, addressed);
  queuePushes(services, userId, {
    title: shorten(title, longestPushTitle),
    body: shorten(body, longestPushBody),
    data,
  });
}
