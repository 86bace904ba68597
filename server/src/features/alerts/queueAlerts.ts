import type { User } from '@notebook/domain/api/account';
import type { PushData } from '@notebook/domain/api/alerts';
import type { MessageBody } from '@notebook/domain/messages/message';
import type { RecommendationBody } from '@notebook/domain/recommendations/recommendation';
import type { Language } from '@notebook/domain/values/language';
import { shorten } from '@notebook/domain/values/text';
import { and, eq, ne } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { farmNameOf } from '../../database/queries/farmNameOf';
import { memberCan } from '../../database/queries/members';
import { members } from '../../database/tables/farmStates';
import { alerts } from '../../database/tables/queues';
import { users } from '../../database/tables/users';
import type { Access } from '../../http/access';
import { countAttempt, isUnderLimit } from '../../http/hourlyLimits';
import { queueMail } from '../../queues/mailQueue';
import { queuePushes } from '../../queues/pushQueue';
import { writeMail } from '../../queues/writeMail';
import type { Services } from '../../services';
import { type Origin, type Wording, wordMessage, wordRecommendation } from './wording';

type Notice = { wording: Record<Language, Wording>; data: PushData; alertId?: number };

// A push holds 4,096 bytes, and one character can take six of them in JSON.
const longestPushTitle = 120;
const longestPushBody = 400;

export function alertOfMessage(
  services: Services,
  sender: Access,
  messageId: string,
  message: MessageBody,
): void {
  const farmId = sender.farm.id;
  const [alert] = services.db
    .insert(alerts)
    .values({ messageId, farmId, senderId: sender.user.id })
    .onConflictDoNothing()
    .returning()
    .all();
  if (alert === undefined) return;

  const wording = wordMessage(originOf(services.db, sender), message);
  notifyOthers(services, sender, { wording, data: { farmId }, alertId: alert.id });
}

export function alertOfRecommendation(
  services: Services,
  sender: Access,
  recommendationId: string,
  recommendation: RecommendationBody,
): void {
  const signer = { ...recommendation.signer, byOwner: sender.role === 'owner' };
  const wording = wordRecommendation(originOf(services.db, sender), { ...recommendation, signer });
  notifyOthers(services, sender, { wording, data: { farmId: sender.farm.id, recommendationId } });
}

function notifyOthers(
  services: Services,
  sender: Access,
  { wording, data, alertId }: Notice,
): void {
  for (const { id: userId, email, language } of recipientsOf(services.db, sender)) {
    const { title, body, footer } = wording[language];
    const mail = writeMail({ to: email, language, subject: title, paragraphs: [body, footer] });
    const addressed = { mail, userId, alertId, farmId: sender.farm.id };

    const pair = `${sender.user.id} ${userId}`;
    if (!isUnderLimit(services, 'alertsPerPairPerHour', pair)) {
      queueMail(services, { ...addressed, state: 'failed' });
      continue;
    }

    countAttempt(services, 'alertsPerPairPerHour', pair);
    queueMail(services, addressed);
    queuePushes(services, userId, {
      title: shorten(title, longestPushTitle),
      body: shorten(body, longestPushBody),
      data,
    });
  }
}

function recipientsOf(db: Database, { farm, user }: Access): User[] {
  return db
    .select({ other: users })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.farmId, farm.id), memberCan('get-alerts'), ne(users.id, user.id)))
    .all()
    .map(({ other }) => other);
}

function originOf(db: Database, { farm, user }: Access): Origin {
  return { senderName: user.displayName || user.email, farmName: farmNameOf(db, farm.id) };
}
